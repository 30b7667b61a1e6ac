import { monthRange, shiftDays, type LocalDate } from '@cafeteria/contract';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { colors, tones, type Tone } from '../../styles/colors';
import { layout, TOUCH_TARGET } from '../../styles/layout';
import { chosenState } from '../../utils/chosenState';
import { useFormat } from '../../utils/useFormat';
import { IconButton } from '../Button';
import { Text } from '../Text';

const A_MONDAY = '2024-01-01';
const WEEK = [0, 1, 2, 3, 4, 5, 6].map(offset => shiftDays(A_MONDAY, offset));

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  line: { flexDirection: 'row', alignItems: 'center' },
  day: {
    alignSelf: 'stretch',
    marginHorizontal: 1,
    height: TOUCH_TARGET,
    borderRadius: 10,
  },
  selected: { backgroundColor: colors.blue },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 6,
    height: 6,
    borderRadius: 3,
  },
});

export interface DayLook {
  selected?: boolean;
  /** A pale ground, with a dot unless it only shows a range. */
  tone?: Tone;
  dot?: boolean;
  /** What the mark means, for screen readers. */
  note?: string;
}

export interface MonthGridProps {
  /** Any day of the month to show. */
  month: LocalDate;
  onMonthChange: (firstDay: LocalDate) => void;
  onDayPress: (date: LocalDate) => void;
  lookOf?: (date: LocalDate) => DayLook | undefined;
  minDate?: LocalDate;
  maxDate?: LocalDate;
}

// The library memoises its days, so they take their props by context.
const GridContext = createContext<MonthGridProps | null>(null);

function Day({ date }: { date?: DateData }): ReactNode {
  const grid = use(GridContext);
  const format = useFormat();
  if (!grid || !date) return null;
  const day = date.dateString;
  const { selected, tone, dot, note } = grid.lookOf?.(day) ?? {};
  const disabled = day < (grid.minDate ?? day) || day > (grid.maxDate ?? day);
  return (
    <Pressable
      role="button"
      aria-label={[format.date(day, 'EEEE d MMMM yyyy'), note]
        .filter(Boolean)
        .join(', ')}
      {...chosenState(selected)}
      disabled={disabled}
      onPress={() => grid.onDayPress(day)}
      style={({ pressed }) => [
        layout.centered,
        styles.day,
        tone && { backgroundColor: tones[tone].tint },
        selected && styles.selected,
        (pressed || disabled) && layout.dimmed,
      ]}
    >
      <Text
        variant={selected || tone ? 'label' : 'small'}
        color={selected ? 'white' : (tone ?? (disabled ? 'muted' : 'primary'))}
        maxFontSizeMultiplier={1.5}
      >
        {date.day}
      </Text>
      {dot && (
        <View
          style={[
            styles.dot,
            {
              backgroundColor: selected
                ? colors.white
                : tones[tone ?? 'blue'].fill,
            },
          ]}
        />
      )}
    </Pressable>
  );
}

function Header(): ReactNode {
  const grid = use(GridContext);
  const { t } = useTranslation();
  const format = useFormat();
  if (!grid) return null;
  const step = (offset: number) => {
    const { from, to } = monthRange(grid.month, offset);
    return {
      onPress: () => grid.onMonthChange(from),
      disabled: to < (grid.minDate ?? to) || from > (grid.maxDate ?? from),
    };
  };
  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t('common.calendar.previousMonth')}
          {...step(-1)}
        />
        <Text
          variant="strong"
          align="center"
          aria-live="polite"
          style={layout.fill}
        >
          {format.month(grid.month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.calendar.nextMonth')}
          {...step(1)}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEK.map(day => (
          <Text
            key={day}
            variant="caption"
            color="muted"
            align="center"
            style={layout.fill}
          >
            {format.date(day, 'EEEEE')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const THEME = { weekVerticalMargin: 1 };

/** The library's own header and days are English only, and have no roles on the web. */
export default function MonthGrid({
  month,
  ...rest
}: MonthGridProps): ReactNode {
  const grid = useMemo(() => ({ month, ...rest }), [month, rest]);
  return (
    <GridContext value={grid}>
      <Calendar
        key={monthRange(month).from}
        current={month}
        firstDay={1}
        hideExtraDays
        customHeader={Header}
        dayComponent={Day}
        theme={THEME}
        style={styles.calendar}
      />
    </GridContext>
  );
}
