import {
  bucketRange,
  daysBetween,
  shiftDays,
  shiftMonths,
  type Bucket,
  type DateRange,
  type RouteRequest,
  type routes,
  type Spending,
} from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { select } from './selection';
import { tally } from './tallies';
import { currenciesOf, figuresOf } from './totals';

const BUCKETS_MAX = 400;

/** The first and last are cut to the range. */
function bucketsIn(range: DateRange, bucket: Bucket): DateRange[] {
  const buckets: DateRange[] = [];
  let { from } = range;
  while (from <= range.to) {
    if (buckets.length === BUCKETS_MAX) throw new Refusal('range_too_large');
    const { to } = bucketRange(from, bucket);
    buckets.push({ from, to: to < range.to ? to : range.to });
    from = shiftDays(to, 1);
  }
  return buckets;
}

function rangeBefore({ from, to }: DateRange, monthsBack?: number): DateRange {
  if (monthsBack)
    return {
      from: shiftMonths(from, -monthsBack),
      to: shiftMonths(to, -monthsBack),
    };
  return {
    from: shiftDays(from, -daysBetween(from, to) - 1),
    to: shiftDays(from, -1),
  };
}

export async function spendingOf(
  services: Services,
  viewer: Actor,
  {
    from,
    to,
    bucket,
    studentId,
    monthsBack,
  }: RouteRequest<typeof routes.getSpending>['query'],
): Promise<Spending[]> {
  const buckets = bucketsIn({ from, to }, bucket);
  const previous = rangeBefore({ from, to }, monthsBack);
  const selection = await select(services, viewer, {
    studentId,
    from: previous.from,
    to,
  });
  const all = await tally(services, selection, true);
  return currenciesOf(selection.students ?? []).map(currency => {
    const tallies = all.filter(each => each.currency === currency);
    const over = (range: DateRange): Spending['total'] => ({
      ...range,
      ...figuresOf(
        tallies.filter(({ day }) => day >= range.from && day <= range.to),
      ),
    });
    return {
      currency,
      total: over({ from, to }),
      previous: over(previous),
      buckets: buckets.map(over),
    };
  });
}
