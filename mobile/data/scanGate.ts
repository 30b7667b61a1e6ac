import { field } from '@cafeteria/contract';

/** How long a refused code must be out of sight before it counts again. */
export const OUT_OF_SIGHT_MS = 2000;
/** How long a child has to put their code away once Confirm has closed. */
export const PUT_AWAY_MS = 5000;

const CODE_SHAPE = /^(?:\d+|(?=.*\d)\S{5,})$/;

/** Tells what a keyboard-style scanner typed from a name, or a class like "CM1". */
export function looksLikeCode(typed: string): boolean {
  return CODE_SHAPE.test(typed);
}

/** A school's own cards may be short, or all letters, and so look like a name. */
export function couldBeCard(typed: string): boolean {
  return field.cardCode.safeParse(typed).success;
}

export interface ScanGate {
  admits: (code: string) => boolean;
  /** Ignores a code for as long as it stays in view. */
  holdWhileSeen: (code: string) => void;
  holdBriefly: (code: string) => void;
}

/** A camera reports a code many times a second. This keeps the reads that matter. */
export function createScanGate(): ScanGate {
  const holds = new Map<string, { until: number; whileSeen: boolean }>();

  function hold(code: string, whileSeen: boolean): void {
    const until = Date.now() + (whileSeen ? OUT_OF_SIGHT_MS : PUT_AWAY_MS);
    holds.set(code, { until, whileSeen });
  }

  return {
    admits(code) {
      for (const [held, { until }] of holds)
        if (until <= Date.now()) holds.delete(held);
      if (holds.get(code)?.whileSeen) hold(code, true);
      return !holds.has(code);
    },
    holdWhileSeen: code => hold(code, true),
    holdBriefly: code => hold(code, false),
  };
}
