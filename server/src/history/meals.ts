import {
  field,
  type Meal,
  type Page,
  type RouteRequest,
  type routes,
} from '@cafeteria/contract';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { studentInReach } from '../access/reach';
import { isStandingMeal, viewEntry } from '../ledger/entries';
import { present } from '../platform/errors';
import { readCursor, toPage, writeCursor } from '../platform/lists';
import type { Services } from '../services';

/** A check-in is a meal entry that has not been undone; it has no table of its own. */
export async function pageOfMeals(
  { db }: Services,
  viewer: Actor,
  { params, query }: RouteRequest<typeof routes.listMeals>,
): Promise<Page<Meal>> {
  const student = await studentInReach(db, viewer, params.id);
  const [before] = readCursor(query.cursor, z.tuple([field.localDate])) ?? [];
  const entries = await db
    .selectFrom('transactions')
    .selectAll()
    .where('studentId', '=', student.id)
    .where(isStandingMeal)
    .where('mealDate', '>=', query.from ?? '')
    .where('mealDate', '<=', query.to ?? '9')
    .where('mealDate', '<', before ?? '9')
    .orderBy('mealDate', 'desc')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    entries,
    query.limit,
    entry => {
      const transaction = viewEntry(viewer, student, entry);
      return {
        id: entry.id,
        studentId: student.id,
        transactionId: entry.id,
        servedBy: entry.actorId,
        servedAt: transaction.listedAt,
        localDate: present(entry.mealDate),
        recordedLate: entry.mealDate !== entry.listedOn,
        transaction,
      };
    },
    entry => writeCursor([present(entry.mealDate)]),
  );
}
