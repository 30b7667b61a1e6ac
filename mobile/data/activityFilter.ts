import {
  field,
  type DateRange,
  type LocalDate,
  type RouteInput,
  type routes,
  type Child,
} from '@cafeteria/contract';
import type { ActivityParams } from '../models/parentParams';
import {
  calendarOf,
  NAMED_PERIODS,
  rangeOf,
  validRange,
  type NamedPeriod,
  type SchoolCalendar,
} from './periods';

export const SEARCH_MAX = 60;

type ActivityQuery = RouteInput<typeof routes.getActivityTotals>['query'];

// A category takes in its corrections, so an undone meal is not totalled as spent.
const QUERY_OF_KIND = {
  meals: { category: 'meal' },
  topups: { category: 'topup' },
  refunds: { type: 'refund,chargeback' },
  corrections: { type: 'reversal' },
  transfers: { type: 'transfer,opening_balance' },
} satisfies Record<string, ActivityQuery>;

export type EntryKind = keyof typeof QUERY_OF_KIND;
export const ENTRY_KINDS = Object.keys(QUERY_OF_KIND) as EntryKind[];

export interface ActivityFilter {
  child?: Child;
  kind?: EntryKind;
  period?: NamedPeriod;
  range?: DateRange;
  calendar?: SchoolCalendar;
  /** Unset while the schools are on different days, when "Today" would mislead. */
  dayForHeadings?: LocalDate;
  query: ActivityQuery;
  /** Whether anything is being left out. */
  narrowed: boolean;
}

/** What does not apply, such as a child since unlinked, is ignored. */
export function readFilter(
  params: ActivityParams,
  family: Child[],
): ActivityFilter {
  const child = family.find(each => each.id === params.studentId);
  const kind = ENTRY_KINDS.find(each => each === params.kind);
  const period = NAMED_PERIODS.find(each => each === params.period);
  const shown = child ? [child] : family;
  const calendar = calendarOf(shown);
  const dayForHeadings = shown.every(each => each.today === calendar?.today)
    ? calendar?.today
    : undefined;
  const range =
    period && calendar ? rangeOf(period, calendar) : validRange(params);
  const search = field.optionalLine(SEARCH_MAX).safeParse(params.q).data;
  const query = {
    ...range,
    studentId: child?.id,
    ...(kind && QUERY_OF_KIND[kind]),
    paidByMe: params.paidBy === 'me' ? true : undefined,
    q: search === '' ? undefined : search,
  };
  const narrowed = Object.values(query).some(value => value !== undefined);
  return {
    child,
    kind,
    period,
    range,
    calendar,
    dayForHeadings,
    query,
    narrowed,
  };
}
