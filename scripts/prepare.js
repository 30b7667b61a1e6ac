// npm runs this after an install, before packing, and when installing from git.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { install, root, run } from './steps.js';

// Our own scripts build after they install, and show their progress.
if (!process.env.CAFETERIA_INSTALLING) {
  // A global install from git leaves the clone without its build tools.
  if (!existsSync(path.join(root, 'node_modules/expo'))) await install();
  if (existsSync(path.join(root, '.git'))) run('npx husky');
  // Its messages go to stderr, since `npm pack` gives its answer on stdout.
  run('node scripts/build.js 1>&2');
}
