import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../../bench/rig/ports';
import { COMMAND, isHealthy } from '../../bench/rig/service';

export { freePort };

const START_TIMEOUT_MS = 100_000;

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
    if (await isHealthy(url)) return { url, output, stop };
    await sleep(100);
  }
  await stop();
  throw new Error(`The server did not start:\n${output()}`);
}

export type Server = Awaited<ReturnType<typeof startServer>>;
