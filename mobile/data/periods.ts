import {
  field,
  monthRange,
  schoolYearRange,
  shiftDays,
  shiftMonths,
  type Bucket,
  type Child,
  type DateRange,
  type LocalDate,
} from '@cafeteria/contract';

export type SchoolCalendar = Pick<Child, 'today' | 'yearStartMonth'>;

export const NAMED_PERIODS = ['thisMonth', 'lastMonth', 'schoolYear'] as const;
export type NamedPeriod = (typeof NAMED_PERIODS)[number];

export const SPENDING_PERIODS = [
  'month',
  'quarter',
  'schoolYear',
  'year',
] as const;
export type SpendingPeriod = (typeof SPENDING_PERIODS)[number];

/** Over several schools: the latest of their days, and a year that takes in each one's own. */
export function calendarOf(family: Child[]): SchoolCalendar | undefined {
  const today = family
    .map(child => child.today)
    .sort()
    .at(-1);
  if (!today) return undefined;
  const [earliest = today] = family
    .map(child => schoolYearRange(today, child.yearStartMonth).from)
    .sort();
  return { today, yearStartMonth: Number(earliest.slice(5, 7)) };
}

export function validDate(text: string | undefined): LocalDate | undefined {
  return field.localDate.safeParse(text).data;
}

export function validRange(
  typed: Partial<DateRange> = {},
): DateRange | undefined {
  const from = validDate(typed.from);
  const to = validDate(typed.to);
  return from && to && from <= to ? { from, to } : undefined;
}

export function upTo(today: LocalDate, { from, to }: DateRange): DateRange {
  return { from, to: to < today ? to : today };
}

export function rangeOf(
  period: NamedPeriod,
  { today, yearStartMonth }: SchoolCalendar,
): DateRange {
  const ranges: Record<NamedPeriod, DateRange> = {
    thisMonth: monthRange(today),
    lastMonth: monthRange(today, -1),
    schoolYear: schoolYearRange(today, yearStartMonth),
  };
  return upTo(today, ranges[period]);
}

type SpendingSpan = DateRange & { bucket: Bucket; monthsBack: number };

export function spendingSpan(
  period: SpendingPeriod,
  calendar: SchoolCalendar,
): SpendingSpan {
  const { today } = calendar;
  const monthsAgo = (months: number): LocalDate =>
    shiftDays(shiftMonths(today, -months), 1);
  const spans: Record<SpendingPeriod, Omit<SpendingSpan, 'to'>> = {
    month: { from: monthsAgo(1), bucket: 'day', monthsBack: 1 },
    quarter: { from: monthsAgo(3), bucket: 'week', monthsBack: 3 },
    schoolYear: {
      from: rangeOf('schoolYear', calendar).from,
      bucket: 'month',
      monthsBack: 12,
    },
    year: {
      from: monthRange(today, -11).from,
      bucket: 'month',
      monthsBack: 12,
    },
  };
  return { ...spans[period], to: today };
}
