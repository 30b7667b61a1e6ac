import { MINUTE_MS } from '@cafeteria/contract';
import { count } from '../access/limits';
import { nextTryAt } from '../db/dueWork';
import { precompiled, precompiledWrite } from '../db/precompiled';
import type { TopupRow, WebhookRow } from '../db/schema';
import { transact } from '../db/transact';
import { lockAccounts } from '../ledger/accounts';
import { restateUnposted } from '../ledger/post';
import { present } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import type { Services } from '../services';
import { closeIssue, issueOf, raiseIssue } from './issues';
import { receiptMessage } from './messages';
import { postForPayer } from './postForPayer';
import {
  ProviderUnclear,
  type PaymentProvider,
  type PaymentState,
} from './provider/provider';
import { providerOf } from './provider/schoolProvider';
import { loadTopup, shareFacts, sharesOf } from './records';
import { applyReturns } from './returns';
import { isPaidInFull, standingOf, type Standing } from './standing';

const TRIES = 4;
/** A webhook this late is worth an admin's time. */
const WEBHOOK_PATIENCE_MS = 2 * MINUTE_MS;
const WEBHOOK_RETRY_MINIMUM_MS = 5000;

type Change = Standing &
  Pick<TopupRow, 'id' | 'version' | 'declines'> & { paymentUrl?: string };

const updateIfUnchanged = precompiled(
  (db, { id, version, ...change }: Change) =>
    db
      .updateTable('topups')
      .set(eb => ({ ...change, version: eb('version', '+', 1) }))
      .where('id', '=', id)
      .where('version', '=', version)
      .returning('id'),
);

const rescheduleWebhook = precompiledWrite(
  (db, { id, dueAt }: Pick<WebhookRow, 'id' | 'dueAt'>) =>
    db.updateTable('webhooks').set({ dueAt }).where('id', '=', id),
);

const nextTryOf = (webhook: WebhookRow, now: number): number =>
  nextTryAt(now, webhook.receivedAt, WEBHOOK_RETRY_MINIMUM_MS);

async function credit(tx: Services, topup: TopupRow): Promise<void> {
  const shares = await sharesOf(tx, topup);
  const accounts = await lockAccounts(
    tx,
    shares.map(share => share.studentId),
  );
  const drafts = shares.map(({ id, studentId, amount }) => ({
    ...shareFacts(topup),
    id,
    amount,
    account: present(accounts.get(studentId)),
  }));
  await postForPayer(tx, topup, drafts, receiptMessage);
}

async function keepAdminInformed(
  tx: Services,
  topup: TopupRow,
  { status, detail }: Standing,
  state?: PaymentState,
): Promise<void> {
  const unconfirmed = issueOf(topup, 'paid_unconfirmed');
  const mismatch = issueOf(topup, 'mismatch');
  if (detail !== topup.detail) {
    if (topup.detail === 'paid_unconfirmed') await closeIssue(tx, unconfirmed);
    if (topup.detail === 'being_checked') await closeIssue(tx, mismatch);
  }
  const paidForMs = tx.clock.now() - (state?.changedAt ?? topup.createdAt);
  if (detail === 'paid_unconfirmed' && paidForMs >= WEBHOOK_PATIENCE_MS)
    await raiseIssue(tx, unconfirmed);
  const hasDrifted =
    status === 'succeeded' &&
    state &&
    state.stage !== 'voided' &&
    !isPaidInFull(topup, state);
  if (detail === 'being_checked' || hasDrifted)
    await raiseIssue(tx, {
      ...mismatch,
      amount: state?.amountReceived || topup.amount,
    });
}

/** False if another process applied a state first; ours may then be the older one. */
async function apply(
  tx: Services,
  topup: TopupRow,
  state?: PaymentState,
  webhook?: WebhookRow,
): Promise<boolean> {
  const now = tx.clock.now();
  const standing = standingOf(topup, state, webhook !== undefined, now);
  const { status } = standing;
  const declines = Math.max(topup.declines, state?.declines ?? 0);
  const { id, version } = topup;
  const updated = await updateIfUnchanged(tx.db, {
    id,
    version,
    declines,
    paymentUrl: state?.url,
    ...standing,
  });
  if (updated.length === 0) return false;

  if (status !== topup.status)
    await (status === 'succeeded'
      ? credit(tx, topup)
      : restateUnposted(tx, await sharesOf(tx, topup), status));
  if (status === 'succeeded' && state) await applyReturns(tx, topup, state);
  if (declines > topup.declines)
    await count(tx, 'declinedCards', topup.payerId, declines - topup.declines);
  await keepAdminInformed(tx, topup, standing, state);
  if (webhook) {
    // A success is announced once, so it is kept until the provider's state agrees or is final.
    const isNeeded =
      status === 'pending' ||
      (webhook.announcesSuccess === 1 && standing.dueAt !== null);
    await rescheduleWebhook(tx.db, {
      id: webhook.id,
      dueAt: isNeeded ? nextTryOf(webhook, now) : null,
    });
  }
  return true;
}

async function presentState(
  provider: PaymentProvider,
  topup: TopupRow,
  now: number,
): Promise<PaymentState | undefined> {
  const state = await provider.getPayment(topup.paymentId);
  if (state?.stage !== 'awaiting' || now < topup.expiresAt) return state;
  await provider.cancelPayment(topup.paymentId);
  return provider.getPayment(topup.paymentId);
}

/**
 * Reads a payment's present state from the provider and brings our books in
 * line. Only a stored webhook lets it credit. Whatever it cannot finish stays
 * due, for the sweep.
 */
export async function reconcile(
  services: Services,
  known: TopupRow,
  {
    webhook,
    provider: given,
  }: { webhook?: WebhookRow; provider?: PaymentProvider } = {},
): Promise<void> {
  const { db, clock, log } = services;
  const provider =
    given ?? providerOf(services, await loadSchool(services, known.schoolId));
  try {
    for (let tries = 0; tries < TRIES; tries += 1) {
      const topup = tries === 0 ? known : await loadTopup(services, known.id);
      const state = await presentState(provider, topup, clock.now());
      if (await transact(services, tx => apply(tx, topup, state, webhook)))
        return;
    }
  } catch (err) {
    if (!(err instanceof ProviderUnclear)) throw err;
    log.warn({ err, topupId: known.id }, 'payment state unknown');
  }
  if (webhook)
    await rescheduleWebhook(db, {
      id: webhook.id,
      dueAt: nextTryOf(webhook, clock.now()),
    });
}
