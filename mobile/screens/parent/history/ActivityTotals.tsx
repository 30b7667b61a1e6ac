import type { DateRange, Totals } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { layout } from '../../../styles/layout';
import { useFormat } from '../../../utils/useFormat';

const styles = StyleSheet.create({
  card: { gap: 8 },
  figure: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  // The label wraps to its column; only the amount may widen it.
  label: { width: 0, minWidth: '100%' },
  figures: { alignItems: 'flex-end' },
  next: { paddingTop: 8 },
});

function CurrencyTotals({
  totals,
  first,
}: {
  totals: Totals;
  first: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = [
    { label: t('parent.figures.toppedUp'), amount: totals.toppedUp },
    {
      label: t('parent.statement.spentOn', { count: totals.meals }),
      amount: totals.spent,
    },
    { label: t('parent.figures.other'), amount: totals.other },
  ].filter(figure => figure.amount !== 0);
  if (figures.length === 0) return null;
  return (
    <View
      style={[
        layout.wrap,
        styles.figures,
        !first && [layout.divided, styles.next],
      ]}
    >
      {figures.map(({ label, amount }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="muted" style={styles.label}>
            {label}
          </Text>
          <Text variant="heading">{format.money(amount, totals.currency)}</Text>
        </View>
      ))}
    </View>
  );
}

/** The totals of what matches, one line a currency. */
export function ActivityTotals({
  totals,
  range,
}: {
  totals: Totals[];
  range: DateRange | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const matched = totals.filter(each => each.count > 0);
  const count = matched.reduce((sum, each) => sum + each.count, 0);
  if (count === 0) return null;
  return (
    <Card testID="activity-totals" style={styles.card}>
      <Text variant="label" color="secondary" aria-live="polite">
        {t('parent.activity.count', { count })}
        {' · '}
        {range ? format.range(range) : t('parent.activity.allTime')}
      </Text>
      {matched.map((each, index) => (
        <CurrencyTotals key={each.currency} totals={each} first={index === 0} />
      ))}
    </Card>
  );
}
