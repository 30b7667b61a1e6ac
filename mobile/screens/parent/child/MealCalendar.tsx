import {
  field,
  monthRange,
  routes,
  sumOf,
  type LocalDate,
  type Transaction,
} from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthCalendar } from '../../../components/calendar/MonthCalendar';
import type { DayLook } from '../../../components/calendar/MonthGrid';
import { Card, SectionCard } from '../../../components/Card';
import {
  WithChild,
  type ChildInFamily,
} from '../../../components/family/WithChild';
import { Screen } from '../../../components/Screen';
import { Loaded } from '../../../components/States';
import { Text } from '../../../components/Text';
import { TransactionRows } from '../../../components/transactions/TransactionRows';
import { useQuery } from '../../../context/useQuery';
import { validDate } from '../../../data/periods';
import type { ScreenProps } from '../../../models/navigation';
import { GUTTER } from '../../../styles/layout';
import { useFormat } from '../../../utils/useFormat';

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: 8, paddingTop: 8, gap: 10 },
  note: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
});

function DayEntries({
  posted,
  meal,
}: {
  posted: Transaction[];
  meal: Transaction | undefined;
}): ReactNode {
  const { t } = useTranslation();
  // A meal that was recorded late is posted on another day than it was eaten.
  const entries =
    meal && !posted.some(entry => entry.id === meal.id)
      ? [meal, ...posted]
      : posted;
  if (entries.length > 0) return <TransactionRows entries={entries} />;
  return (
    <Text color="muted" style={styles.note}>
      {t('parent.calendar.emptyDay')}
    </Text>
  );
}

function MealMonth({
  child,
  route: { params },
  navigation,
}: ChildInFamily & ScreenProps<'MealCalendar'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const day = validDate(params.day);
  const month = monthRange(day ?? validDate(params.month) ?? child.today);
  const ofChild = { id: child.id };
  const meals = useQuery(routes.listMeals, { params: ofChild, query: month });
  const posted = useQuery(
    routes.listStudentTransactions,
    day
      ? {
          params: ofChild,
          query: { from: day, to: day, limit: field.PAGE_SIZE_MAX },
        }
      : null,
  );
  const mealOn = (date: LocalDate): Transaction | undefined =>
    meals.data?.items.find(meal => meal.localDate === date)?.transaction;
  const lookOf = (date: LocalDate): DayLook => ({
    selected: date === day,
    ...(mealOn(date) && {
      tone: 'orange',
      dot: true,
      note: t('parent.calendar.ate'),
    }),
  });

  return (
    <Screen title={t('parent.calendar.title')} queries={[meals, posted]}>
      <Card style={styles.calendar}>
        <MonthCalendar
          month={month.from}
          maxDate={child.today}
          lookOf={lookOf}
          onMonthChange={from =>
            navigation.setParams({ month: from, day: undefined })
          }
          onDayPress={date => navigation.setParams({ day: date })}
        />
        <Loaded query={meals}>
          {({ items }) => (
            <Text variant="label" align="center" aria-live="polite">
              {items.length === 0
                ? t('parent.calendar.none', { name: child.firstName })
                : t('parent.calendar.count', {
                    name: child.firstName,
                    count: items.length,
                    amount: format.money(
                      -sumOf(items.map(meal => meal.transaction)),
                      child.currency,
                    ),
                  })}
            </Text>
          )}
        </Loaded>
      </Card>
      {day ? (
        <SectionCard title={format.day(day, child.today)}>
          <Loaded query={posted}>
            {({ items }) => <DayEntries posted={items} meal={mealOn(day)} />}
          </Loaded>
        </SectionCard>
      ) : (
        <Text variant="small" color="muted" align="center">
          {t('parent.calendar.tapHint')}
        </Text>
      )}
    </Screen>
  );
}

export function MealCalendar(props: ScreenProps<'MealCalendar'>): ReactNode {
  const { t } = useTranslation();
  const { route } = props;
  return (
    <WithChild
      studentId={route.params.studentId}
      title={t('parent.calendar.title')}
    >
      {found => <MealMonth {...found} {...props} />}
    </WithChild>
  );
}
