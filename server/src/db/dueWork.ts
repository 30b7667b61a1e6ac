import { HOUR_MS, MINUTE_MS } from '@cafeteria/contract';
import type { Services } from '../services';
import type { Tables } from './schema';

type Queue = 'outbox' | 'webhooks' | 'topups' | 'paymentReturns';

/** How long a claimed row is left alone: longer than any one try can take. */
export const LEASE_MS = 2 * MINUTE_MS;
const CLAIM_MAX = 20;

/** The older a matter, the less often it is tried again. */
export function nextTryAt(
  now: number,
  since: number,
  minimumMs = MINUTE_MS,
): number {
  const wait = Math.min(Math.max((now - since) / 4, minimumMs), 6 * HOUR_MS);
  return now + Math.round(wait);
}

/**
 * Hands every due row of a table to `work`, in small batches. Claiming a row
 * postpones it, so no other process takes it, and a crash only delays it.
 */
export async function forEachDueBatch<Table extends Queue>(
  { db, clock }: Services,
  table: Table,
  work: (rows: Tables[Table][]) => Promise<unknown>,
  signal?: AbortSignal,
): Promise<void> {
  const queue: Queue = table;
  const startedAt = clock.now();
  while (!signal?.aborted) {
    const due = db
      .selectFrom(queue)
      .select('id')
      .where('dueAt', '<=', startedAt)
      .orderBy('dueAt')
      .limit(CLAIM_MAX)
      .forNoKeyUpdate()
      .skipLocked();
    const rows = await db
      .with(
        cte => cte('due').materialized(),
        () => due,
      )
      .updateTable(queue)
      .set({ dueAt: clock.now() + LEASE_MS })
      .where('id', 'in', eb => eb.selectFrom('due').select('id'))
      .returningAll()
      .execute();
    if (rows.length > 0) await work(rows);
    if (rows.length < CLAIM_MAX) return;
  }
}
