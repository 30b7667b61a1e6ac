import { DAY_MS } from '@cafeteria/contract';
import { countOrRefuse, uncount } from '../access/limits';
import { transact } from '../db/transact';
import { lockAccounts } from '../ledger/accounts';
import { found, present, Refusal } from '../platform/errors';
import { chunks } from '../platform/lists';
import { newId, randomText } from '../platform/random';
import type { Services } from '../services';
import { refuseIfArchived } from './students';

const LINK_CODE_LIFE_MS = 14 * DAY_MS;
const GUARDIANS_MAX = 4;

export interface LinkCode {
  studentId: string;
  code: string;
  expiresAt: number;
}

export interface Guardian {
  id: string;
  name: string;
  email: string;
  linkedAt: number;
}

export async function issueLinkCodes(
  { db, vault, clock }: Services,
  studentIds: string[],
): Promise<LinkCode[]> {
  const expiresAt = clock.now() + LINK_CODE_LIFE_MS;
  const codes = studentIds.map(studentId => ({
    studentId,
    expiresAt,
    code: randomText(8),
  }));
  for (const some of chunks(codes, 500))
    await db
      .insertInto('linkCodes')
      .values(
        some.map(({ code, ...rest }) => ({
          ...rest,
          hash: vault.digest('link code', code),
        })),
      )
      .execute();
  return codes;
}

export function guardiansOf(
  { db }: Services,
  studentId: string,
): Promise<Guardian[]> {
  return db
    .selectFrom('guardianLinks')
    .innerJoin('users', 'users.id', 'parentId')
    .select([
      'users.id',
      'name',
      'email',
      'guardianLinks.createdAt as linkedAt',
    ])
    .where('guardianLinks.studentId', '=', studentId)
    .where('disabledAt', 'is', null)
    .orderBy('guardianLinks.id')
    .execute();
}

export async function addGuardian(
  tx: Services,
  parentId: string,
  studentId: string,
): Promise<void> {
  // The lock keeps two new guardians from both being the fourth.
  refuseIfArchived(
    present((await lockAccounts(tx, [studentId])).get(studentId)),
  );
  const guardians = await guardiansOf(tx, studentId);
  if (guardians.some(guardian => guardian.id === parentId))
    throw new Refusal('already_linked');
  if (guardians.length >= GUARDIANS_MAX)
    throw new Refusal('too_many_guardians');
  await tx.db
    .insertInto('guardianLinks')
    .values({ id: newId(), parentId, studentId, createdAt: tx.clock.now() })
    .execute();
}

/** Returns the child's id. A refusal leaves the code unused. */
export async function redeemLinkCode(
  services: Services,
  parentId: string,
  code: string,
): Promise<string> {
  await countOrRefuse(services, 'wrongLinkCodes', parentId);
  const hash = services.vault.digest('link code', code);
  return transact(services, async tx => {
    const link = await tx.db
      .selectFrom('linkCodes')
      .selectAll()
      .where('hash', '=', hash)
      .forUpdate()
      .executeTakeFirst();
    if (!link) throw new Refusal('link_code_unknown');
    if (link.usedAt !== null) throw new Refusal('link_code_used');
    if (link.expiresAt <= tx.clock.now()) throw new Refusal('code_expired');
    await addGuardian(tx, parentId, link.studentId);
    await tx.db
      .updateTable('linkCodes')
      .set({ usedAt: tx.clock.now() })
      .where('hash', '=', hash)
      .execute();
    await uncount(tx, 'wrongLinkCodes', parentId);
    return link.studentId;
  });
}

export function removeGuardian(
  services: Services,
  parentId: string,
  studentId: string,
): Promise<void> {
  return transact(services, async ({ db }) => {
    found(
      await db
        .deleteFrom('guardianLinks')
        .where('parentId', '=', parentId)
        .where('studentId', '=', studentId)
        .returning('id')
        .executeTakeFirst(),
    );
    await db
      .deleteFrom('notifications')
      .where('userId', '=', parentId)
      .where('studentId', '=', studentId)
      .execute();
  });
}
