import {
  errorText,
  type ErrorCode,
  type ErrorParams,
} from '@cafeteria/contract';

/** A request that the rules do not allow. The client is told why. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params?: ErrorParams,
    readonly field?: string,
  ) {
    super(errorText(code, 'en', params));
  }
}

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal('not_found');
  return record;
}

/** For what the code itself has made sure of. */
export function present<T>(value: T | null | undefined): T {
  if (value === undefined || value === null)
    throw new Error('A value that must exist is missing');
  return value;
}

/** The code that Node, a database driver or Fastify puts on its errors. */
export function codeOf(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}
