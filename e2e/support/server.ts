import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const COMMAND = path.resolve(import.meta.dirname, '../../dist/cafeteria.js');
const START_TIMEOUT_MS = 100_000;

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as { port: number };
  await new Promise(resolve => {
    probe.close(resolve);
  });
  return port;
}

function launch(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, [COMMAND, ...args], {
    env: { ...process.env, DATABASE_URL: undefined, ...env },
  });
  let output = '';
  const record = (chunk: Buffer) => {
    output += chunk;
  };
  child.stdout.on('data', record);
  child.stderr.on('data', record);
  return { child, closed: once(child, 'close'), output: () => output };
}

/** Runs a `cafeteria` command to its end, and gives what it printed. */
export async function runCommand(
  args: string[],
  env: Record<string, string> = {},
) {
  const { closed, output } = launch(args, env);
  const [status] = await closed;
  if (status !== 0)
    throw new Error(`cafeteria ${args.join(' ')} failed:\n${output()}`);
  return output();
}

/** Starts the built server: the in-memory demo, unless told otherwise. */
export async function startServer({
  args = ['demo', '--memory'],
  env = {} as Record<string, string>,
} = {}) {
  const port = env.PORT ?? String(await freePort());
  const url = `http://localhost:${port}`;
  const { child, closed, output } = launch(args, {
    PORT: port,
    PUBLIC_URL: url,
    ...env,
  });
  const stop = async () => {
    child.kill();
    await closed;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadline) {
    const health = await fetch(`${url}/health`).catch(() => null);
    if (health?.ok) return { url, output, stop };
    await sleep(100);
  }
  await stop();
  throw new Error(`The server did not start:\n${output()}`);
}

export type Server = Awaited<ReturnType<typeof startServer>>;
