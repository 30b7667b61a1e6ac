import type { DateRange, LocalDate } from '@cafeteria/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../utils/useFormat';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Text } from '../Text';
import { MonthCalendar } from './MonthCalendar';
import type { DayLook } from './MonthGrid';

interface Props {
  value?: DateRange;
  /** The last day that can be chosen. */
  today: LocalDate;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

/** Two taps choose a range, in either order. Apply reports it and closes. */
export function DateRangeDialog({
  value,
  today,
  onChange,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(
    value && value.to < today ? value.to : today,
  );
  const [range, setRange] = useState(value);
  const [firstTap, setFirstTap] = useState<LocalDate | null>(null);

  const pick = (day: LocalDate): void => {
    const other = firstTap ?? day;
    setRange(day < other ? { from: day, to: other } : { from: other, to: day });
    setFirstTap(firstTap ? null : day);
  };

  const lookOf = (day: LocalDate): DayLook | undefined => {
    if (!range || day < range.from || day > range.to) return undefined;
    return { tone: 'blue', selected: day === range.from || day === range.to };
  };

  const apply = (): void => {
    if (range) onChange(range);
    onClose();
  };

  return (
    <Dialog title={t('common.calendar.chooseDates')} onClose={onClose}>
      <Text variant="small" color="secondary" aria-live="polite">
        {firstTap
          ? t('common.calendar.pickLast')
          : ((range && format.range(range)) ?? t('common.calendar.pickFirst'))}
      </Text>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        maxDate={today}
        lookOf={lookOf}
        onDayPress={pick}
      />
      <Button
        label={t('common.calendar.apply')}
        disabled={!range}
        onPress={apply}
      />
      <Button variant="link" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
