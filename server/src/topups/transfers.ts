import type { RouteRequest, routes, Transaction } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import type { RequestKey } from '../access/endpoint';
import { studentsInReach } from '../access/reach';
import { lockAccounts } from '../ledger/accounts';
import { loadEntry, viewEntries } from '../ledger/entries';
import { once } from '../ledger/idempotency';
import { post } from '../ledger/post';
import type { TransactionRow } from '../db/schema';
import { present, Refusal } from '../platform/errors';
import { guardiansOf } from '../schools/guardians';
import { refuseIfArchived } from '../schools/students';
import type { Services } from '../services';
import { refuseIfDisputed } from './issues';

type Request = RouteRequest<typeof routes.transfer> & {
  actor: Actor;
  requestKey: RequestKey;
};

const incomingId = (outgoingId: string): string => `${outgoingId}-in`;

async function guardianList(tx: Services, studentId: string): Promise<string> {
  return (await guardiansOf(tx, studentId))
    .map(guardian => guardian.id)
    .sort()
    .join();
}

async function postTransfer(
  tx: Services,
  id: string,
  { actor, body }: Request,
): Promise<TransactionRow[]> {
  const ids = [body.fromStudentId, body.toStudentId];
  if ((await studentsInReach(tx.db, actor, ids)).length < ids.length)
    throw new Refusal('not_found');
  const accounts = await lockAccounts(tx, ids);
  const from = present(accounts.get(body.fromStudentId));
  const to = present(accounts.get(body.toStudentId));
  if (from.schoolId !== to.schoolId) throw new Refusal('different_schools');
  refuseIfArchived(to);
  // Otherwise a parent could move another guardian's money out of that guardian's sight.
  if (
    !actor.isAdmin &&
    (await guardianList(tx, from.id)) !== (await guardianList(tx, to.id))
  )
    throw new Refusal('transfer_needs_admin');
  await refuseIfDisputed(tx, from);
  const shared = {
    type: 'transfer',
    method: 'balance',
    actorId: actor.userId,
  } as const;
  return post(tx, [
    { ...shared, id, account: from, amount: -body.amount },
    { ...shared, id: incomingId(id), account: to, amount: body.amount },
  ]);
}

export async function transfer(
  services: Services,
  request: Request,
): Promise<Transaction[]> {
  const entries = await once(
    services,
    request.requestKey,
    (tx, id) => postTransfer(tx, id, request),
    async (tx, id) => [
      await loadEntry(tx, id),
      await loadEntry(tx, incomingId(id)),
    ],
  );
  return viewEntries(services, request.actor, entries);
}
