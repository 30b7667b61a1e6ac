import type { SchoolRow } from '../../db/schema';
import { found, Refusal } from '../../platform/errors';
import type { Services } from '../../services';
import { hyperswitch, type HyperswitchSettings } from './hyperswitch';
import type { PaymentProvider } from './provider';

export function providerOf(
  { vault }: Services,
  { sealedProvider }: Pick<SchoolRow, 'sealedProvider'>,
): PaymentProvider {
  if (!sealedProvider) throw new Refusal('online_topups_unavailable');
  return hyperswitch(vault.open(sealedProvider));
}

export async function setProvider(
  { db, vault }: Services,
  schoolId: string,
  settings: HyperswitchSettings,
): Promise<void> {
  found(
    await db
      .updateTable('schools')
      .set({ sealedProvider: vault.seal(settings) })
      .where('id', '=', schoolId)
      .returning('id')
      .executeTakeFirst(),
  );
}
