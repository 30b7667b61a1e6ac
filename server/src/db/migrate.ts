import { Migrator, sql, type Migration } from 'kysely';
import { firstRelease } from './migrations/001-first-release';
import type { Db, Engine } from './schema';

/** A released migration never changes: add the next one. */
const migrations: Record<string, (engine: Engine) => string[]> = {
  '001-first-release': firstRelease,
};

/** Gives both engines 64-bit integers, byte order for text, and strict types. */
function forEngine(statement: string, engine: Engine): string {
  if (!statement.startsWith('create table')) return statement;
  if (engine === 'sqlite') return `${statement} strict`;
  return statement
    .replace(/\binteger\b/g, 'bigint')
    .replace(/\btext\b/g, 'text collate "C"');
}

/** Safe when several processes start together: the migrator holds a lock. */
export async function migrate(db: Db, engine: Engine): Promise<void> {
  const steps = Object.entries(migrations).map(
    ([name, statements]): [string, Migration] => [
      name,
      {
        async up(trx) {
          for (const statement of statements(engine))
            await sql.raw(forEngine(statement, engine)).execute(trx);
        },
      },
    ],
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => Object.fromEntries(steps) },
  }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (/previously executed migration .* is missing/.test(error.message))
    throw new Error(
      'The database is newer than this program. Install the release that last opened it.',
    );
  throw error;
}
