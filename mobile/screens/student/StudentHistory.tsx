import { routes, shiftDays, type Spending } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { FigureCards } from '../../components/FigureCards';
import { Screen } from '../../components/Screen';
import { Loaded, EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { TransactionList } from '../../components/transactions/TransactionList';
import { usePagedQuery } from '../../context/usePagedQuery';
import { useQuery } from '../../context/useQuery';
import { useUser } from '../../context/useUser';
import { useFormat } from '../../utils/useFormat';

const CHART_DAYS = 30;

function LastDays({
  spending: { currency, total, buckets },
}: {
  spending: Spending;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Card>
        <Text variant="heading" level={2}>
          {t('student.lastDays', { days: CHART_DAYS })}
        </Text>
        <BarChart
          bars={buckets.map(({ from, spent }) => ({
            key: from,
            value: spent,
            label: format.date(from, 'EEEE d MMMM'),
            axisLabel: format.date(from, 'd MMM'),
          }))}
          formatValue={amount => format.money(amount, currency)}
        />
      </Card>
      <FigureCards
        figures={[
          {
            label: t('student.meals'),
            value: String(total.meals),
            note: t('student.lastDays', { days: CHART_DAYS }),
          },
          {
            label: t('student.spent'),
            value: format.money(total.spent, currency),
            note: t('student.lastDays', { days: CHART_DAYS }),
          },
        ]}
      />
    </>
  );
}

export function StudentHistory(): ReactNode {
  const { t } = useTranslation();
  const self = useQuery(routes.getOwnStudent);
  const today = self.data?.today;
  const spending = useQuery(
    routes.getSpending,
    today
      ? {
          query: {
            from: shiftDays(today, 1 - CHART_DAYS),
            to: today,
            bucket: 'day',
          },
        }
      : null,
  );
  const meals = usePagedQuery(routes.listMeals, {
    params: { id: useUser().studentId ?? '' },
  });

  return (
    <Screen
      title={t('student.tabs.history')}
      scroll={false}
      queries={[spending, meals]}
    >
      <TransactionList
        query={meals}
        alsoRefresh={[self, spending]}
        today={today}
        header={
          meals.items.length > 0 &&
          today && (
            <Loaded query={spending}>
              {({ items: [first] }) => first && <LastDays spending={first} />}
            </Loaded>
          )
        }
        empty={
          <EmptyState
            icon="coffee"
            tone="orange"
            title={t('student.noMeals')}
            message={t('student.noMealsHint')}
          />
        }
      />
    </Screen>
  );
}
