import type { IncomingHttpHeaders } from 'node:http';
import { precompiled, precompiledWrite } from '../db/precompiled';
import { toBit, type WebhookRow } from '../db/schema';
import { transact } from '../db/transact';
import { Refusal } from '../platform/errors';
import { loadSchool } from '../schools/schools';
import type { Services } from '../services';
import { raiseIssue } from './issues';
import { providerOf } from './provider/schoolProvider';
import { reconcile } from './reconcile';

/** If this process dies while settling, the sweep takes over after this long. */
const TAKE_OVER_MS = 15_000;

const selectByPayment = precompiled(
  (db, key: { schoolId: string; paymentId: string }) =>
    db
      .selectFrom('topups')
      .selectAll()
      .where('paymentId', '=', key.paymentId)
      .where('schoolId', '=', key.schoolId),
);

// A repeat is settled again: that is harmless, and it is how an admin's resend works.
const storeWebhook = precompiledWrite((db, webhook: WebhookRow) =>
  db
    .insertInto('webhooks')
    .values(webhook)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet({ dueAt: webhook.dueAt }),
    ),
);

export async function receiveWebhook(
  services: Services,
  schoolId: string,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const { db, clock, log } = services;
  const school = await loadSchool(services, schoolId);
  const provider = school.sealedProvider
    ? providerOf(services, school)
    : undefined;
  if (!provider?.isAuthentic(body, headers)) throw new Refusal('bad_signature');
  const event = provider.readEvent(body);
  if (!event) return;

  const { paymentId, amount, currency } = event;
  const [topup] = await selectByPayment(db, { schoolId, paymentId });
  if (!topup) {
    if (event.announcesSuccess)
      await transact(services, tx =>
        raiseIssue(tx, {
          kind: 'unknown_payment',
          schoolId,
          reference: paymentId,
          topupId: null,
          amount,
          currency,
        }),
      );
    return;
  }
  const webhook: WebhookRow = {
    id: `${topup.id} ${event.id}`,
    topupId: topup.id,
    type: event.type,
    announcesSuccess: toBit(event.announcesSuccess),
    receivedAt: clock.now(),
    dueAt: clock.now() + TAKE_OVER_MS,
  };
  await storeWebhook(db, webhook);
  // It is stored, so the provider gets its 2xx whatever happens next.
  await reconcile(services, topup, { webhook, provider }).catch(
    (err: unknown) =>
      log.error({ err, topupId: topup.id }, 'webhook left to the sweep'),
  );
}
