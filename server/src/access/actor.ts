import {
  MINUTE_MS,
  type Audience,
  type Language,
  type Role,
} from '@cafeteria/contract';
import { precompiled } from '../db/precompiled';
import type { Bit } from '../db/schema';
import { coalesce } from '../platform/coalesce';
import { Refusal } from '../platform/errors';
import type { Services } from '../services';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

/** Who is signed in. */
export interface Actor {
  sessionId: string;
  userId: string;
  role: Role;
  isAdmin: Bit;
  schoolId: string | null;
  studentId: string | null;
  language: Language;
}

interface AccessClaims {
  sessionId: string;
  expiresAt: number;
}

export function signAccessToken(
  { vault, clock }: Services,
  sessionId: string,
): string {
  const expiresAt = clock.now() + ACCESS_TOKEN_MS;
  return vault.sign('access', { sessionId, expiresAt } satisfies AccessClaims);
}

export function sessionIdOfBearer(
  { vault, clock }: Services,
  authorization = '',
): string | undefined {
  const [, token = ''] = /^Bearer (.+)$/i.exec(authorization) ?? [];
  const claims = vault.verify<AccessClaims>('access', token);
  return claims && claims.expiresAt > clock.now()
    ? claims.sessionId
    : undefined;
}

const selectActors = precompiled((db, sessionIds: string[]) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'role', 'isAdmin'])
    .select(['schoolId', 'studentId', 'language'])
    .where('sessions.id', 'in', sessionIds)
    .where('disabledAt', 'is', null),
);

const admits: Record<Audience, (actor: Actor) => boolean> = {
  anyone: () => true,
  user: () => true,
  parent: actor => actor.role === 'parent',
  student: actor => actor.role === 'student',
  family: actor => actor.role !== 'staff',
  staff: actor => actor.role === 'staff',
  admin: actor => actor.isAdmin === 1,
  parentOrAdmin: actor => actor.role === 'parent' || actor.isAdmin === 1,
};

export type Authenticate = (
  authorization: string | undefined,
  audience: Audience,
) => Promise<Actor>;

/** Reads the session on every request, so that ending one takes effect at once. */
export function authenticator(services: Services): Authenticate {
  const actorOf = coalesce<string, Actor>(async sessionIds => {
    const actors = await selectActors(services.db, sessionIds);
    return sessionIds.map(
      id =>
        actors.find(actor => actor.sessionId === id) ??
        new Refusal('unauthorized'),
    );
  });
  return async (authorization, audience) => {
    const sessionId = sessionIdOfBearer(services, authorization);
    if (!sessionId) throw new Refusal('unauthorized');
    const actor = await actorOf(sessionId);
    if (!admits[audience](actor)) throw new Refusal('forbidden');
    return actor;
  };
}
