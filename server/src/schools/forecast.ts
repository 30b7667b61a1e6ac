import {
  daysBetween,
  shiftDays,
  weekdayOf,
  type LocalDate,
} from '@cafeteria/contract';

export const PACE_DAYS = 28;
const MEALS_FOR_A_PACE = 3;
const HORIZON_DAYS = 365;
const FRIDAY = 4;

/** Mondays to Fridays in `days` days that begin on the given weekday. */
function schoolDaysIn(days: number, firstWeekday: number): number {
  const upTo = (end: number): number =>
    Math.floor(end / 7) * 5 + Math.min(end % 7, 5);
  return upTo(firstWeekday + days) - upTo(firstWeekday);
}

interface Pace {
  today: LocalDate;
  mealsCovered: number;
  /** The meals of the last `PACE_DAYS` days. */
  recent: { meals: number; firstOn: LocalDate; lastOn: LocalDate };
}

/**
 * The first school day that the balance will not cover, if the child keeps
 * eating on the same share of school days. Null with too little to go on.
 */
export function runsOutOn({
  today,
  mealsCovered,
  recent,
}: Pace): LocalDate | null {
  if (recent.meals < MEALS_FOR_A_PACE) return null;
  const nextChance = recent.lastOn === today ? shiftDays(today, 1) : today;
  const observed = schoolDaysIn(
    daysBetween(recent.firstOn, nextChance),
    weekdayOf(recent.firstOn),
  );
  const covered = Math.floor(
    (mealsCovered * Math.max(observed, recent.meals)) / recent.meals,
  );
  const weekday = weekdayOf(nextChance);
  const place = Math.min(weekday, FRIDAY + 1) + covered;
  const days = Math.floor(place / 5) * 7 + (place % 5) - weekday;
  return days > HORIZON_DAYS ? null : shiftDays(nextChance, days);
}
