// npm runs this after an install, before packing, and when installing from git.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { install, INSTALLATION, root, run, whenStale } from './steps.js';

const { env } = process;
const has = entry => existsSync(path.join(root, entry));

// For a global install from git, npm first installs its temporary clone globally.
if (env.npm_config_global && '_PACOTE_NO_PREPARE_' in env) {
  // It runs this script again before it packs the clone, and that is when to build.
  if (env.npm_config_install_links) process.exit(0);
  console.error(
    'Add --install-links: without it, npm leaves a broken link in place of a global install from git.',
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
