import { pino, type DestinationStream, type Logger } from 'pino';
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

export function createLog(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
