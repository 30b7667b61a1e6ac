import type { RequestKey } from '../access/endpoint';
import { precompiled } from '../db/precompiled';
import type { Tables } from '../db/schema';
import { transact } from '../db/transact';
import { present, Refusal } from '../platform/errors';
import { newId } from '../platform/random';
import type { Services } from '../services';

export interface Claim {
  /** The id of what the request creates, or created the first time. */
  resultId: string;
  isFirst: boolean;
}

const insertKeys = precompiled((db, rows: Tables['idempotencyKeys'][]) =>
  db
    .insertInto('idempotencyKeys')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('resultId'),
);

/** A twin request in another transaction waits here until that one ends. */
export async function claimKeys(
  { db }: Services,
  requests: RequestKey[],
): Promise<(Claim | Refusal)[]> {
  const rows = requests.map(request => ({ ...request, resultId: newId() }));
  const inserted = new Set(
    (await insertKeys(db, rows)).map(row => row.resultId),
  );
  const repeatedKeys = rows
    .filter(row => !inserted.has(row.resultId))
    .map(row => row.key);
  const earlier =
    repeatedKeys.length === 0
      ? []
      : await db
          .selectFrom('idempotencyKeys')
          .selectAll()
          .where('key', 'in', repeatedKeys)
          .execute();
  return rows.map(({ key, requestHash, resultId }) => {
    if (inserted.has(resultId)) return { resultId, isFirst: true };
    const first = present(earlier.find(row => row.key === key));
    return first.requestHash === requestHash
      ? { resultId: first.resultId, isFirst: false }
      : new Refusal('idempotency_key_reused');
  });
}

/** Frees the keys of requests that were refused while others commit. */
export async function releaseKeys(
  { db }: Services,
  keys: string[],
): Promise<void> {
  if (keys.length > 0)
    await db.deleteFrom('idempotencyKeys').where('key', 'in', keys).execute();
}

/**
 * Runs `create` in a transaction unless this request has already succeeded, in
 * which case `recall` finds what it made. Both are given that thing's id.
 */
export function once<T>(
  services: Services,
  requestKey: RequestKey,
  create: (tx: Services, id: string) => Promise<T>,
  recall: (tx: Services, id: string) => Promise<T>,
): Promise<T> {
  return transact(services, async tx => {
    const claim = present((await claimKeys(tx, [requestKey]))[0]);
    if (claim instanceof Refusal) throw claim;
    return (claim.isFirst ? create : recall)(tx, claim.resultId);
  });
}
