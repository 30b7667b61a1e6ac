import { Suspense, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Bar } from '../../models/chart';
import { tones } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { Text } from '../Text';
import { BarCanvas } from './BarCanvas';

const PLOT_HEIGHT = 160;
const LABEL_WIDTH = 56;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  scale: {
    height: PLOT_HEIGHT + 18,
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { height: PLOT_HEIGHT, marginTop: 9 },
  slots: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  highlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 4,
    backgroundColor: tones.blue.tint,
  },
  axis: { height: 24 },
  label: { position: 'absolute', top: 6, width: LABEL_WIDTH },
});

/** A round figure at or above the tallest bar, whose half is round too. */
function scaleTop(tallest: number): number {
  const unit = 10 ** Math.floor(Math.log10(Math.max(tallest, 1)));
  return unit * ([2, 4, 6, 8].find(step => step * unit >= tallest) ?? 10);
}

interface Props {
  bars: Bar[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  formatValue: (value: number) => string;
}

/** The picture alone. Keyboards and screen readers use the controls under it. */
export function BarPlot({
  bars,
  selectedIndex,
  onSelect,
  formatValue,
}: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const top = scaleTop(Math.max(...bars.map(bar => bar.value)));
  const slot = width / bars.length;
  const labelEvery = Math.ceil(LABEL_WIDTH / slot);
  const labels = bars
    .map((bar, index) => ({
      ...bar,
      index,
      left: slot * (index + 0.5) - LABEL_WIDTH / 2,
    }))
    .filter(
      ({ index, left }) =>
        index % labelEvery === 0 && left + LABEL_WIDTH <= width + 12,
    );

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.scale}>
        {[top, top / 2, 0].map(value => (
          <Text
            key={value}
            variant="caption"
            color="muted"
            allowFontScaling={false}
          >
            {formatValue(value)}
          </Text>
        ))}
      </View>
      <View
        style={layout.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <View style={styles.plot}>
          <View
            style={[
              styles.highlight,
              { left: slot * selectedIndex, width: slot },
            ]}
          />
          <Suspense>
            {width > 0 && (
              <BarCanvas
                heights={bars.map(bar => Math.max(bar.value, 0) / top)}
                selectedIndex={selectedIndex}
                width={width}
                height={PLOT_HEIGHT}
              />
            )}
          </Suspense>
          <View style={styles.slots}>
            {bars.map((bar, index) => (
              <Pressable
                key={bar.key}
                testID={`bar-${bar.key}`}
                tabIndex={-1}
                onPress={() => onSelect(index)}
                style={layout.fill}
              />
            ))}
          </View>
        </View>
        <View style={styles.axis}>
          {labels.map(({ key, axisLabel, left }) => (
            <Text
              key={key}
              variant="caption"
              color="muted"
              align="center"
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, { left }]}
            >
              {axisLabel}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}
