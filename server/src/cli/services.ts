import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { openDatabase, type Storage } from '../db/open';
import { systemClock } from '../platform/clock';
import { createLog } from '../platform/log';
import type { StorageSettings } from '../platform/settings';
import { createVault } from '../platform/vault';
import type { Services } from '../services';

export function storageOf({
  DATABASE_URL,
  DATA_DIR,
}: StorageSettings): Storage {
  return DATABASE_URL
    ? { engine: 'postgres', url: DATABASE_URL }
    : { engine: 'sqlite', file: path.join(DATA_DIR, 'cafeteria.db') };
}

/** A mistyped DATA_DIR must not pass for a healthy, empty service. */
export function requireData(settings: StorageSettings): StorageSettings {
  const storage = storageOf(settings);
  if (storage.engine === 'sqlite' && !existsSync(storage.file))
    throw new Error(`There is no database at ${storage.file}. Check DATA_DIR.`);
  return settings;
}

export async function openServices(
  settings: StorageSettings & { SUPPORT_EMAIL?: string },
): Promise<Services> {
  const storage = storageOf(settings);
  if (storage.engine === 'sqlite')
    mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const vault = createVault(settings.SECRET_KEY);
  const log = createLog(settings.LOG_LEVEL ?? 'info');
  return {
    db: await openDatabase(storage, vault, log),
    clock: systemClock,
    vault,
    log,
    site: {
      publicUrl: settings.PUBLIC_URL ?? '',
      supportEmail: settings.SUPPORT_EMAIL ?? '',
    },
  };
}

export async function withServices(
  settings: StorageSettings,
  work: (services: Services) => Promise<void>,
): Promise<void> {
  const services = await openServices(settings);
  try {
    await work(services);
  } finally {
    await services.db.destroy();
  }
}
