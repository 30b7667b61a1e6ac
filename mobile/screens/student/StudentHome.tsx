import { mealsCovered, routes } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SectionCard, BalanceCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { useQuery } from '../../context/useQuery';
import { useUser } from '../../context/useUser';
import type { ScreenProps } from '../../models/navigation';
import { useFormat } from '../../utils/useFormat';
import { QrCard } from './QrCard';

export function StudentHome({
  navigation,
}: ScreenProps<'StudentHome'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: useUser().studentId ?? '' };
  const self = useQuery(routes.getOwnStudent);
  const archived = self.data?.status === 'archived';
  const today = self.data?.today;
  const codes = useQuery(routes.getQrCodes, archived ? null : { params });
  const meals = useQuery(
    routes.listMeals,
    today ? { params, query: { from: today, to: today } } : null,
  );

  return (
    <Screen
      title={
        self.data
          ? t('student.greeting', { name: self.data.firstName })
          : t('student.tabs.home')
      }
      queries={[self, codes, meals]}
    >
      <Loaded query={self}>
        {({ balance, currency, mealPrice }) => (
          <>
            <BalanceCard
              label={t('common.balance')}
              amount={format.money(balance, currency)}
              caption={t('student.mealsLeft', {
                count: mealsCovered(balance, mealPrice),
              })}
            />
            {archived ? (
              <Banner kind="warning" message={t('student.archived')} />
            ) : (
              <QrCard query={codes} />
            )}
            <SectionCard
              title={t('student.todaysMeals')}
              link={{
                label: t('student.viewHistory'),
                onPress: () => navigation.navigate('StudentHistory'),
              }}
            >
              <Loaded query={meals}>
                {({ items }) =>
                  items.length === 0 ? (
                    <ListRow
                      icon="clock"
                      tone="grey"
                      title={t('student.noMealToday')}
                    />
                  ) : (
                    items.map(meal => (
                      <TransactionRow
                        key={meal.id}
                        transaction={meal.transaction}
                      />
                    ))
                  )
                }
              </Loaded>
            </SectionCard>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
