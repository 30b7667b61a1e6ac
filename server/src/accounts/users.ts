import { PRIVACY_NOTICE_VERSION, type User } from '@cafeteria/contract';
import { precompiled } from '../db/precompiled';
import type { UserRow } from '../db/schema';
import { toInstant } from '../platform/clock';
import { present, Refusal } from '../platform/errors';
import { newId } from '../platform/random';
import type { Services } from '../services';

export type NewUser = Pick<
  UserRow,
  'email' | 'name' | 'passwordHash' | 'role' | 'language'
> &
  Partial<Pick<UserRow, 'isAdmin' | 'schoolId' | 'studentId'>>;

export async function createUser(
  { db, clock }: Services,
  user: NewUser,
): Promise<UserRow> {
  const created = await db
    .insertInto('users')
    .values({
      id: newId(),
      isAdmin: 0,
      notificationsEnabled: 1,
      consentVersion: PRIVACY_NOTICE_VERSION,
      consentAt: clock.now(),
      createdAt: clock.now(),
      ...user,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!created) throw new Refusal('email_taken');
  return created;
}

export function userWithEmail(
  { db }: Services,
  email: string,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
}

const selectUser = precompiled((db, id: string) =>
  db.selectFrom('users').selectAll().where('id', '=', id),
);

export async function loadUser({ db }: Services, id: string): Promise<UserRow> {
  return present((await selectUser(db, id))[0]);
}

export function viewUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    name: user.name,
    role: user.role,
    isAdmin: user.isAdmin === 1,
    schoolId: user.schoolId,
    studentId: user.studentId,
    language: user.language,
    notificationsEnabled: user.notificationsEnabled === 1,
    createdAt: toInstant(user.createdAt),
    deletionRequestedAt:
      user.deletionRequestedAt === null
        ? null
        : toInstant(user.deletionRequestedAt),
  };
}
