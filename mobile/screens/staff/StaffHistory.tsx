import { routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { HistoryFilters } from '../../components/staff/HistoryFilters';
import { MethodTotals } from '../../components/staff/MethodTotals';
import { EmptyState, Loaded } from '../../components/States';
import { TransactionList } from '../../components/transactions/TransactionList';
import { both, useSchool, useSchoolDay } from '../../context/schoolQueries';
import { usePagedQuery } from '../../context/usePagedQuery';
import { useQuery } from '../../context/useQuery';
import { checkedParams, filterOf } from '../../data/staffHistoryFilter';
import type { ScreenProps } from '../../models/navigation';

export function StaffHistory({
  route,
  navigation,
}: ScreenProps<'StaffHistory'>): ReactNode {
  const params = checkedParams(route.params);
  const { t } = useTranslation();
  const day = useSchoolDay();
  const context = both(useSchool(), day);
  const filter = day.data ? filterOf(params, day.data) : null;
  const input = filter && { query: filter };
  const entries = usePagedQuery(routes.listSchoolTransactions, input);
  const totals = useQuery(routes.getSchoolTotals, input);
  const sums = totals.data?.items[0];

  const empty = (
    <EmptyState
      icon="search"
      tone="grey"
      title={t('staff.history.empty')}
      message={t('staff.history.emptyHelp')}
    />
  );
  return (
    <Screen
      title={t('staff.tabs.history')}
      scroll={false}
      queries={[entries, totals]}
    >
      <Loaded query={context}>
        {([{ currency }, today]) => (
          <TransactionList
            showStudent
            query={entries}
            alsoRefresh={[totals]}
            today={today}
            empty={empty}
            header={
              <>
                <HistoryFilters
                  params={params}
                  today={today}
                  currency={currency}
                  onChange={navigation.setParams}
                />
                {sums && filter && (
                  <MethodTotals totals={sums} filter={filter} />
                )}
              </>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
