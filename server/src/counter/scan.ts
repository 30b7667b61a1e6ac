import { localDateAt, localTimeAt, type Scan } from '@cafeteria/contract';
import { sql } from 'kysely';
import { schoolOf } from '../access/reach';
import { precompiled } from '../db/precompiled';
import { isStandingMeal } from '../ledger/entries';
import { present, Refusal } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import {
  loadStudent,
  refuseIfArchived,
  viewStudent,
} from '../schools/students';
import type { Services } from '../services';
import { identify, issueTicket, type Presentation } from './identify';

export interface MealDay {
  studentId: string;
  mealDate: string;
}

export const selectMealsOn = precompiled((db, days: MealDay[]) => {
  const rows = days.map(day => sql`(${day.studentId}, ${day.mealDate})`);
  const meals = sql<MealDay & { listedAt: number | null }>`
    with days ("studentId", "mealDate") as (values ${sql.join(rows)})
    select *, (select "listedAt" from transactions
      where transactions."studentId" = days."studentId"
        and transactions."mealDate" = days."mealDate" and ${isStandingMeal}) as "listedAt"
    from days`;
  return { compile: () => meals.compile(db) };
});

export function alreadyServed(servedAt: number, timezone: string): Refusal {
  return new Refusal('already_served', {
    time: localTimeAt(servedAt, timezone),
  });
}

/** Too little money is no refusal here: Confirm shows it, and offers a top-up. */
export async function scan(
  services: Services,
  presentation: Presentation,
): Promise<Scan> {
  const { actor } = presentation;
  const diner = present((await identify(services, [presentation]))[0]);
  if (diner instanceof Refusal) throw diner;
  const { studentId } = diner;
  const now = services.clock.now();
  const [student, { mealPrice, timezone }] = await Promise.all([
    loadStudent(services, schoolOf(actor), studentId),
    loadSchool(services, schoolOf(actor)),
  ]);
  refuseIfArchived(student);
  const [meal] = await selectMealsOn(services.db, [
    { studentId, mealDate: localDateAt(now, timezone) },
  ]);
  if (meal?.listedAt) throw alreadyServed(meal.listedAt, timezone);
  const ticket = issueTicket(services, {
    operatorId: actor.userId,
    studentId,
    mealPrice,
  });
  return { student: viewStudent(student), mealPrice, ticket };
}
