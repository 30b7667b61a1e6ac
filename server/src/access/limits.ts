import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cafeteria/contract';
import { sql } from 'kysely';
import { precompiled } from '../db/precompiled';
import { present, Refusal } from '../platform/errors';
import type { Services } from '../services';

interface Limit {
  max: number;
  windowMs: number;
  /** Each count up to `max` restarts the window, so a pause lasts all of it. */
  slides?: true;
}

/** Counted in the database, so they hold across processes and restarts. */
const limits = {
  failedSignIns: { max: 5, windowMs: 15 * MINUTE_MS, slides: true },
  wrongPasswords: { max: 10, windowMs: 15 * MINUTE_MS },
  // A successful sign-in clears it.
  unansweredCodes: { max: 20, windowMs: DAY_MS },
  // Apart from the above, so that a stranger's registrations lock nobody out.
  registrationCodes: { max: 10, windowMs: DAY_MS },
  resetLinks: { max: 5, windowMs: HOUR_MS },
  // A whole school may sit behind one address.
  signInCallsOfAddress: { max: 3000, windowMs: 5 * MINUTE_MS },
  wrongLinkCodes: { max: 10, windowMs: 15 * MINUTE_MS },
  declinedCards: { max: 5, windowMs: 10 * MINUTE_MS, slides: true },
  paymentChecks: { max: 60, windowMs: MINUTE_MS },
  supportMessages: { max: 20, windowMs: HOUR_MS },
  invitations: { max: 2000, windowMs: DAY_MS },
  files: { max: 300, windowMs: MINUTE_MS },
} satisfies Record<string, Limit>;

type LimitName = keyof typeof limits;

// The subject may be an address, which must not be stored in clear.
const keyOf = ({ vault }: Services, name: LimitName, subject: string): string =>
  vault.digest(name, subject);

/** Adds to a count, and says how long to wait if that went past the limit. */
export async function count(
  services: Services,
  name: LimitName,
  subject: string,
  by = 1,
): Promise<{ waitMs: number }> {
  const limit: Limit = limits[name];
  const now = services.clock.now();
  const lapsed = sql`counters."expiresAt" <= ${now}`;
  const restarts = limit.slides
    ? sql`${lapsed} or counters.count < ${limit.max}`
    : lapsed;
  const [counter] = await services.db
    .insertInto('counters')
    .values({
      key: keyOf(services, name, subject),
      count: by,
      expiresAt: now + limit.windowMs,
    })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`excluded.count + case when ${lapsed} then 0 else counters.count end`,
        expiresAt: sql`case when ${restarts} then excluded."expiresAt" else counters."expiresAt" end`,
      }),
    )
    .returningAll()
    .execute();
  const { count: total, expiresAt } = present(counter);
  return { waitMs: total > limit.max ? expiresAt - now : 0 };
}

export async function countOrRefuse(
  services: Services,
  name: LimitName,
  subject: string,
): Promise<void> {
  const { waitMs } = await count(services, name, subject);
  if (waitMs > 0)
    throw new Refusal('rate_limited', {
      minutes: Math.ceil(waitMs / MINUTE_MS),
    });
}

const selectCounter = precompiled((db, key: string) =>
  db.selectFrom('counters').selectAll().where('key', '=', key),
);

export async function isUsedUp(
  services: Services,
  name: LimitName,
  subject: string,
): Promise<boolean> {
  const [counter] = await selectCounter(
    services.db,
    keyOf(services, name, subject),
  );
  return (
    counter !== undefined &&
    counter.count >= limits[name].max &&
    counter.expiresAt > services.clock.now()
  );
}

export async function clearCount(
  services: Services,
  name: LimitName,
  subject: string,
): Promise<void> {
  await services.db
    .deleteFrom('counters')
    .where('key', '=', keyOf(services, name, subject))
    .execute();
}

/** Takes back one count, for a try that turned out to be a good one. */
export async function uncount(
  services: Services,
  name: LimitName,
  subject: string,
): Promise<void> {
  await count(services, name, subject, -1);
}
