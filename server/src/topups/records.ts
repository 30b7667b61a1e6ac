import type { Topup, Transaction } from '@cafeteria/contract';
import { sql } from 'kysely';
import type { Actor } from '../access/actor';
import { precompiled } from '../db/precompiled';
import type { TopupRow, TransactionRow } from '../db/schema';
import { viewEntries } from '../ledger/entries';
import type { EntryFacts } from '../ledger/post';
import { toInstant } from '../platform/clock';
import { found, present } from '../platform/errors';
import type { Services } from '../services';

const selectTopup = precompiled(
  (db, { id, locked }: { id: string; locked: boolean }) =>
    db
      .selectFrom('topups')
      .selectAll()
      .where('id', '=', id)
      .$if(locked, query => query.forNoKeyUpdate()),
);

export async function loadTopup(
  { db }: Services,
  id: string,
): Promise<TopupRow> {
  return found((await selectTopup(db, { id, locked: false }))[0]);
}

/** Take it before any account's lock, as everything here does. */
export async function lockTopup(
  { db }: Services,
  id: string,
): Promise<TopupRow> {
  return found((await selectTopup(db, { id, locked: true }))[0]);
}

export async function topupInReach(
  services: Services,
  actor: Actor,
  id: string,
): Promise<TopupRow> {
  const topup = await loadTopup(services, id);
  const isInReach =
    topup.payerId === actor.userId || topup.schoolId === actor.schoolId;
  return found(isInReach ? topup : undefined);
}

/** In a literal, so that both planners match the index `one_credit_a_topup`. */
export const isShare = sql<boolean>`transactions.type = 'topup_online'`;

const selectShares = precompiled((db, topupId: string) =>
  db
    .selectFrom('transactions')
    .selectAll()
    .where('topupId', '=', topupId)
    .where(isShare)
    .orderBy('id'),
);

/** Each child's entry, in the order that the payer gave. */
export function sharesOf(
  { db }: Services,
  topup: TopupRow,
): Promise<TransactionRow[]> {
  return selectShares(db, topup.id);
}

export function topupWith(
  topup: TopupRow,
  shares: Transaction[],
  now: number,
): Topup {
  return {
    id: topup.id,
    status: topup.status,
    detail: topup.detail,
    amount: topup.amount,
    currency: topup.currency,
    paymentUrl: topup.paymentUrl,
    payable:
      topup.paymentUrl !== null &&
      now < topup.expiresAt &&
      (topup.detail === 'awaiting_payment' || topup.detail === 'declined'),
    reference: topup.paymentId,
    createdAt: toInstant(topup.createdAt),
    transactions: shares.map(share => ({ ...share, detail: topup.detail })),
  };
}

export async function viewTopup(
  services: Services,
  viewer: Actor,
  topup: TopupRow,
): Promise<Topup> {
  const shares = await viewEntries(
    services,
    viewer,
    await sharesOf(services, topup),
  );
  // The credit may have landed between the two reads.
  const isStale =
    topup.status !== 'succeeded' && present(shares[0]).seq !== null;
  return topupWith(
    isStale ? await loadTopup(services, topup.id) : topup,
    shares,
    services.clock.now(),
  );
}

/** What marks an entry as part of this online payment. */
export function shareFacts(topup: TopupRow): Omit<EntryFacts, 'amount'> {
  return {
    type: 'topup_online',
    method: 'card_online',
    actorId: topup.payerId,
    payerId: topup.payerId,
    topupId: topup.id,
    pspReference: topup.paymentId,
  };
}
