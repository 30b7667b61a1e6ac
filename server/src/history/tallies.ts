import { setImmediate } from 'node:timers/promises';
import { monthRange, type DateRange } from '@cafeteria/contract';
import { sql, type RawBuilder } from 'kysely';
import { precompiled } from '../db/precompiled';
import type { Db, TransactionRow } from '../db/schema';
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
  /** Every posted entry of these students counts, whatever the criteria. */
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

const selectSpan = precompiled((db, schoolId: string) => {
  const days = db
    .selectFrom('transactions')
    .select('listedOn')
    .where('schoolId', '=', schoolId);
  return db.selectNoFrom([
    days.orderBy('listedOn').limit(sql.lit(1)).as('first'),
    days.orderBy('listedOn', 'desc').limit(sql.lit(1)).as('last'),
  ]);
});

/** The part of the criteria's period in which the school has entries, cut at each month's end. */
async function monthsOf(
  db: Db,
  schoolId: string,
  criteria: Criteria,
): Promise<DateRange[]> {
  const [{ first, last } = {}] = await selectSpan(db, schoolId);
  if (!first || !last) return [];
  const { from: start = first, to: end = last } = criteria;
  const months: DateRange[] = [];
  for (
    let from = start > first ? start : first;
    from <= end && from <= last;
    from = monthRange(from, 1).from
  ) {
    const { to } = monthRange(from);
    months.push({ from, to: to < end ? to : end });
  }
  return months;
}

/** One kind may come in several tallies, which the caller adds up. */
export async function tally(
  { db }: Services,
  { students, schoolId, criteria }: Selection,
  byDay = false,
): Promise<Tally[]> {
  if (students?.length === 0) return [];
  const request = {
    studentIds: students?.map(student => student.id),
    schoolId,
    criteria,
    byDay,
    isWhole: false,
  };
  const { types, category, ...others } = criteria;
  const narrowing = Object.values({ ...others, limitedViewer: undefined });
  if (!byDay && narrowing.every(value => value === undefined)) {
    const whole = await selectTallies(db, {
      ...request,
      criteria: {},
      isWhole: true,
    });
    return whole.filter(
      each =>
        (types?.includes(each.type) ?? true) &&
        (category ?? each.category) === each.category,
    );
  }
  if (schoolId === undefined) return selectTallies(db, request);
  // SQLite reads on the one thread, so years of a school in one query would stop its tills.
  const tallies: Tally[] = [];
  for (const month of await monthsOf(db, schoolId, criteria)) {
    tallies.push(
      ...(await selectTallies(db, {
        ...request,
        criteria: { ...criteria, ...month },
      })),
    );
    await setImmediate();
  }
  return tallies;
}
