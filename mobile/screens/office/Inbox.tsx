import { localDateAt, routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { PeriodSwitch } from '../../components/Chips';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState, Loaded } from '../../components/States';
import { useSchool } from '../../context/schoolQueries';
import { usePagedQuery } from '../../context/usePagedQuery';
import type { ScreenProps } from '../../models/navigation';
import { useFormat } from '../../utils/useFormat';

const STATUSES = ['open', 'answered'] as const;

export function Inbox({ route, navigation }: ScreenProps<'Inbox'>): ReactNode {
  const status = route.params?.status ?? 'open';
  const { t } = useTranslation();
  const format = useFormat();
  const school = useSchool();
  const messages = usePagedQuery(routes.listSupportMessages, {
    query: { status },
  });
  return (
    <Screen title={t('office.inbox.title')} scroll={false} queries={[messages]}>
      <Loaded query={school}>
        {({ timezone }) => (
          <PagedList
            query={messages}
            header={
              <PeriodSwitch
                label={t('office.inbox.show')}
                options={STATUSES.map(value => ({
                  value,
                  label: t(`office.inbox.${value}`),
                }))}
                value={status}
                onChange={chosen => navigation.setParams({ status: chosen })}
              />
            }
            empty={
              <EmptyState
                title={t('office.inbox.none')}
                message={t('office.inbox.noneHelp')}
              />
            }
            renderRow={({ id, subject, senderName, createdAt }, first) => (
              <ListRow
                first={first}
                leading={<Avatar name={senderName} />}
                title={subject}
                subtitle={`${senderName} · ${format.date(localDateAt(createdAt, timezone), 'd MMM yyyy')}`}
                onPress={() =>
                  navigation.navigate('InboxMessage', { messageId: id, status })
                }
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
