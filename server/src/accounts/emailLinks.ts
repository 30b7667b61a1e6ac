import type { EmailLinkRow } from '../db/schema';
import { Refusal } from '../platform/errors';
import { randomToken } from '../platform/random';
import type { Services } from '../services';

type NewLink = Pick<EmailLinkRow, 'purpose' | 'email'> &
  Partial<Pick<EmailLinkRow, 'schoolId' | 'studentId' | 'isAdmin'>>;

/** Returns the address of a link that works once. */
export async function createEmailLink(
  { db, vault, clock, site }: Services,
  link: NewLink,
  lifeMs: number,
): Promise<string> {
  const token = randomToken();
  await db
    .insertInto('emailLinks')
    .values({
      hash: vault.digest(link.purpose, token),
      expiresAt: clock.now() + lifeMs,
      isAdmin: 0,
      ...link,
    })
    .execute();
  return `${site.publicUrl}/app/${link.purpose}?token=${token}`;
}

export async function redeemEmailLink(
  { db, vault, clock }: Services,
  purpose: EmailLinkRow['purpose'],
  token: string,
): Promise<EmailLinkRow> {
  const link = await db
    .deleteFrom('emailLinks')
    .where('hash', '=', vault.digest(purpose, token))
    .where('expiresAt', '>', clock.now())
    .returningAll()
    .executeTakeFirst();
  if (!link) throw new Refusal('link_invalid');
  return link;
}
