import {
  daysBetween,
  LATE_MEAL_DAYS,
  localDateAt,
  type Transaction,
} from '@cafeteria/contract';
import type { RequestKey } from '../access/endpoint';
import { transact } from '../db/transact';
import { lockAccounts, type Account } from '../ledger/accounts';
import { viewEntry, viewEntryById } from '../ledger/entries';
import { claimKeys, releaseKeys } from '../ledger/idempotency';
import { post, type Draft } from '../ledger/post';
import { coalesce } from '../platform/coalesce';
import { present, Refusal } from '../platform/errors';
import type { Services } from '../services';
import { identify, type Diner, type Presentation } from './identify';
import { alreadyServed, selectMealsOn, type MealDay } from './scan';

const LINGER_MS = 4;

interface MealOrder extends Presentation {
  requestKey: RequestKey;
  localDate?: string;
}

type MealDraft = Draft & { id: string; mealDate: string };

function draftMeal(
  { actor, localDate }: MealOrder,
  diner: Diner,
  id: string,
  accounts: Map<string, Account>,
  now: number,
): MealDraft | Refusal {
  if (diner instanceof Refusal) return diner;
  const account = accounts.get(diner.studentId);
  if (account?.schoolId !== actor.schoolId) return new Refusal('not_found');
  if (account.status === 'archived') return new Refusal('student_archived');
  const today = localDateAt(now, account.timezone);
  const daysLate = localDate ? daysBetween(localDate, today) : 0;
  if (daysLate < 0 || daysLate > LATE_MEAL_DAYS)
    return new Refusal('late_meal_date', undefined, 'localDate');
  return {
    id,
    account,
    type: 'meal',
    method: 'balance',
    amount: -(diner.mealPrice ?? account.mealPrice),
    actorId: actor.userId,
    mealDate: localDate ?? today,
  };
}

const dayOf = (draft: MealDraft): MealDay => ({
  studentId: draft.account.id,
  mealDate: draft.mealDate,
});

/** Refuses second meals and meals without the money, counting those earlier in the list. */
async function refusalsAmong(
  tx: Services,
  drafts: MealDraft[],
): Promise<Map<string, Refusal>> {
  const refusals = new Map<string, Refusal>();
  const nameOf = (day: MealDay): string => day.studentId + day.mealDate;
  // Most students have no entry yet on the day, and so no meal to look for.
  const doubtful = drafts.filter(
    ({ account, mealDate }) =>
      localDateAt(account.lastPostedAt, account.timezone) >= mealDate,
  );
  const meals =
    doubtful.length > 0 ? await selectMealsOn(tx.db, doubtful.map(dayOf)) : [];
  const servedAt = new Map(meals.map(meal => [nameOf(meal), meal.listedAt]));
  const left = new Map<Account, number>();
  for (const draft of drafts) {
    const { id, account, amount } = draft;
    const earlier = servedAt.get(nameOf(dayOf(draft)));
    const balance = (left.get(account) ?? account.balance) + amount;
    if (earlier) refusals.set(id, alreadyServed(earlier, account.timezone));
    else if (balance < 0) refusals.set(id, new Refusal('insufficient_funds'));
    else {
      servedAt.set(nameOf(dayOf(draft)), tx.clock.now());
      left.set(account, balance);
    }
  }
  return refusals;
}

async function serveMeals(
  tx: Services,
  orders: MealOrder[],
): Promise<(Transaction | Refusal)[]> {
  const claims = await claimKeys(
    tx,
    orders.map(order => order.requestKey),
  );
  // A refusal here counts only for a new order: a retry succeeds though its code has expired.
  const diners = await identify(tx, orders);
  const accounts = await lockAccounts(
    tx,
    diners.flatMap(diner => (diner instanceof Refusal ? [] : diner.studentId)),
  );
  const fresh = orders.flatMap((order, index) => {
    const claim = present(claims[index]);
    if (claim instanceof Refusal || !claim.isFirst) return [];
    const id = claim.resultId;
    return {
      id,
      order,
      draft: draftMeal(
        order,
        present(diners[index]),
        id,
        accounts,
        tx.clock.now(),
      ),
    };
  });
  const drafts = fresh.flatMap(({ draft }) =>
    draft instanceof Refusal ? [] : draft,
  );
  const refusals = await refusalsAmong(tx, drafts);
  for (const { id, draft } of fresh)
    if (draft instanceof Refusal) refusals.set(id, draft);

  const rows = await post(
    tx,
    drafts.filter(draft => !refusals.has(draft.id)),
  );
  await releaseKeys(
    tx,
    fresh
      .filter(({ id }) => refusals.has(id))
      .map(each => each.order.requestKey.key),
  );

  return Promise.all(
    orders.map(async ({ actor }, index) => {
      const claim = present(claims[index]);
      if (claim instanceof Refusal) return claim;
      const row = rows.find(each => each.id === claim.resultId);
      if (row)
        return viewEntry(actor, present(accounts.get(row.studentId)), row);
      return (
        refusals.get(claim.resultId) ?? viewEntryById(tx, actor, claim.resultId)
      );
    }),
  );
}

/** Orders that arrive together share one transaction, and each gets its own answer. */
export function mealServer(
  services: Services,
): (order: MealOrder) => Promise<Transaction> {
  return coalesce(
    (orders: MealOrder[]) => transact(services, tx => serveMeals(tx, orders)),
    LINGER_MS,
  );
}
