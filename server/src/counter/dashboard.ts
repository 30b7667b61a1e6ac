import {
  localDateAt,
  sumOf,
  type Dashboard,
  type PaymentMethod,
} from '@cafeteria/contract';
import { sql } from 'kysely';
import { precompiled } from '../db/precompiled';
import { isStandingMeal } from '../ledger/entries';
import { loadSchool } from '../schools/schools';
import type { Services } from '../services';

const selectDay = precompiled((db, day: { schoolId: string; date: string }) =>
  db
    .selectFrom('transactions')
    .select(eb => [
      'type',
      'category',
      'method',
      eb.fn.sum<number>('amount').as('amount'),
      eb.fn.countAll<number>().as('count'),
      eb.fn
        .countAll<number>()
        .filterWhere(
          sql<boolean>`${isStandingMeal} and "mealDate" = "listedOn"`,
        )
        .as('checkIns'),
    ])
    .where('schoolId', '=', day.schoolId)
    .where('listedOn', '=', day.date)
    .where('seq', 'is not', null)
    .groupBy(['type', 'category', 'method']),
);

export async function dashboardOf(
  services: Services,
  schoolId: string,
): Promise<Dashboard> {
  const { timezone } = await loadSchool(services, schoolId);
  const date = localDateAt(services.clock.now(), timezone);
  const groups = await selectDay(services.db, { schoolId, date });
  const meals = groups.filter(group => group.category === 'meal');
  const served = meals.find(group => group.type === 'meal');
  const undone = meals.find(group => group.type === 'reversal');
  const takenBy = (method: PaymentMethod): number =>
    sumOf(
      groups.filter(
        each => each.category === 'topup' && each.method === method,
      ),
    );
  const payouts = groups.filter(
    each => each.type === 'refund' && each.method === 'cash',
  );
  return {
    localDate: date,
    checkIns: served?.checkIns ?? 0,
    mealsServed: (served?.count ?? 0) - (undone?.count ?? 0),
    topups: {
      cash: takenBy('cash'),
      cardTerminal: takenBy('card_terminal'),
      online: takenBy('card_online'),
    },
    paidOut: -sumOf(payouts),
    revenue: -sumOf(meals),
  };
}
