import {
  chmodSync,
  closeSync,
  existsSync,
  fsyncSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../db/open';
import type { Db } from '../db/schema';
import { openSqliteFile } from '../db/sqlite';
import { verifyLedger } from '../ledger/verify';
import { createLog } from '../platform/log';
import {
  readSettings,
  storageSettings,
  type StorageSettings,
} from '../platform/settings';
import { createVault } from '../platform/vault';
import { requireData, storageOf, withServices } from './services';

async function proveSound(db: Db): Promise<void> {
  const { students, entries, problems } = await verifyLedger(db);
  if (problems.length > 0)
    throw new Error(['The books do not add up:', ...problems].join('\n'));
  console.log(
    `Each balance equals its entries: ${students} students, ${entries} entries.`,
  );
}

export function verify(): Promise<void> {
  return withServices(requireData(readSettings(storageSettings)), ({ db }) =>
    proveSound(db),
  );
}

function databaseFile(settings: StorageSettings): string {
  const storage = storageOf(settings);
  if (storage.engine === 'sqlite') return storage.file;
  throw new Error(
    'On PostgreSQL, use pg_dump and pg_restore, then "cafeteria verify". See docs/operating.md.',
  );
}

/** The copy is encrypted like its source, and gets its name only once it is checked and on disk. */
async function copyDatabase(
  settings: StorageSettings,
  source: string,
  target: string,
): Promise<void> {
  const vault = createVault(settings.SECRET_KEY);
  const partial = `${target}.partial`;
  const discard = (): void =>
    ['', '-wal', '-shm'].forEach(end => rmSync(partial + end, { force: true }));
  mkdirSync(path.dirname(target), { recursive: true, mode: 0o700 });
  discard();
  try {
    const connection = openSqliteFile(source, vault.fileKey, {
      fileMustExist: true,
    });
    if (
      !connection
        .prepare(`select 1 from sqlite_master where name = 'keyCheck'`)
        .get()
    )
      throw new Error(`${source} is not a cafeteria database.`);
    connection.prepare('vacuum into ?').run(partial);
    connection.close();
    chmodSync(partial, 0o600);
    const copy = await openDatabase(
      { engine: 'sqlite', file: partial },
      vault,
      createLog('silent'),
    );
    await proveSound(copy).finally(() => copy.destroy());
    const handle = openSync(partial, 'r+');
    fsyncSync(handle);
    closeSync(handle);
    renameSync(partial, target);
  } finally {
    discard();
  }
}

export async function backup(file: string): Promise<void> {
  const settings = requireData(readSettings(storageSettings));
  const source = databaseFile(settings);
  if (existsSync(file))
    throw new Error(
      `${file} exists. A backup never overwrites: choose a new name.`,
    );
  await copyDatabase(settings, source, file);
  console.log(
    `Backed up to ${file}. It opens only with this SECRET_KEY: keep the two apart.`,
  );
}

export async function restore(file: string): Promise<void> {
  const settings = readSettings(storageSettings);
  const target = databaseFile(settings);
  if (!existsSync(file)) throw new Error(`There is no backup at ${file}.`);
  // A stray log beside a restored file would be replayed into it.
  if (existsSync(target) || existsSync(`${target}-wal`))
    throw new Error(
      `${settings.DATA_DIR} holds a database, and a restore never overwrites. Stop the service and move that folder aside, or set another DATA_DIR.`,
    );
  await copyDatabase(settings, file, target);
  console.log(`Restored to ${target}.`);
}
