import { Refused } from '@cafe/contract/refusals';
import { Command, Option } from 'commander';
import { StartupError } from '../platform/startup-error';

const program = new Command('hospital-cafe').description(
  'Order-ahead and pickup for the cafes of one hospital',
);

program
  .command('demo')
  .description('run the site with sample data and pretend money')
  .option('--lan', 'let other devices on this network connect')
  .option('--empty', 'start with no sample data')
  .addOption(new Option('--behind <address>').hideHelp())
  .action(async (options) => (await import('./demo')).runDemo(options));

program
  .command('menu')
  .description('work with menu files')
  .command('check <file>')
  .description('show what a CSV or xlsx menu holds, without a database')
  .option('--json', 'print JSON', false)
  .action(async (file, options) => (await import('./menu-check')).checkMenu(file, options));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartupError || error instanceof Refused)) throw error;
  program.error(error.message);
}
