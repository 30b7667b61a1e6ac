import { fullName, routes, type Student } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { call } from '../../clients/api';
import { printCards } from '../../clients/printing';
import { SectionCard } from '../Card';
import { ListRow } from '../ListRow';
import { ActionRow } from './actions';
import { InviteDialog } from './InviteDialog';

/** The two ways in which a student is known at the counter. */
export function AccessCard({ student }: { student: Student }): ReactNode {
  const { t } = useTranslation();
  const [inviting, setInviting] = useState(false);
  const { id, cardCode, hasAccount } = student;
  return (
    <SectionCard title={t('office.record.access')}>
      <ActionRow
        icon="printer"
        tone="purple"
        title={t('office.record.printCard')}
        action={{
          invalidates: false,
          perform: () => printCards({ studentId: id }, fullName(student)),
        }}
      />
      <ActionRow
        icon="credit-card"
        tone="orange"
        title={t('office.record.reissue')}
        action={{
          question: {
            title: t('office.record.reissueTitle'),
            message: t('office.record.reissueMessage', { card: cardCode }),
            confirmLabel: t('office.record.reissue'),
          },
          perform: () => call(routes.reissueCard, { params: { id } }),
          done: t('office.record.reissued'),
        }}
      />
      {hasAccount ? (
        <ListRow
          icon="user-check"
          tone="green"
          title={t('office.record.hasAccount')}
        />
      ) : (
        <ListRow
          icon="mail"
          title={t('office.record.invite')}
          onPress={() => setInviting(true)}
        />
      )}
      {inviting && (
        <InviteDialog
          title={t('office.record.invite')}
          message={t('office.record.inviteHelp')}
          send={email =>
            call(routes.inviteStudent, { params: { id }, body: { email } })
          }
          onClose={() => setInviting(false)}
        />
      )}
    </SectionCard>
  );
}
