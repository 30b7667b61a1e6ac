import type { RouteRequest, routes } from '@cafeteria/contract';
import { clearCount, count, isUsedUp } from '../access/limits';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { openChallenge } from './challenges';
import { hashPassword, passwordMatches } from './passwords';
import { userWithEmail, type NewUser } from './users';

/** No account exists until the code is answered, so nobody can claim another's address. */
export async function register(
  services: Services,
  { body }: RouteRequest<typeof routes.register>,
): Promise<{ challengeId: string }> {
  const { email, name, language = 'en' } = body;
  const passwordHash = await hashPassword(body.password);
  const parent: NewUser = {
    email,
    name,
    language,
    passwordHash,
    role: 'parent',
  };
  const existing = await userWithEmail(services, email);
  return openChallenge(services, {
    email,
    language: existing?.language ?? language,
    userId: null,
    sealedRegistration: existing ? null : services.vault.seal(parent),
  });
}

export async function signIn(
  services: Services,
  { body: { email, password } }: RouteRequest<typeof routes.login>,
): Promise<{ challengeId: string }> {
  const refuseIfLocked = async (): Promise<void> => {
    if (await isUsedUp(services, 'failedSignIns', email))
      throw new Refusal('locked');
  };
  await refuseIfLocked();
  const user = await userWithEmail(services, email);
  const matches = await passwordMatches(password, user?.passwordHash);
  if (!matches || user?.disabledAt !== null) {
    const { waitMs } = await count(services, 'failedSignIns', email);
    throw new Refusal(waitMs > 0 ? 'locked' : 'wrong_credentials');
  }
  // Guesses sent together all passed the first look.
  await refuseIfLocked();
  await clearCount(services, 'failedSignIns', email);
  return openChallenge(services, {
    email,
    language: user.language,
    userId: user.id,
    sealedRegistration: null,
  });
}
