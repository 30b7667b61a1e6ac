import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { Language } from './language';

/** A day of the school's calendar, `YYYY-MM-DD`. Such texts sort as days do. */
export type LocalDate = string;
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}
export type Bucket = 'day' | 'week' | 'month';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const locales = { en: enGB, fr };

// Calendar sums run in UTC, where no day is 23 or 25 hours long.
const toUtc = (date: LocalDate): Date => new Date(`${date}T00:00:00Z`);
const fromUtc = (instant: number): LocalDate =>
  new Date(instant).toISOString().slice(0, 10);

type WallClock = (minute: number) => string;

/** Uses only the part of Intl that phones have too. Intl is slow, so the last minute is kept. */
function wallClockIn(timeZone: string): WallClock {
  const intl = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  let last = { minute: NaN, text: '' };
  return minute => {
    if (minute !== last.minute) {
      const [day, month, year, hours, minutes] =
        intl.format(minute * MINUTE_MS).match(/\d+/g) ?? [];
      last = {
        minute,
        text: `${year}-${month}-${day} ${hours === '24' ? '00' : hours}:${minutes}`,
      };
    }
    return last.text;
  };
}

const wallClocks = new Map<string, WallClock>();

/** `YYYY-MM-DD HH:MM`. */
function wallClock(instant: number | string, timezone: string): string {
  const clock = wallClocks.get(timezone) ?? wallClockIn(timezone);
  wallClocks.set(timezone, clock);
  return clock(Math.floor(new Date(instant).getTime() / MINUTE_MS));
}

export function localDateAt(
  instant: number | string,
  timezone: string,
): LocalDate {
  return wallClock(instant, timezone).slice(0, 10);
}

/** `HH:MM` on the school's clock. */
export function localTimeAt(
  instant: number | string,
  timezone: string,
): string {
  return wallClock(instant, timezone).slice(11, 16);
}

export function shiftDays(date: LocalDate, days: number): LocalDate {
  return fromUtc(toUtc(date).getTime() + days * DAY_MS);
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return (toUtc(to).getTime() - toUtc(from).getTime()) / DAY_MS;
}

/** 0 for Monday to 6 for Sunday. */
export function weekdayOf(date: LocalDate): number {
  return (toUtc(date).getUTCDay() + 6) % 7;
}

/** The whole month that lies `offset` months from the one holding `date`. */
export function monthRange(date: LocalDate, offset = 0): DateRange {
  const year = toUtc(date).getUTCFullYear();
  const month = toUtc(date).getUTCMonth() + offset;
  return {
    from: fromUtc(Date.UTC(year, month, 1)),
    to: fromUtc(Date.UTC(year, month + 1, 0)),
  };
}

/** The same day of another month. A month's last day stays its last. */
export function shiftMonths(date: LocalDate, months: number): LocalDate {
  const target = monthRange(date, months);
  const sameDay = target.from.slice(0, 8) + date.slice(8);
  const isLast = date === monthRange(date).to;
  return isLast || sameDay > target.to ? target.to : sameDay;
}

/** The day, week (from Monday) or month that holds `date`. */
export function bucketRange(date: LocalDate, bucket: Bucket): DateRange {
  if (bucket === 'month') return monthRange(date);
  if (bucket === 'day') return { from: date, to: date };
  const from = shiftDays(date, -weekdayOf(date));
  return { from, to: shiftDays(from, 6) };
}

/** The twelve months from the 1st of `startMonth` (1 to 12) that hold `date`. */
export function schoolYearRange(
  date: LocalDate,
  startMonth: number,
): DateRange {
  const monthsIn = (toUtc(date).getUTCMonth() + 13 - startMonth) % 12;
  return {
    from: monthRange(date, -monthsIn).from,
    to: monthRange(date, 11 - monthsIn).to,
  };
}

/** Words a day with a date-fns pattern. The device's own zone plays no part. */
export function formatDate(
  date: LocalDate,
  language: Language,
  pattern = 'd MMMM yyyy',
): string {
  return format(new Date(`${date}T12:00:00`), pattern, {
    locale: locales[language],
  });
}
