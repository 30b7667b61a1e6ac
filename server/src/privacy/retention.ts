import { DAY_MS } from '@cafeteria/contract';
import { SESSION_IDLE_MS } from '../accounts/sessions';
import type { Services } from '../services';

const NOTIFICATION_LIFE_MS = 90 * DAY_MS;

/** How long each row outlives its expiry. An old link code must still say "already used". */
const graceMs = {
  sessions: 0,
  challenges: 0,
  emailLinks: 0,
  counters: 0,
  linkCodes: 365 * DAY_MS,
};

export async function deleteExpired({ db, clock }: Services): Promise<void> {
  const now = clock.now();
  for (const table of Object.keys(graceMs) as (keyof typeof graceMs)[])
    await db
      .deleteFrom(table)
      .where('expiresAt', '<=', now - graceMs[table])
      .execute();
  await db
    .deleteFrom('refreshTokens')
    .where('usedAt', '<=', now - SESSION_IDLE_MS)
    .execute();
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<=', now - NOTIFICATION_LIFE_MS)
    .execute();
}
