import { Command } from 'commander';

import { readConfig } from '../platform/config';
import { HostError } from '../platform/errors';
import { version } from '../platform/package';

const program = new Command('folds')
  .description('Lend things inside small private groups.')
  .version(version)
  .showHelpAfterError('Run "folds --help" to see the commands.')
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
  FOLDS_S3_*         An S3-compatible store for photos, in place of the data folder:
                     ENDPOINT, BUCKET, ACCESS_KEY_ID, SECRET_ACCESS_KEY and REGION`
  );

// Each command is loaded when it runs, so that --help and a bad setting answer at once.
program
  .command('serve')
  .description('serve the API at / and the web app at /app')
  .action(async () => {
    const config = readConfig(process.env);
    const { serve } = await import('./serve');
    await serve(config);
  });

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof HostError)) throw error;
  console.error(error.message);
  process.exit(1);
}
