import { DAY_MS } from '@cafeteria/contract';
import { withdrawInvitations } from '../accounts/invitations';
import { disableUser } from '../accounts/sessions';
import { transact } from '../db/transact';
import { discardMailAbout } from '../notifications/outbox';
import { Refusal } from '../platform/errors';
import { randomToken } from '../platform/random';
import { describedAs, lockStudent } from '../schools/students';
import type { Services } from '../services';

/** Early, so that most of the promised 30 days is left for backups to age out. */
const ERASE_AFTER_MS = DAY_MS;

export async function requestDeletion(
  tx: Services,
  userId: string,
): Promise<void> {
  await disableUser(tx, userId);
  await tx.db
    .updateTable('users')
    .set({ deletionRequestedAt: tx.clock.now() })
    .where('id', '=', userId)
    .execute();
}

/** The row stays under its id, so the ledger still adds up and names nobody. */
async function eraseUser(tx: Services, id: string): Promise<void> {
  const { db } = tx;
  await disableUser(tx, id);
  await db
    .updateTable('users')
    .set({
      email: `erased-${id}`,
      name: '',
      passwordHash: '',
      studentId: null,
      erasedAt: tx.clock.now(),
    })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('guardianLinks').where('parentId', '=', id).execute();
  await db.deleteFrom('notifications').where('userId', '=', id).execute();
  await db.deleteFrom('supportMessages').where('userId', '=', id).execute();
  await discardMailAbout(tx, id);
}

export async function eraseDueUsers(services: Services): Promise<void> {
  const eraseOne = async (tx: Services): Promise<boolean> => {
    const user = await tx.db
      .selectFrom('users')
      .select('id')
      .where('deletionRequestedAt', '<=', tx.clock.now() - ERASE_AFTER_MS)
      .where('erasedAt', 'is', null)
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (user) await eraseUser(tx, user.id);
    return user !== undefined;
  };
  while (await transact(services, eraseOne));
}

export function eraseStudent(
  services: Services,
  schoolId: string,
  id: string,
): Promise<void> {
  return transact(services, async tx => {
    const { db } = tx;
    const student = await lockStudent(tx, schoolId, id);
    if (student.status !== 'archived') throw new Refusal('student_active');
    // Once the name is gone, nobody could tell whose money it was.
    if (student.balance > 0) throw new Refusal('student_has_balance');
    await db
      .updateTable('students')
      .set({
        ...describedAs({ firstName: '—', lastName: '', className: '' }),
        sealedQrSecret: tx.vault.seal(randomToken()),
        erasedAt: tx.clock.now(),
      })
      .where('id', '=', id)
      .execute();
    for (const table of [
      'guardianLinks',
      'linkCodes',
      'notifications',
    ] as const)
      await db.deleteFrom(table).where('studentId', '=', id).execute();
    // Staff type these freely, so they may name the child.
    await db
      .updateTable('transactions')
      .set({ reason: null })
      .where('studentId', '=', id)
      .where('reason', 'is not', null)
      .execute();
    await withdrawInvitations(tx, schoolId, { studentId: id });
    await discardMailAbout(tx, id);
    if (student.userId) {
      await requestDeletion(tx, student.userId);
      await eraseUser(tx, student.userId);
    }
  });
}
