import { MINUTE_MS, type Session } from '@cafeteria/contract';
import { clearCount, countOrRefuse } from '../access/limits';
import type { ChallengeRow } from '../db/schema';
import { transact } from '../db/transact';
import { queueMail } from '../notifications/outbox';
import { Refusal } from '../platform/errors';
import { randomText, randomToken } from '../platform/random';
import { sameSecret } from '../platform/vault';
import type { Services } from '../services';
import { alreadyRegisteredMessage, codeMessage } from './messages';
import { startSession } from './sessions';
import { createUser, loadUser, type NewUser } from './users';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const TRIES = 5;

/** With neither a user nor a registration, it is a decoy that no code answers. */
type Subject = Pick<
  ChallengeRow,
  'email' | 'language' | 'userId' | 'sealedRegistration'
>;

const hashOf = ({ vault }: Services, id: string, code: string): string =>
  vault.digest('emailed code', `${id} ${code}`);

async function sendCode(
  tx: Services,
  id: string,
  { email, language, userId, sealedRegistration }: Subject,
): Promise<{ challengeId: string }> {
  await countOrRefuse(
    tx,
    userId ? 'unansweredCodes' : 'registrationCodes',
    email,
  );
  const isDecoy = !userId && !sealedRegistration;
  const code = isDecoy ? randomToken() : randomText(6, '0123456789');
  const fresh = {
    codeHash: hashOf(tx, id, code),
    expiresAt: tx.clock.now() + CODE_LIFE_MS,
  };
  await tx.db
    .insertInto('challenges')
    .values({
      id,
      email,
      language,
      userId,
      sealedRegistration,
      tries: 0,
      ...fresh,
    })
    .onConflict(conflict => conflict.column('id').doUpdateSet(fresh))
    .execute();
  await queueMail(tx, {
    to: email,
    usefulForMs: CODE_LIFE_MS,
    ...(isDecoy
      ? alreadyRegisteredMessage[language]({ url: tx.site.publicUrl })
      : codeMessage[language]({ code })),
  });
  return { challengeId: id };
}

export function openChallenge(
  services: Services,
  subject: Subject,
): Promise<{ challengeId: string }> {
  return transact(services, tx => sendCode(tx, randomToken(), subject));
}

export function resendCode(
  services: Services,
  id: string,
): Promise<{ challengeId: string }> {
  return transact(services, async tx => {
    const challenge = await tx.db
      .selectFrom('challenges')
      .selectAll()
      .where('id', '=', id)
      .where('tries', '<', TRIES)
      .forUpdate()
      .executeTakeFirst();
    if (!challenge) throw new Refusal('challenge_ended');
    return sendCode(tx, id, challenge);
  });
}

export async function answerChallenge(
  services: Services,
  id: string,
  code: string,
): Promise<Session> {
  // The try is spent before the code is compared, so parallel guesses gain nothing.
  const challenge = await services.db
    .updateTable('challenges')
    .set(eb => ({ tries: eb('tries', '+', 1) }))
    .where('id', '=', id)
    .where('tries', '<', TRIES)
    .where('expiresAt', '>', services.clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!challenge) throw new Refusal('challenge_ended');
  if (!sameSecret(challenge.codeHash, hashOf(services, id, code)))
    throw new Refusal('wrong_code', undefined, 'code');

  return transact(services, async tx => {
    const { numDeletedRows } = await tx.db
      .deleteFrom('challenges')
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw new Refusal('challenge_ended');
    const user = challenge.sealedRegistration
      ? await createUser(
          tx,
          tx.vault.open<NewUser>(challenge.sealedRegistration),
        )
      : await loadUser(tx, challenge.userId ?? '');
    if (user.disabledAt !== null) throw new Refusal('challenge_ended');
    await clearCount(tx, 'unansweredCodes', user.email);
    return startSession(tx, user);
  });
}
