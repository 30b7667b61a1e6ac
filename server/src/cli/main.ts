import { Command } from 'commander';
import { version } from '../../package.json';
import { codeOf } from '../platform/errors';
import { demo } from './demo';
import { backup, restore, verify } from './safekeeping';
import * as schools from './school';
import { serve } from './serve';

const program = new Command('cafeteria')
  .description('School cafeteria accounts, top-ups and check-ins')
  .version(version);

program
  .command('demo')
  .description(
    'run the app with invented data, a mailbox and a sandbox payment provider',
  )
  .option('--memory', 'store nothing, and let POST /demo/clock move time')
  .option(
    '--host [address]',
    'listen beyond this machine; alone, on every address',
    '127.0.0.1',
  )
  .action(demo);

program
  .command('serve')
  .description('run the real service, with settings from the environment')
  .action(serve);

const school = program.command('school').description('manage schools');
const whichSchool = [
  '--school <id or name>',
  'needed when there are several',
] as const;

school
  .command('create')
  .description('create a school and invite its first admin')
  .requiredOption('--name <name>', 'as families know it')
  .requiredOption(
    '--currency <code>',
    'an ISO code with two decimals, like EUR',
  )
  .requiredOption('--timezone <zone>', 'like Europe/Paris')
  .requiredOption('--meal-price <amount>', 'like 3.50')
  .requiredOption('--admin <email>', 'who is invited')
  .option('--language <en|fr>', 'of its invitations', 'en')
  .option('--year-start-month <1-12>', 'when the school year begins', '9')
  .action(schools.create);

school
  .command('invite')
  .description('invite another admin')
  .option(...whichSchool)
  .requiredOption('--admin <email>', 'who is invited')
  .action(schools.inviteAdmin);

school
  .command('payments')
  .description(
    'set the payment provider; its keys are read from PROVIDER_API_KEY and PROVIDER_WEBHOOK_KEY',
  )
  .option(...whichSchool)
  .requiredOption('--url <address>', 'the switch’s API')
  .requiredOption('--profile <id>', 'the school’s profile there')
  .action(schools.payments);

school
  .command('list')
  .description('list the schools and their ids')
  .action(schools.list);

program
  .command('verify')
  .description('check that each balance equals its entries')
  .action(verify);
program
  .command('backup <file>')
  .description('copy the SQLite database, even while serving')
  .action(backup);
program
  .command('restore <file>')
  .description('bring a backup back into an empty DATA_DIR')
  .action(restore);

try {
  await program.parseAsync();
} catch (error) {
  const hint =
    codeOf(error) === 'EADDRINUSE'
      ? '\nThe port is taken: set PORT to another.'
      : '';
  console.error(
    (error instanceof Error && error.message ? error.message : codeOf(error)) +
      hint,
  );
  process.exit(1);
}
