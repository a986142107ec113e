import { Command } from 'commander';

import { readConfig, unknownSettings } from '../platform/config';
import { version } from '../platform/package';

import type { Words } from './host-commands';
import { exitWith } from './terminal';

const program = new Command('folds')
  .description('Lend things inside small private groups.')
  .version(version)
  .showHelpAfterError()
  .hook('preAction', () => {
    for (const name of unknownSettings(process.env))
      console.error(`${name} is ignored: "folds --help" lists the settings.`);
  })
  .addHelpText(
    'after',
    `
Settings, from the environment:
  HOST, PORT         Where to listen (127.0.0.1, 8787)
  FOLDS_DATA_DIR     Where the data is kept (printed at start)
  DATABASE_URL       PostgreSQL 15 or later, in place of the embedded database
  FOLDS_PUBLIC_URL   The HTTPS address at which people reach this server
  FOLDS_TRUST_PROXY  The addresses whose X-Forwarded-For is believed
  FOLDS_SIGNUP       "open", or "invite" to ask new accounts for an invite code
  FOLDS_RATE_LIMIT   Requests a minute from one address (30000)
  FOLDS_S3_*         An S3-compatible store for photos, in place of the data folder:
                     ENDPOINT, BUCKET, ACCESS_KEY_ID, SECRET_ACCESS_KEY and REGION`
  );

// Each command is loaded when it runs, so that --help and a bad setting answer at once.
program
  .command('serve')
  .description('serve the API at / and the web app at /app')
  .addHelpText('after', '\nSettings come from the environment, as in "PORT=9000 folds serve".')
  .action(async () => {
    const config = readConfig(process.env);
    const { serve } = await import('./serve');
    await serve(config);
  });

program
  .command('backup <file>')
  .description('save the data and the photos in one archive')
  .action(async (file: string) => {
    const config = readConfig(process.env);
    await (await import('./host')).backUpTo(config, file);
  });

program
  .command('restore <file>')
  .description('fill an empty data folder or database from an archive')
  .action(async (file: string) => {
    const config = readConfig(process.env);
    await (await import('./host')).restoreFrom(config, file);
  });

for (const [usage, description] of [
  ['reset-password <username>', 'print a one-time link for choosing a new password'],
  ['show [username]', 'list the accounts, or one person’s Folds and active loans'],
  ['close-loan <id>', 'end a loan whose owner has vanished'],
  ['set-admin <fold-id> <username>', 'make a member the admin of a Fold'],
  ['diagnostics', 'list the crash and speed reports, newest first'],
] as const) {
  const command = program.command(usage).description(description);
  command.action(async () => {
    const config = readConfig(process.env);
    await (await import('./host')).print(config, [command.name(), ...command.args] as Words);
  });
}

await program.parseAsync().catch(exitWith);
