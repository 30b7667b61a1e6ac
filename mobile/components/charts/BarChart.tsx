import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Bar } from '../../models/chart';
import { layout } from '../../styles/layout';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { Button, IconButton } from '../Button';
import { ErrorBoundary } from '../ErrorBoundary';
import { DetailRow } from '../ListRow';
import { Text } from '../Text';
import { canDraw } from './BarCanvas';
import { BarPlot } from './BarPlot';

interface Props<Item extends Bar> {
  bars: Item[];
  formatValue: (value: number) => string;
  /** A link under the chosen bar, to the rows behind it. */
  open?: { label: string; onPress: (bar: Item) => void };
}

/** Bars are too thin for every thumb, so arrows step through them too. */
export function BarChart<Item extends Bar>({
  bars,
  formatValue,
  open,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string>();
  const [listed, setListed] = useState(false);
  const chosen =
    bars.find(bar => bar.key === chosenKey) ??
    bars.filter(bar => bar.value !== 0).at(-1) ??
    bars.at(-1);
  useAnnouncement(
    chosen && chosenKey && `${chosen.label}, ${formatValue(chosen.value)}`,
  );
  if (!chosen) return null;

  const index = bars.indexOf(chosen);
  const select = (position: number): void => setChosenKey(bars[position]?.key);
  const figures = (
    <View>
      {bars.map(bar => (
        <DetailRow
          key={bar.key}
          label={bar.label}
          value={formatValue(bar.value)}
        />
      ))}
    </View>
  );

  return (
    <View style={layout.tightStack}>
      {canDraw() ? (
        <ErrorBoundary fallback={listed ? <View /> : figures}>
          <BarPlot
            bars={bars}
            selectedIndex={index}
            onSelect={select}
            formatValue={formatValue}
          />
        </ErrorBoundary>
      ) : (
        figures
      )}
      <View style={layout.row}>
        <IconButton
          icon="chevron-left"
          label={t('entries.chart.previous')}
          disabled={index === 0}
          onPress={() => select(index - 1)}
        />
        <View accessible aria-live="polite" style={layout.fill}>
          <Text variant="small" color="secondary" align="center">
            {chosen.label}
          </Text>
          <Text variant="figure" align="center">
            {formatValue(chosen.value)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('entries.chart.next')}
          disabled={index === bars.length - 1}
          onPress={() => select(index + 1)}
        />
      </View>
      {open && (
        <Button
          variant="secondary"
          compact
          label={open.label}
          onPress={() => open.onPress(chosen)}
        />
      )}
      {canDraw() && (
        <Button
          variant="link"
          label={t(
            listed ? 'entries.chart.hideFigures' : 'entries.chart.showFigures',
          )}
          onPress={() => setListed(!listed)}
        />
      )}
      {listed && figures}
    </View>
  );
}
