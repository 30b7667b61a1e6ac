import { Kysely } from 'kysely';
import type { Logger } from 'pino';
import type { Vault } from '../platform/vault';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Db, Tables } from './schema';
import { sqliteDialect } from './sqlite';

export type Storage =
  { engine: 'sqlite'; file: string } | { engine: 'postgres'; url: string };

/** With another key the service would start, then fail on each sealed value. */
async function checkKey(db: Db, vault: Vault): Promise<void> {
  const digest = vault.digest('key check', '');
  await db
    .insertInto('keyCheck')
    .values({ id: 1, digest })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  const stored = await db
    .selectFrom('keyCheck')
    .select('digest')
    .executeTakeFirstOrThrow();
  if (stored.digest !== digest)
    throw new Error(
      'SECRET_KEY is the wrong key: this database was created with another.',
    );
}

export async function openDatabase(
  storage: Storage,
  vault: Vault,
  log: Logger,
): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect:
      storage.engine === 'sqlite'
        ? sqliteDialect(storage.file, vault.fileKey)
        : postgresDialect(storage.url, log),
  });
  try {
    await migrate(db, storage.engine);
    await checkKey(db, vault);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
