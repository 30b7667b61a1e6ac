import type { Transaction } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import type { RequestKey } from '../access/endpoint';
import { present } from '../platform/errors';
import type { Services } from '../services';
import { viewEntry, viewEntryById } from './entries';
import { once } from './idempotency';
import { post, type Draft } from './post';

/** Answers a request that posts one entry, however often it is sent. */
export async function postOnce(
  services: Services,
  { actor, requestKey }: { actor: Actor; requestKey: RequestKey },
  decide: (tx: Services) => Promise<Draft>,
): Promise<{ transaction: Transaction }> {
  const transaction = await once(
    services,
    requestKey,
    async (tx, id) => {
      const draft = { ...(await decide(tx)), id, actorId: actor.userId };
      const [row] = await post(tx, [draft]);
      return viewEntry(actor, draft.account, present(row));
    },
    (tx, id) => viewEntryById(tx, actor, id),
  );
  return { transaction };
}
