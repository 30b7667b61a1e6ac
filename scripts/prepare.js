// npm runs this after an install, before packing, and when installing from git.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { install, INSTALLATION, root, run, whenStale } from './steps.js';

const has = entry => existsSync(path.join(root, entry));

if (has('.git') && has('node_modules/husky')) run('npx husky');

// Our own scripts build after they install, and show their progress.
if (!process.env.CAFETERIA_INSTALLING) {
  const wasJustInstalled = ['ci', 'install'].includes(process.env.npm_command);
  // A global install from git leaves the clone without its build tools.
  if (!has('node_modules/expo')) await install();
  else if (wasJustInstalled) await whenStale(INSTALLATION, () => {});
  // Its messages go to stderr, since `npm pack` gives its answer on stdout.
  run('node scripts/build.js 1>&2');
}
