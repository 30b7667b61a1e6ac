import { localDateAt } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { schoolOf } from '../access/reach';
import { lockAccount } from '../ledger/accounts';
import { loadEntry } from '../ledger/entries';
import { reversalOf, type Draft } from '../ledger/post';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';

export async function draftUndo(
  tx: Services,
  actor: Actor,
  id: string,
  reason: string,
): Promise<Draft> {
  const { studentId } = await loadEntry(tx, id);
  const account = await lockAccount(tx, schoolOf(actor), studentId);
  // Read again under the lock: another till may have just undone it.
  const original = await loadEntry(tx, id);
  if (original.type !== 'meal' && original.type !== 'topup_counter')
    throw new Refusal('not_undoable');
  if (original.status === 'reversed') throw new Refusal('already_undone');
  const today = localDateAt(tx.clock.now(), account.timezone);
  if (!actor.isAdmin && original.listedOn < today)
    throw new Refusal('undo_needs_admin');
  return { ...reversalOf(account, original), reason };
}
