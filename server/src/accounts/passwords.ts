import { hash, verify } from '@node-rs/argon2';
import type { Actor } from '../access/actor';
import { countOrRefuse, uncount } from '../access/limits';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';
import { loadUser } from './users';

// Keyboards differ in how they encode an accent.
const canonical = (password: string): string => password.normalize('NFKC');

/** Argon2id with the library's default of 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(canonical(password));
}

/** Takes as long without a hash, so that timing does not reveal who has an account. */
export async function passwordMatches(
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, canonical(password));
  await hashPassword(password);
  return false;
}

/** For acts that a borrowed, unlocked phone must not be enough for. */
export async function confirmPassword(
  services: Services,
  { userId }: Actor,
  password: string,
  field: string,
): Promise<void> {
  await countOrRefuse(services, 'wrongPasswords', userId);
  const { passwordHash } = await loadUser(services, userId);
  if (!(await passwordMatches(password, passwordHash)))
    throw new Refusal('wrong_password', undefined, field);
  await uncount(services, 'wrongPasswords', userId);
}
