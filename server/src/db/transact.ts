import { codeOf } from '../platform/errors';
import type { Services } from '../services';

const DEADLOCK = '40P01';
const TRIES = 3;

/** Runs `work` in one transaction. It may run again, so it must call nothing outside. */
export async function transact<T>(
  services: Services,
  work: (tx: Services) => Promise<T>,
  triesLeft = TRIES,
): Promise<T> {
  try {
    return await services.db
      .transaction()
      .execute(db => work({ ...services, db }));
  } catch (error) {
    if (codeOf(error) !== DEADLOCK || triesLeft === 1) throw error;
    return transact(services, work, triesLeft - 1);
  }
}

export function isUniqueViolation(error: unknown): boolean {
  return ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(codeOf(error));
}

/** The database cannot serve now, through no fault of the request. */
export function isOutage(error: unknown): boolean {
  return (
    /^(08...|53...|57P0.|ECONN|EPIPE|SQLITE_(FULL|BUSY|IOERR))/.test(
      codeOf(error),
    ) ||
    (error instanceof Error &&
      /^(Connection terminated|timeout exceeded|Client has encountered)/.test(
        error.message,
      ))
  );
}
