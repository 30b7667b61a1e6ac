export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
