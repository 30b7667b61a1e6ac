import { forEachDueBatch } from '../db/dueWork';
import type { Services } from '../services';
import { reconcile } from './reconcile';
import { loadTopup } from './records';
import { submitRefund } from './refunds';

/** Finishes whatever a crash, an outage or a lost webhook left undone. */
export async function sweepPayments(
  services: Services,
  signal?: AbortSignal,
): Promise<void> {
  const each =
    <Row extends { id: string }>(work: (row: Row) => Promise<void>) =>
    (rows: Row[]): Promise<unknown> =>
      Promise.all(
        rows.map(row =>
          work(row).catch((err: unknown) =>
            services.log.error({ err, id: row.id }, 'payment sweep failed'),
          ),
        ),
      );

  await forEachDueBatch(
    services,
    'webhooks',
    each(async webhook =>
      reconcile(services, await loadTopup(services, webhook.topupId), {
        webhook,
      }),
    ),
    signal,
  );
  await forEachDueBatch(
    services,
    'topups',
    each(topup => reconcile(services, topup)),
    signal,
  );
  await forEachDueBatch(
    services,
    'paymentReturns',
    each(refund => submitRefund(services, refund)),
    signal,
  );
}
