import { findChromium } from '../bench/rig/chromium';
import { findPostgres } from '../bench/rig/postgres';
import { announce, run } from './steps.js';

const hasPostgres = findPostgres() !== undefined;
if (!hasPostgres && process.env.CI)
  throw new Error('CI skips nothing, and PostgreSQL is not installed.');

announce('Format, lint and types');
run('npx prettier --check .');
run('npx eslint --max-warnings 0 .');
run('npx tsc -p . && npx tsc -p mobile');

announce(
  `Contract and server tests, on SQLite${hasPostgres ? ' and PostgreSQL' : ''}`,
);
run(
  `npx vitest run --project contract --project sqlite ${hasPostgres ? '--project postgres' : ''}`,
);

announce('App tests, under the iOS and Android presets');
run('npx jest', { cwd: 'mobile' });

announce('Browser tests');
if (!findChromium()) run('npx playwright-core install chromium');
run('npx vitest run --project browser --maxWorkers 50%');

announce(
  hasPostgres
    ? 'Everything passed.'
    : 'Passed, but PostgreSQL was SKIPPED: its programs (initdb, pg_ctl) are not installed.',
);
