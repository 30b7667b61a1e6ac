import {
  sumOf,
  type Figures,
  type PaymentMethod,
  type Summary,
  type Totals,
} from '@cafeteria/contract';
import { sql, type RawBuilder } from 'kysely';
import { precompiled } from '../db/precompiled';
import type { TransactionRow } from '../db/schema';
import { present } from '../platform/errors';
import type { Services } from '../services';
import { matching, type Criteria, type Selection } from './selection';

/** Posted entries of one kind, added up. */
export interface Tally extends Pick<
  TransactionRow,
  'type' | 'category' | 'method' | 'amount'
> {
  count: number;
  currency: string;
  /** Empty unless tallied by day. */
  day: string;
}

interface TallyRequest {
  studentIds?: string[];
  schoolId?: string;
  criteria: Criteria;
  byDay: boolean;
  /** Nothing narrows it: every posted entry of these students counts. */
  isWhole: boolean;
}

const selectTallies = precompiled(
  (db, { studentIds, schoolId, criteria, byDay, isWhole }: TallyRequest) => {
    const owned = (idColumn: string): RawBuilder<boolean> =>
      studentIds
        ? sql`${sql.id(idColumn)} in (${sql.join(studentIds)})`
        : sql`"schoolId" = ${schoolId}`;
    const read = sql`
    select "schoolId", type, category, method, ${byDay ? sql`"listedOn"` : sql`cast('' as text)`} as day,
      sum(amount) as amount, count(*) as count
    from transactions
    where ${owned('studentId')} and seq is not null and ${isWhole ? sql`type <> 'meal'` : matching(criteria)}
    group by 1, 2, 3, 4, 5`;
    // Nearly all entries are meals. They are what the accounts hold less the other entries, so none is read.
    const impliedMeals = sql`union all
    select "schoolId", 'meal', 'meal', 'balance', '', sum(amount), sum(count) from (
      select "schoolId", balance as amount, "lastSeq" as count from students where ${owned('id')}
      union all select "schoolId", -amount, -count from tallied
    ) parts group by 1 having sum(count) > 0`;
    const tallies = sql<Tally>`
    with tallied as (${read})
    select tallies.*, currency from (select * from tallied ${isWhole ? impliedMeals : sql``}) tallies
    join schools on schools.id = "schoolId"`;
    return { compile: () => tallies.compile(db) };
  },
);

export async function tally(
  { db }: Services,
  { students, schoolId, criteria }: Selection,
  byDay = false,
): Promise<Tally[]> {
  if (students?.length === 0) return [];
  const studentIds = students?.map(student => student.id);
  const narrowing = Object.values({ ...criteria, limitedViewer: undefined });
  const isWhole = !byDay && narrowing.every(value => value === undefined);
  return selectTallies(db, { studentIds, schoolId, criteria, byDay, isWhole });
}

type Countable = Pick<Tally, 'type' | 'category' | 'amount'> & {
  count?: number;
};

/** Takes tallies or single entries. */
export function figuresOf(parts: Countable[]): Figures {
  const figures = { toppedUp: 0, spent: 0, other: 0, meals: 0 };
  for (const { type, category, amount, count = 1 } of parts) {
    if (category === 'meal') {
      figures.spent -= amount;
      figures.meals += type === 'meal' ? count : -count;
    } else figures[category === 'topup' ? 'toppedUp' : 'other'] += amount;
  }
  return figures;
}

export function summaryOf(opening: number, parts: Countable[]): Summary {
  return { opening, ...figuresOf(parts), closing: opening + sumOf(parts) };
}

/** The balance at the start of the selection's first day, for its one student. */
export async function openingBalance(
  { db }: Services,
  { students, criteria }: Selection,
): Promise<number> {
  const last = await db
    .selectFrom('transactions')
    .select('balanceAfter')
    .where('studentId', '=', present(students?.[0]).id)
    .where('listedOn', '<', criteria.from ?? '')
    .where('seq', 'is not', null)
    .orderBy('listedOn', 'desc')
    .orderBy('listedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last?.balanceAfter ?? 0;
}

export function currenciesOf(items: { currency: string }[]): string[] {
  return [...new Set(items.map(item => item.currency))].sort();
}

export async function totalsOf(
  services: Services,
  selection: Selection,
): Promise<Totals[]> {
  const all = await tally(services, selection);
  return currenciesOf(all).map(currency => {
    const tallies = all.filter(each => each.currency === currency);
    const by = (method: PaymentMethod): number =>
      sumOf(tallies.filter(each => each.method === method));
    return {
      currency,
      ...figuresOf(tallies),
      count: tallies.reduce((sum, each) => sum + each.count, 0),
      byMethod: {
        cash: by('cash'),
        card_terminal: by('card_terminal'),
        card_online: by('card_online'),
        balance: by('balance'),
      },
    };
  });
}
