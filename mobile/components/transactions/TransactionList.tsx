import type { LocalDate, Meal, Transaction } from '@cafeteria/contract';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { groupByDay, type TransactionDay } from '../../data/transactionDays';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { useFormat } from '../../utils/useFormat';
import { ListCell } from '../ListCell';
import { CardSlice, useEndlessList, type PagedListProps } from '../PagedList';
import { Text } from '../Text';
import { TransactionRow } from './TransactionRow';

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: 4,
    paddingVertical: 8,
    backgroundColor: colors.page,
  },
  gap: { height: 8 },
});

// Rows that a poll adds do not move what is being read. Browsers do this by themselves.
const KEEP_POSITION = { minIndexForVisible: 0 };

function DayHeading({
  day,
  today,
}: {
  day: TransactionDay;
  today?: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const total = day.totals
    .map(({ amount, currency }) => format.signedMoney(amount, currency))
    .join(' · ');
  return (
    <View style={[layout.spread, styles.heading]}>
      <Text variant="label" color="secondary" level={2}>
        {day.date ? format.day(day.date, today) : t('entries.pendingHeading')}
      </Text>
      {total !== '' && (
        <Text variant="small" color="muted" style={layout.atEnd}>
          {t('entries.dayTotal', { amount: total })}
        </Text>
      )}
    </View>
  );
}

const dayGap = (): ReactElement => <View style={styles.gap} />;
const dayEaten = (row: Transaction): LocalDate => row.mealDate ?? row.listedOn;

interface Props<Item> extends PagedListProps<Item> {
  /** Today at the school, so that headings can say "Today". */
  today?: LocalDate;
  showStudent?: boolean;
}

/** Entries under the day of their posting, or meals under the day they were eaten. */
export function TransactionList<Item extends Transaction | Meal>({
  today,
  showStudent,
  ...props
}: Props<Item>): ReactNode {
  const { items, hasMore } = props.query;
  const days = useMemo(() => {
    const rows = items.map((item: Transaction | Meal) =>
      'transaction' in item ? item.transaction : item,
    );
    return groupByDay(
      rows,
      hasMore,
      items.some(item => 'transaction' in item) ? dayEaten : undefined,
    );
  }, [items, hasMore]);

  return (
    <SectionList<Transaction, TransactionDay>
      {...useEndlessList(props)}
      sections={days}
      stickySectionHeadersEnabled
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={KEEP_POSITION}
      keyExtractor={row => row.id}
      renderSectionHeader={({ section }) => (
        <DayHeading day={section} today={today} />
      )}
      renderSectionFooter={dayGap}
      renderItem={({ item, index, section }) => (
        <CardSlice index={index} count={section.data.length}>
          <TransactionRow
            transaction={item}
            first={index === 0}
            showStudent={showStudent}
            showDate={section.date !== item.listedOn}
          />
        </CardSlice>
      )}
    />
  );
}
