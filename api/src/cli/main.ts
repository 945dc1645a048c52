#!/usr/bin/env node
import { Command, Option } from 'commander';
import type { TimeOptions } from '../news/calendar-times';
import { VERSION } from '../installation';

// Each command is loaded when it is used, so that none waits for another's packages.
const program = new Command('risk-guardian')
  .description('Refuses orders that break a trader’s rules, and closes positions before a limit is breached.')
  .version(VERSION)
  .showHelpAfterError();

program
  .command('serve')
  .description('Run the server: the sandbox, unless --live. Settings are TRG_* variables')
  .option('--live', 'guard real accounts through the broker bridge')
  .action(async (options: { live?: boolean }) => (await import('./serve')).serve(options));

program
  .command('backup')
  .description('Copy the database to a new file. The server may be running')
  .argument('<file>')
  .action(async (file: string) => (await import('./backup')).backupCommand(file));

program
  .command('news')
  .description('Keep the economic calendar')
  .command('import')
  .description('Add or update events from a CSV or JSON export. The server may be running')
  .argument('<file>')
  .option('--zone <zone>', 'the zone of times that state none, such as America/New_York or UTC+8')
  .addOption(new Option('--date-order <order>', 'for dates such as 03/04/2027').choices(['dmy', 'mdy']))
  .action(async (file: string, options: TimeOptions) =>
    (await import('./news-command')).importNewsCommand(file, options),
  );

program
  .command('bridge')
  .description('Test the broker bridge')
  .command('check')
  .description(
    'Connect one account through the provider, time each step, and remove it again. This may be billed',
  )
  .addOption(new Option('--platform <platform>').choices(['MT4', 'MT5']).makeOptionMandatory())
  .requiredOption('--server <name>', 'the broker server, as MetaTrader shows it')
  .requiredOption('--login <number>', 'the password comes from TRG_BROKER_PASSWORD, or is asked for')
  .option('--symbol <name>', 'as the broker spells it (default: its EURUSD)')
  .option('--seconds <count>', 'how long to count quotes for', '15')
  .option('--trade', 'also open and close the smallest position; demo accounts only')
  .action(async (options: unknown) => (await import('./bridge-check-command')).bridgeCheckCommand(options));

const users = program.command('users').description('Give or end an entitlement. The server may be running');

users
  .command('grant')
  .description('Entitle a user without a purchase')
  .argument('<email>')
  .option('--days <count>', 'end the grant after this many days')
  .action(async (email: string, options: { days?: string }) =>
    (await import('./users-command')).grantCommand(email, options),
  );

users
  .command('revoke')
  .description('End a user’s grant. What they bought stays')
  .argument('<email>')
  .action(async (email: string) => (await import('./users-command')).revokeCommand(email));

try {
  await program.parseAsync();
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(message || code || error);
  process.exitCode = 1;
}
// The provider's SDK leaves timers running, so the process would never end by itself.
process.stdout.write('', () => process.exit());
// Nor would it while nothing reads its output.
setTimeout(() => process.exit(), 2000);
