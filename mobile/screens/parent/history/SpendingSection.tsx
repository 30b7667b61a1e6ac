import type { Bucket, DateRange, Spending } from '@cafeteria/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { BarChart } from '../../../components/charts/BarChart';
import { FigureCards } from '../../../components/FigureCards';
import { EmptyState } from '../../../components/States';
import { Text } from '../../../components/Text';
import type { SpendingPeriod } from '../../../data/periods';
import { layout } from '../../../styles/layout';
import { useFormat } from '../../../utils/useFormat';

interface Props {
  title: string;
  spending: Spending;
  period: SpendingPeriod;
  bucket: Bucket;
  onOpen: (range: DateRange) => void;
}

/** The figures and bars of one currency. */
export function SpendingSection({
  title,
  spending,
  period,
  bucket,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, total, previous, buckets } = spending;
  const money = (amount: number): string => format.money(amount, currency);
  const bars = buckets.map(({ from, to, spent }) => ({
    key: from,
    range: { from, to },
    value: spent,
    label: {
      day: format.date(from, 'EEEE d MMMM'),
      week: format.range({ from, to }),
      month: format.month(from),
    }[bucket],
    axisLabel: format.date(from, bucket === 'month' ? 'LLL' : 'd MMM'),
  }));

  return (
    <View role="group" aria-label={title} style={layout.stack}>
      <View style={layout.spread}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text variant="small" color="muted">
          {format.range(total)}
        </Text>
      </View>
      <FigureCards
        figures={[
          { label: t('parent.figures.spent'), value: money(total.spent) },
          { label: t('parent.figures.toppedUp'), value: money(total.toppedUp) },
          { label: t('parent.figures.meals'), value: String(total.meals) },
          {
            label: t('parent.spending.change'),
            value: format.signedMoney(total.spent - previous.spent, currency),
            note: t(`parent.spending.before.${period}`, {
              amount: money(previous.spent),
            }),
          },
        ]}
      />
      <Card>
        <Text variant="heading" level={3}>
          {t(`parent.spending.by.${bucket}`)}
        </Text>
        {bars.some(bar => bar.value !== 0) ? (
          <BarChart
            bars={bars}
            formatValue={money}
            open={{
              label: t('parent.spending.openBar'),
              onPress: bar => onOpen(bar.range),
            }}
          />
        ) : (
          <EmptyState
            icon="bar-chart-2"
            tone="grey"
            title={t('parent.spending.none')}
            message={t('parent.spending.noneHint')}
          />
        )}
      </Card>
    </View>
  );
}
