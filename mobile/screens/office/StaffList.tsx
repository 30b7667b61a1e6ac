import { routes, type StaffMember } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { call } from '../../clients/api';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/forms/CheckboxField';
import { ListRow } from '../../components/ListRow';
import { ActionButton, rowAction } from '../../components/office/actions';
import { InviteDialog } from '../../components/office/InviteDialog';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Tag } from '../../components/Tag';
import { useQuery } from '../../context/useQuery';
import { useUser } from '../../context/useUser';
import { layout } from '../../styles/layout';

const NEXT_STEP = {
  invited: 'withdraw',
  active: 'disable',
  disabled: 'enable',
} as const;

function MemberRow({
  member: { id, email, isAdmin, status, name },
  first,
}: {
  member: StaffMember;
  first: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isMe = useUser().id === id;
  const title = name ?? email;
  const step = NEXT_STEP[status];
  const label = t(`office.team.${step}`);
  const perform = (): Promise<unknown> =>
    id === null
      ? call(routes.withdrawInvitation, { query: { email } })
      : call(routes.updateStaff, {
          params: { id },
          body: { disabled: step === 'disable' },
        });
  return (
    <ListRow
      first={first}
      leading={<Avatar name={title} />}
      title={title}
      subtitle={name ? email : undefined}
    >
      <View style={layout.wrap}>
        {isMe && <Tag tone="green" label={t('office.team.you')} />}
        {isAdmin && <Tag tone="blue" label={t('office.team.admin')} />}
        {status !== 'active' && (
          <Tag
            tone={status === 'invited' ? 'orange' : 'grey'}
            label={t(`office.team.${status}`)}
          />
        )}
      </View>
      {!isMe && (
        <ActionButton
          variant={step === 'enable' ? 'link' : 'dangerLink'}
          style={rowAction}
          label={label}
          accessibilityLabel={`${label} ${title}`}
          action={{
            question: {
              title: t(`office.team.${step}Title`, { name: title }),
              message: t(`office.team.${step}Message`),
              confirmLabel: label,
              destructive: step !== 'enable',
            },
            perform,
            done: t(`office.team.${step}Done`),
          }}
        />
      )}
    </ListRow>
  );
}

function InviteColleague({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [isAdmin, setIsAdmin] = useState(false);
  return (
    <InviteDialog
      title={t('office.team.invite')}
      message={t('office.team.inviteHelp')}
      send={email => call(routes.inviteStaff, { body: { email, isAdmin } })}
      onClose={onClose}
    >
      <CheckboxRow
        label={t('office.team.makeAdmin')}
        value={isAdmin}
        onChange={setIsAdmin}
      />
    </InviteDialog>
  );
}

export function StaffList(): ReactNode {
  const { t } = useTranslation();
  const members = useQuery(routes.listStaff);
  const [inviting, setInviting] = useState(false);
  return (
    <Screen title={t('office.team.title')} queries={[members]}>
      <Button
        icon="user-plus"
        label={t('office.team.invite')}
        onPress={() => setInviting(true)}
      />
      <Loaded query={members}>
        {({ items }) => (
          <Card flush>
            {items.map((member, index) => (
              <MemberRow
                key={member.id ?? member.email}
                member={member}
                first={index === 0}
              />
            ))}
          </Card>
        )}
      </Loaded>
      {inviting && <InviteColleague onClose={() => setInviting(false)} />}
    </Screen>
  );
}
