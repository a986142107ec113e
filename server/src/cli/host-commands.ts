import type { Entries, Entry } from '../backup/archive';
import { backUp } from '../backup/backup';
import { createResetLink, findUser, listUsers } from '../features/auth';
import { listReports } from '../features/diagnostics/reports';
import { listFoldsOf, setAdmin } from '../features/folds/host';
import { closeLoanAsHost, listActiveLoansOf } from '../features/loans/host';
import type { Db } from '../platform/database/kysely';
import { HostError } from '../platform/errors';
import type { JobContext } from '../platform/scheduler';

import { aligned, printable } from './terminal';

type HostContext = Pick<JobContext, 'system' | 'files' | 'clock' | 'config'>;
type Command = (context: HostContext, ...args: string[]) => Entries;

/** Every command answers with entries, so that all of them cross the socket in the same way. */
const text = (name: 'output' | 'note', lines: string[]): Entry => ({
  name,
  content: Buffer.from(lines.map(printable).join('\n')),
});

const printing = (linesOf: (context: HostContext, ...args: string[]) => Promise<string[]>) =>
  async function* (context: HostContext, ...args: string[]): Entries {
    yield text('output', await linesOf(context, ...args));
  };

const section = (title: string, rows: string[][]) =>
  rows.length > 0 ? ['', `${title}:`, ...aligned(rows)] : ['', `${title}: none`];

/** Members know each other only by name, so this is how a host finds a forgotten username. */
async function showEveryone(db: Db) {
  const users = await listUsers(db);
  if (users.length === 0) return ['Nobody has made an account yet.'];
  const rows = users.map(({ username, displayName }) => [username, displayName ?? '']);
  return aligned([['Username', 'Name'], ...rows]);
}

async function showPerson(db: Db, username: string) {
  const { userId, displayName } = await findUser(db, username);
  const folds = (await listFoldsOf(db, userId)).map(({ id, adminId, name }) => [
    id,
    adminId === userId ? 'admin' : 'member',
    name,
  ]);
  const loans = (await listActiveLoansOf(db, userId)).map((loan) => [
    loan.id,
    loan.ownerId === userId ? 'lending' : 'borrowing',
    loan.state,
    `until ${loan.untilDate}`,
    loan.itemName,
  ]);
  return [
    displayName ?? 'No display name yet',
    ...section('Folds', folds),
    ...section('Active loans', loans),
  ];
}

/** What runs beside the database: in the server if that has it open, and otherwise in the command. */
const hostCommands = {
  backup: backUp,

  async *'reset-password'(context, username) {
    yield text('output', [await createResetLink(context, username)]);
    if (context.config.publicUrl) return;
    yield text('note', ['It opens only on the server’s machine, as FOLDS_PUBLIC_URL is not set.']);
  },

  'close-loan': printing(async ({ system }, id) => {
    const { itemName, state } = await system.transaction((db) => closeLoanAsHost(db, id));
    return [`The loan of ${itemName} is now ${state}.`];
  }),

  'set-admin': printing(async ({ system }, foldId, username) => {
    const { name } = await system.transaction((db) => setAdmin(db, foldId, username));
    return [`${username} is now the admin of ${name}.`];
  }),

  show: printing(({ system: { db } }, username?: string) =>
    username === undefined ? showEveryone(db) : showPerson(db, username)
  ),

  diagnostics: printing(async ({ system }) => {
    const reports = await listReports(system.db);
    if (reports.length === 0) return ['No crash or speed report has come in.'];
    const rows = reports.map((report) => [
      ...[report.at, report.kind, report.platform, report.appVersion, report.screen ?? ''],
      report.errorType ?? report.endpoint ?? report.timed ?? '',
      report.durationMs === null ? '' : `${report.durationMs} ms`,
    ]);
    return aligned([['When', 'Kind', 'Platform', 'Version', 'Screen', 'What', 'Took'], ...rows]);
  }),
} satisfies Record<string, Command>;

/** A command's name, then its arguments. */
export type Words = [keyof typeof hostCommands, ...string[]];

export function runCommand(context: HostContext, [name, ...args]: Words): Entries {
  // The command may come from a release that was installed after this server started.
  if (!Object.hasOwn(hostCommands, name))
    throw new HostError('Restart the server, then try again.');
  const command: Command = hostCommands[name];
  return command(context, ...args);
}
