import { existsSync } from 'node:fs';
import path from 'node:path';

/** Longer than any request or job can take. */
const DRAIN_MS = 30_000;

/** The build puts the web app beside the command. */
export function builtWebApp(): string | undefined {
  const root = path.join(import.meta.dirname, 'web');
  return existsSync(root) ? root : undefined;
}

/** On SIGTERM or Ctrl-C, finishes what is under way and then exits. */
export function drainOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  const drain = (): void => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), DRAIN_MS).unref();
    void stop().then(() => process.exit(0));
  };
  process.on('SIGTERM', drain).on('SIGINT', drain);
}
