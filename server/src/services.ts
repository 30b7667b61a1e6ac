import type { Logger } from 'pino';
import type { Db } from './db/schema';
import type { Clock } from './platform/clock';
import type { Vault } from './platform/vault';

/** What every feature is handed. Inside a transaction, `db` is that transaction. */
export interface Services {
  db: Db;
  clock: Clock;
  vault: Vault;
  log: Logger;
  site: { publicUrl: string; supportEmail: string };
}
