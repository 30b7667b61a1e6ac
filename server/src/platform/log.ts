import {
  destination as fileDestination,
  pino,
  type DestinationStream,
  type Logger,
} from 'pino';
import { codeOf } from './errors';

/** Drivers attach rows and addresses to their errors, so only these parts are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: codeOf(error),
    stack: error.stack?.replace(/[^\s/<]+@[^\s/>]+/g, '[address]'),
  };
}

function standardOutput(): DestinationStream {
  // A full disk under the log loses lines, and must not stop the tills.
  return fileDestination({ dest: 1, maxLength: 1024 * 1024 }).on(
    'error',
    () => undefined,
  );
}

export function createLog(
  level: string,
  destination = standardOutput(),
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
