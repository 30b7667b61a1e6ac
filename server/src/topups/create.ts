import {
  MINUTE_MS,
  sumOf,
  type RouteRequest,
  type routes,
  type Topup,
  type Transaction,
} from '@cafeteria/contract';
import { sql } from 'kysely';
import type { Actor } from '../access/actor';
import type { RequestKey } from '../access/endpoint';
import { isUsedUp } from '../access/limits';
import { inReach, studentLabelColumns } from '../access/reach';
import { precompiled } from '../db/precompiled';
import type { TopupRow } from '../db/schema';
import { viewEntries, viewEntry } from '../ledger/entries';
import { once } from '../ledger/idempotency';
import { unpostedRow, writeEntries } from '../ledger/post';
import { found, present, Refusal } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import { refuseIfArchived } from '../schools/students';
import type { Services } from '../services';
import { ProviderUnclear, type PaymentProvider } from './provider/provider';
import { providerOf } from './provider/schoolProvider';
import {
  loadTopup,
  shareFacts,
  sharesOf,
  topupWith,
  viewTopup,
} from './records';

const PAYMENT_LIFE_MS = 15 * MINUTE_MS;
const FIRST_CHECK_MS = 2 * MINUTE_MS;
const OPEN_PAYMENTS_MAX = 10;

type Request = RouteRequest<typeof routes.createTopup> & {
  actor: Actor;
  requestKey: RequestKey;
};

interface Started {
  topup: TopupRow;
  shares: Transaction[];
  provider: PaymentProvider;
}

// Locking the payer makes the count of open payments below hold against parallel requests.
const selectChildren = precompiled(
  (db, { parentId, ids }: { parentId: string; ids: string[] }) =>
    db
      .selectFrom('students')
      .where(inReach({ parentId }))
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .innerJoin('users', join => join.on('users.id', '=', parentId))
      .select([...studentLabelColumns, 'students.status', 'sealedProvider'])
      .where('students.id', 'in', ids)
      .forNoKeyUpdate('users'),
);

const insertTopup = precompiled((db, topup: TopupRow) =>
  db
    .insertInto('topups')
    .values(topup)
    .returning(
      sql<number>`(select count(*) from topups others
        where others."payerId" = ${topup.payerId} and others.status = 'pending'
          and others.detail in ('starting', 'awaiting_payment')
          and others."expiresAt" > ${topup.createdAt} and others.id <> ${topup.id})`.as(
        'othersOpen',
      ),
    ),
);

const saveLink = precompiled(
  (db, link: { id: string; url: string; expiresAt: number }) =>
    db
      .updateTable('topups')
      .set({
        paymentUrl: link.url,
        expiresAt: link.expiresAt,
        detail: 'awaiting_payment',
      })
      .where('id', '=', link.id)
      .where('detail', '=', 'starting')
      .returningAll(),
);

async function recordTopup(
  tx: Services,
  id: string,
  { actor, body }: Request,
): Promise<Started> {
  const wanted = [body, ...body.siblings];
  const children = await selectChildren(tx.db, {
    parentId: actor.userId,
    ids: wanted.map(share => share.studentId),
  });
  const shares = wanted.map(({ studentId, amount }) => ({
    child: found(children.find(child => child.id === studentId)),
    amount,
  }));
  const first = present(children[0]);
  if (children.some(child => child.schoolId !== first.schoolId))
    throw new Refusal('different_schools');
  children.forEach(refuseIfArchived);
  const provider = providerOf(tx, first);
  if (await isUsedUp(tx, 'declinedCards', actor.userId))
    throw new Refusal('payments_paused');

  const now = tx.clock.now();
  const topup: TopupRow = {
    id,
    schoolId: first.schoolId,
    payerId: actor.userId,
    paymentId: provider.newId('payment'),
    amount: sumOf(shares),
    currency: first.currency,
    status: 'pending',
    detail: 'starting',
    paymentUrl: null,
    declines: 0,
    version: 0,
    createdAt: now,
    expiresAt: now + PAYMENT_LIFE_MS,
    dueAt: now + FIRST_CHECK_MS,
  };
  const [inserted] = await insertTopup(tx.db, topup);
  if (present(inserted).othersOpen >= OPEN_PAYMENTS_MAX)
    throw new Refusal('too_many_open_payments');
  const entries = shares.map(({ child, amount }) => ({
    child,
    row: unpostedRow(child, { ...shareFacts(topup), amount }, now),
  }));
  await writeEntries(
    tx.db,
    entries.map(entry => entry.row),
  );
  return {
    topup,
    provider,
    shares: entries.map(({ child, row }) => viewEntry(actor, child, row)),
  };
}

async function recallTopup(
  tx: Services,
  id: string,
  actor: Actor,
): Promise<Started> {
  const topup = await loadTopup(tx, id);
  return {
    topup,
    shares: await viewEntries(tx, actor, await sharesOf(tx, topup)),
    provider: providerOf(tx, await loadSchool(tx, topup.schoolId)),
  };
}

async function requestLink(
  services: Services,
  { topup, provider }: Started,
): Promise<string> {
  try {
    const { url } = await provider.createPayment({
      paymentId: topup.paymentId,
      amount: topup.amount,
      currency: topup.currency,
      returnUrl: `${services.site.publicUrl}/payment-return`,
      lifeMs: PAYMENT_LIFE_MS,
    });
    if (!url) throw new ProviderUnclear('The reply has no payment link');
    return url;
  } catch (err) {
    if (!(err instanceof ProviderUnclear)) throw err;
    // Unknown is not failed: the top-up stays, and a retry sends the same id.
    services.log.warn({ err, topupId: topup.id }, 'payment not started');
    throw new Refusal('provider_unavailable');
  }
}

/** Commits the top-up first and calls the provider second, so no payment exists that we lack. */
export async function createTopup(
  services: Services,
  request: Request,
): Promise<Topup> {
  const { db, clock } = services;
  const started = await once(
    services,
    request.requestKey,
    (tx, id) => recordTopup(tx, id, request),
    (tx, id) => recallTopup(tx, id, request.actor),
  );
  const { topup, shares } = started;
  if (topup.detail !== 'starting') return topupWith(topup, shares, clock.now());
  const url = await requestLink(services, started);
  const [linked] = await saveLink(db, {
    id: topup.id,
    url,
    expiresAt: clock.now() + PAYMENT_LIFE_MS,
  });
  // No row: a webhook or a twin request got there first, and what it wrote stands.
  return linked
    ? topupWith(linked, shares, clock.now())
    : viewTopup(services, request.actor, await loadTopup(services, topup.id));
}
