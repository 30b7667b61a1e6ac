import {
  CARD_REFUND_MIN,
  DAY_MS,
  type Refund,
  type RouteRequest,
  type routes,
} from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import type { RequestKey } from '../access/endpoint';
import { schoolOf } from '../access/reach';
import { LEASE_MS, nextTryAt } from '../db/dueWork';
import type { PaymentReturnRow } from '../db/schema';
import { transact } from '../db/transact';
import { lockAccount } from '../ledger/accounts';
import { viewEntryById } from '../ledger/entries';
import { once } from '../ledger/idempotency';
import { post } from '../ledger/post';
import { found, present, Refusal } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import type { Services } from '../services';
import { issueOf, raiseIssue, refuseIfDisputed } from './issues';
import { ProviderUnclear } from './provider/provider';
import { providerOf } from './provider/schoolProvider';
import { loadTopup, lockTopup, shareFacts, sharesOf } from './records';
import { applyRefund, returnsOf, unreturned } from './returns';

/** A refund still pending after this long is listed for the admin. */
const PATIENCE_MS = 3 * DAY_MS;

type Request = RouteRequest<typeof routes.refundTopup> & {
  actor: Actor;
  requestKey: RequestKey;
};

function loadRefund({ db }: Services, id: string): Promise<PaymentReturnRow> {
  return db
    .selectFrom('paymentReturns')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

async function debitRefund(
  tx: Services,
  id: string,
  { actor, params, body }: Request,
): Promise<PaymentReturnRow> {
  const { studentId, amount } = body;
  const topup = await lockTopup(tx, params.id);
  const account = await lockAccount(tx, schoolOf(actor), studentId);
  const share = found(
    (await sharesOf(tx, topup)).find(each => each.studentId === studentId),
  );
  await refuseIfDisputed(tx, account);
  if (
    topup.status !== 'succeeded' ||
    amount > unreturned(share, await returnsOf(tx, topup))
  )
    throw new Refusal('refund_too_large', undefined, 'amount');
  if (amount < CARD_REFUND_MIN)
    throw new Refusal('refund_too_small', undefined, 'amount');
  const [debit] = await post(tx, [
    {
      ...shareFacts(topup),
      account,
      type: 'refund',
      actorId: actor.userId,
      amount: -amount,
      corrects: { original: share, inFull: false, shortfall: 0 },
    },
  ]);
  const now = tx.clock.now();
  return tx.db
    .insertInto('paymentReturns')
    .values({
      id,
      topupId: topup.id,
      studentId,
      providerId: providerOf(tx, await loadSchool(tx, topup.schoolId)).newId(
        'refund',
      ),
      amount,
      status: 'pending',
      transactionId: present(debit).id,
      createdAt: now,
      dueAt: now + LEASE_MS,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Sends a debited refund to the provider. Without a clear answer it stays pending, and due. */
export async function submitRefund(
  services: Services,
  refund: PaymentReturnRow,
): Promise<void> {
  const { paymentId, schoolId } = await loadTopup(services, refund.topupId);
  const { providerId: id, amount, createdAt } = refund;
  const status = await providerOf(
    services,
    await loadSchool(services, schoolId),
  )
    .refund({ paymentId, refundId: id, amount })
    .catch((err: unknown) => {
      if (!(err instanceof ProviderUnclear)) throw err;
      services.log.warn({ err, refundId: refund.id }, 'refund state unknown');
      return 'pending' as const;
    });
  await transact(services, async tx => {
    const now = tx.clock.now();
    const topup = await lockTopup(tx, refund.topupId);
    await applyRefund(tx, topup, { id, amount, status });
    const stillPending = await tx.db
      .updateTable('paymentReturns')
      .set({ dueAt: nextTryAt(now, createdAt) })
      .where('id', '=', refund.id)
      .where('status', '=', 'pending')
      .returning('id')
      .executeTakeFirst();
    if (stillPending && now - createdAt > PATIENCE_MS)
      await raiseIssue(
        tx,
        issueOf(topup, 'refund_unconfirmed', { id, amount }),
      );
  });
}

/** The debit commits before the provider is called, so the money cannot be spent twice. */
export async function refundTopup(
  services: Services,
  request: Request,
): Promise<Refund> {
  const debited = await once(
    services,
    request.requestKey,
    (tx, id) => debitRefund(tx, id, request),
    loadRefund,
  );
  if (debited.status === 'pending') await submitRefund(services, debited);
  const { id, topupId, studentId, amount, status, transactionId } =
    await loadRefund(services, debited.id);
  const transaction = await viewEntryById(
    services,
    request.actor,
    transactionId,
  );
  return { id, topupId, studentId, amount, status, transaction };
}
