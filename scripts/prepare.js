// npm runs this after an install, before packing, and when installing from git.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { install, INSTALLATION, root, run, whenStale } from './steps.js';

const { env } = process;
const has = entry => existsSync(path.join(root, entry));

// npm would put its temporary clone where the package belongs, and then delete it.
if (env.npm_config_global && '_PACOTE_NO_PREPARE_' in env) {
  console.error(
    'npm cannot build a git address during a global install. Run "npm pack <the address>", and install the file that it makes.',
  );
  process.exit(1);
}

if (has('.git') && has('node_modules/husky')) run('npx husky');

// Our own scripts build after they install, and show their progress.
if (!env.CAFETERIA_INSTALLING) {
  if (!has('node_modules/expo')) await install();
  else if (['ci', 'install'].includes(env.npm_command))
    await whenStale(INSTALLATION, () => {});
  // Its messages go to stderr, since `npm pack` gives its answer on stdout.
  run('node scripts/build.js 1>&2');
}
