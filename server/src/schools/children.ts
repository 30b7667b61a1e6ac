import {
  DAY_MS,
  localDateAt,
  mealsCovered,
  type Child,
} from '@cafeteria/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Actor } from '../access/actor';
import { precompiled } from '../db/precompiled';
import { isStandingMeal } from '../ledger/entries';
import { toInstant } from '../platform/clock';
import { found } from '../platform/errors';
import type { Services } from '../services';
import { PACE_DAYS, runsOutOn } from './forecast';

const mealsOfChild = sql`from transactions
  where transactions."studentId" = students.id and ${isStandingMeal}`;

// In a subquery the date is hidden from PostgreSQL, which would otherwise plan each call anew.
const mealsSince = (date: string): RawBuilder<unknown> =>
  sql`${mealsOfChild} and "mealDate" > (select cast(${date} as text))`;

// Every open screen polls this, so it is one statement that reads only indexes and a few rows.
const selectChildren = precompiled(
  (db, { userIds, paceSince }: { userIds: string[]; paceSince: string }) =>
    db
      .selectFrom(
        sql<{ viewerId: string; childId: string }>`(
          select "parentId" as "viewerId", "studentId" as "childId" from "guardianLinks" where "parentId" in (${sql.join(userIds)})
          union all select id, "studentId" from users where id in (${sql.join(userIds)})
        )`.as('family'),
      )
      .innerJoin('students', 'students.id', 'childId')
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .leftJoin('transactions as meal', join =>
        join.on(
          'meal.id',
          '=',
          sql<string>`(select id ${mealsOfChild} order by "mealDate" desc limit 1)`,
        ),
      )
      .select([
        'viewerId',
        'students.id',
        'students.schoolId',
        'students.status',
      ])
      .select(['firstName', 'lastName', 'className', 'balance', 'lowThreshold'])
      .select(['schools.name as schoolName', 'currency', 'timezone'])
      .select(['mealPrice', 'yearStartMonth'])
      .select([
        sql<number>`case when "sealedProvider" is null then 0 else 1 end`.as(
          'hasProvider',
        ),
        'meal.mealDate as lastMealOn',
        'meal.listedAt as lastMealAt',
        'meal.amount as lastMealAmount',
        sql<number>`(select count(*) ${mealsSince(paceSince)})`.as(
          'recentMeals',
        ),
        sql<
          string | null
        >`(select "mealDate" ${mealsSince(paceSince)} order by "mealDate" limit 1)`.as(
          'firstRecentOn',
        ),
      ])
      .orderBy('students.id'),
);

/** For each of these users, a parent's children or a student's own account. */
export async function childrenOfEach(
  { db, clock }: Services,
  userIds: string[],
): Promise<Child[][]> {
  const now = clock.now();
  const rows = await selectChildren(db, {
    userIds,
    paceSince: toInstant(now - PACE_DAYS * DAY_MS).slice(0, 10),
  });
  const view = (row: (typeof rows)[number]): Child => {
    const { lastMealOn: lastOn, firstRecentOn: firstOn } = row;
    const today = localDateAt(now, row.timezone);
    return {
      id: row.id,
      schoolId: row.schoolId,
      schoolName: row.schoolName,
      firstName: row.firstName,
      lastName: row.lastName,
      className: row.className,
      status: row.status,
      balance: row.balance,
      lowThreshold: row.lowThreshold,
      currency: row.currency,
      timezone: row.timezone,
      mealPrice: row.mealPrice,
      yearStartMonth: row.yearStartMonth,
      onlineTopups: row.hasProvider === 1,
      today,
      lastMeal: lastOn
        ? {
            localDate: lastOn,
            servedAt: toInstant(Number(row.lastMealAt)),
            amount: Number(row.lastMealAmount),
          }
        : null,
      runsOutOn:
        lastOn && firstOn && row.status === 'active'
          ? runsOutOn({
              today,
              mealsCovered: mealsCovered(row.balance, row.mealPrice),
              recent: { meals: row.recentMeals, firstOn, lastOn },
            })
          : null,
    };
  };
  return userIds.map(id => rows.filter(row => row.viewerId === id).map(view));
}

export async function childrenOf(
  services: Services,
  actor: Actor,
): Promise<Child[]> {
  return (await childrenOfEach(services, [actor.userId])).flat();
}

export async function childOf(
  services: Services,
  actor: Actor,
  id: string | null,
): Promise<Child> {
  return found(
    (await childrenOf(services, actor)).find(child => child.id === id),
  );
}
