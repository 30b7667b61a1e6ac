// Runs a TypeScript program of this checkout, after installing and building what is stale.
import { spawnSync } from 'node:child_process';
import { install, root } from './steps.js';

await install();
await import('./build.js');
const { status } = spawnSync(
  process.execPath,
  ['--import', 'tsx', ...process.argv.slice(2)],
  { cwd: root, stdio: 'inherit' },
);
process.exit(status ?? 1);
