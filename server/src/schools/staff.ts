import type { StaffMember } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { schoolOf } from '../access/reach';
import { disableUser } from '../accounts/sessions';
import { transact } from '../db/transact';
import { found, Refusal } from '../platform/errors';
import type { Services } from '../services';

export async function listStaff(
  { db, clock }: Services,
  schoolId: string,
): Promise<StaffMember[]> {
  const members = await db
    .selectFrom('users')
    .select(['id', 'name', 'email', 'isAdmin', 'disabledAt'])
    .where('schoolId', '=', schoolId)
    .where('role', '=', 'staff')
    .where('deletionRequestedAt', 'is', null)
    .orderBy('email')
    .execute();
  const invited = await db
    .selectFrom('emailLinks')
    .select(['email', 'isAdmin'])
    .where('schoolId', '=', schoolId)
    .where('studentId', 'is', null)
    .where('expiresAt', '>', clock.now())
    .orderBy('email')
    .execute();
  return [
    ...members.map(({ disabledAt, isAdmin, ...member }): StaffMember => ({
      ...member,
      isAdmin: isAdmin === 1,
      status: disabledAt === null ? 'active' : 'disabled',
    })),
    ...invited.map(({ email, isAdmin }): StaffMember => ({
      id: null,
      name: null,
      email,
      isAdmin: isAdmin === 1,
      status: 'invited',
    })),
  ];
}

export function setStaffDisabled(
  services: Services,
  admin: Actor,
  id: string,
  disabled: boolean,
): Promise<void> {
  if (id === admin.userId) throw new Refusal('cannot_disable_self');
  return transact(services, async tx => {
    found(
      await tx.db
        .updateTable('users')
        .set({ disabledAt: null })
        .where('id', '=', id)
        .where('schoolId', '=', schoolOf(admin))
        .where('role', '=', 'staff')
        .where('deletionRequestedAt', 'is', null)
        .returning('id')
        .executeTakeFirst(),
    );
    if (disabled) await disableUser(tx, id);
  });
}
