import type { ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout, RADIUS, TOUCH_TARGET } from '../styles/layout';
import { chosenState } from '../utils/chosenState';
import { Icon, type IconName } from './icons/Icon';
import { Text } from './Text';

/** Under this width, four periods do not fit on one line. */
const NARROW_WIDTH = 360;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  stretched: { flexGrow: 1, paddingHorizontal: 6 },
  chosenChip: { borderColor: colors.blue, backgroundColor: colors.blue },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.blue,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: 6,
    borderRadius: RADIUS - 3,
  },
  halfSegment: { minWidth: '50%' },
  chosenSegment: { backgroundColor: colors.darkBlue },
});

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Shares out its line, which then holds more chips. */
  stretch?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  selected,
  icon,
  stretch,
  onPress,
}: ChipProps): ReactNode {
  const color = selected ? 'white' : 'secondary';
  const shownIcon = icon ?? (selected ? 'check' : undefined);
  return (
    <Pressable
      role="button"
      {...chosenState(selected)}
      onPress={() => onPress()}
      style={({ pressed }) => [
        layout.centered,
        styles.chip,
        stretch && styles.stretched,
        selected && styles.chosenChip,
        pressed && layout.dimmed,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={16} color={color} />}
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </Pressable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  stretch,
}: ChoiceProps<Value> & Pick<ChipProps, 'stretch'>): ReactNode {
  return (
    <View role="group" aria-label={label} style={layout.wrap}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          stretch={stretch}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** The blue switch between periods, or between views of one screen. */
export function PeriodSwitch<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const inPairs =
    useWindowDimensions().width < NARROW_WIDTH && options.length > 3;
  return (
    <View role="group" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="button"
            {...chosenState(chosen)}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              layout.centered,
              styles.segment,
              inPairs && styles.halfSegment,
              (chosen || pressed) && styles.chosenSegment,
            ]}
          >
            <Text
              variant={chosen ? 'label' : 'small'}
              color="white"
              align="center"
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
