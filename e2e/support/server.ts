import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from 'vitest';
import { freePort } from '../../bench/rig/ports';
import * as rig from '../../bench/rig/service';

export { freePort };

/** Runs a `cafeteria` command that must succeed, and gives what it printed. */
export async function runCommand(args: string[], env: rig.Environment = {}) {
  const { code, output } = await rig.runCommand(args, env);
  expect(code, output).toBe(0);
  return output;
}

/** Starts the built server: the in-memory demo, unless told otherwise. */
export async function startServer({
  args = ['demo', '--memory'],
  env = {} as rig.Environment,
} = {}) {
  const port = env.PORT ?? String(await freePort());
  const url = `http://localhost:${port}`;
  const folder = mkdtempSync(path.join(tmpdir(), 'cafeteria-log-'));
  const logFile = path.join(folder, 'log');
  const service = await rig.startService(
    { PORT: port, PUBLIC_URL: url, ...env },
    { args, logFile },
  );
  return {
    url,
    output: () => readFileSync(logFile, 'utf8'),
    async stop() {
      await service.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
