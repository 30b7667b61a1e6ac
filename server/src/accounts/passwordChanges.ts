import { HOUR_MS, type RouteRequest, type routes } from '@cafeteria/contract';
import type { Actor } from '../access/actor';
import { clearCount, count } from '../access/limits';
import { transact } from '../db/transact';
import { queueMail } from '../notifications/outbox';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { createEmailLink, redeemEmailLink } from './emailLinks';
import { resetMessage } from './messages';
import { confirmPassword, hashPassword } from './passwords';
import { revokeAccess } from './sessions';
import { loadUser, userWithEmail } from './users';

async function setPassword(
  tx: Services,
  email: string,
  passwordHash: string,
  keptSessionId?: string,
): Promise<void> {
  const user = await tx.db
    .updateTable('users')
    .set({ passwordHash })
    .where('email', '=', email)
    .where('disabledAt', 'is', null)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Refusal('link_invalid');
  await revokeAccess(tx, user, keptSessionId);
  await clearCount(tx, 'failedSignIns', email);
  await clearCount(tx, 'unansweredCodes', email);
}

/** Answers alike for any address, and past its limit too. */
export function sendResetLink(
  services: Services,
  email: string,
): Promise<void> {
  return transact(services, async tx => {
    const { waitMs } = await count(tx, 'resetLinks', email);
    const user = await userWithEmail(tx, email);
    if (waitMs > 0 || user?.disabledAt !== null) return;
    const url = await createEmailLink(tx, { purpose: 'reset', email }, HOUR_MS);
    await queueMail(tx, {
      to: email,
      usefulForMs: HOUR_MS,
      ...resetMessage[user.language]({ url }),
    });
  });
}

export async function resetPassword(
  services: Services,
  { body }: RouteRequest<typeof routes.resetPassword>,
): Promise<void> {
  const passwordHash = await hashPassword(body.password);
  await transact(services, async tx => {
    const { email } = await redeemEmailLink(tx, 'reset', body.token);
    await setPassword(tx, email, passwordHash);
  });
}

export async function changePassword(
  services: Services,
  actor: Actor,
  body: RouteRequest<typeof routes.changePassword>['body'],
): Promise<void> {
  await confirmPassword(
    services,
    actor,
    body.currentPassword,
    'currentPassword',
  );
  const { email } = await loadUser(services, actor.userId);
  const passwordHash = await hashPassword(body.password);
  await transact(services, tx =>
    setPassword(tx, email, passwordHash, actor.sessionId),
  );
}
