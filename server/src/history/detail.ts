import type { TransactionDetail } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { studentInReach } from '../access/reach';
import { loadUser } from '../accounts/users';
import { loadEntry, seesInFull, viewEntry } from '../ledger/entries';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';

export async function detailOf(
  services: Services,
  viewer: Actor,
  id: string,
): Promise<TransactionDetail> {
  const entry = await loadEntry(services, id);
  const student = await studentInReach(services.db, viewer, entry.studentId);
  const inFull = seesInFull(viewer, entry);
  if (!inFull && entry.seq === null) throw new Refusal('not_found');
  const payer =
    inFull && entry.payerId
      ? await loadUser(services, entry.payerId)
      : undefined;
  return {
    transaction: viewEntry(viewer, student, entry),
    schoolName: student.schoolName,
    className: student.className,
    paidBy: payer?.erasedAt === null ? payer.name : null,
  };
}
