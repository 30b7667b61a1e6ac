import { DAY_MS, MINUTE_MS, type Session } from '@cafeteria/contract';
import { signAccessToken } from '../access/actor';
import type { UserRow } from '../db/schema';
import { transact } from '../db/transact';
import { Refusal } from '../platform/errors';
import { newId, randomToken } from '../platform/random';
import type { Services } from '../services';
import { loadUser, viewUser } from './users';

export const SESSION_IDLE_MS = 60 * DAY_MS;
/** A client whose reply was lost may present the old token again this long. */
const LOST_REPLY_GRACE_MS = MINUTE_MS;

const hashOf = ({ vault }: Services, token: string): string =>
  vault.digest('refresh token', token);

async function issue(
  tx: Services,
  user: UserRow,
  sessionId: string,
  refreshToken: string,
): Promise<Session> {
  await tx.db
    .insertInto('refreshTokens')
    .values({ hash: hashOf(tx, refreshToken), sessionId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return {
    accessToken: signAccessToken(tx, sessionId),
    refreshToken,
    user: viewUser(user),
  };
}

export async function startSession(
  tx: Services,
  user: UserRow,
): Promise<Session> {
  const now = tx.clock.now();
  const id = newId();
  await tx.db
    .insertInto('sessions')
    .values({
      id,
      userId: user.id,
      createdAt: now,
      expiresAt: now + SESSION_IDLE_MS,
    })
    .execute();
  return issue(tx, user, id, randomToken());
}

export async function endSession({ db }: Services, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function sessionIdOfRefreshToken(
  services: Services,
  token: string,
): Promise<string | undefined> {
  const row = await services.db
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('hash', '=', hashOf(services, token))
    .executeTakeFirst();
  return row?.sessionId;
}

async function rotate(
  tx: Services,
  token: string,
): Promise<Session | undefined> {
  const now = tx.clock.now();
  const session = await tx.db
    .updateTable('sessions')
    .set({ expiresAt: now + SESSION_IDLE_MS })
    .where('id', '=', (await sessionIdOfRefreshToken(tx, token)) ?? '')
    .where('expiresAt', '>', now)
    .returningAll()
    .executeTakeFirst();
  if (!session) return undefined;
  const { usedAt } = await tx.db
    .updateTable('refreshTokens')
    .set(eb => ({ usedAt: eb.fn.coalesce('usedAt', eb.val(now)) }))
    .where('hash', '=', hashOf(tx, token))
    .returning('usedAt')
    .executeTakeFirstOrThrow();
  const user = await loadUser(tx, session.userId);
  const wasCopied = now - (usedAt ?? now) > LOST_REPLY_GRACE_MS;
  if (wasCopied || user.disabledAt !== null) {
    await endSession(tx, session.id);
    return undefined;
  }
  // Derived, so that a repeat within the grace gets the same successor.
  return issue(tx, user, session.id, tx.vault.digest('next token', token));
}

export async function refreshSession(
  services: Services,
  token: string,
): Promise<Session> {
  // Refused after the commit, so that ending a copied session is not rolled back.
  const session = await transact(services, tx => rotate(tx, token));
  if (!session) throw new Refusal('unauthorized');
  return session;
}

/** Ends whatever the old password opened: sessions, emailed codes and links. */
export async function revokeAccess(
  { db }: Services,
  user: UserRow,
  keptSessionId = '',
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .where('id', '<>', keptSessionId)
    .execute();
  await db.deleteFrom('challenges').where('email', '=', user.email).execute();
  await db.deleteFrom('emailLinks').where('email', '=', user.email).execute();
}

export async function disableUser(tx: Services, id: string): Promise<void> {
  const user = await tx.db
    .updateTable('users')
    .set({ disabledAt: tx.clock.now() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await revokeAccess(tx, user);
}
