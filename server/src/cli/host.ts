import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { writeArchive } from '../backup/archive';
import type { Entries } from '../backup/archive';
import { asManifest, countRows, identify } from '../backup/contents';
import { restore } from '../backup/restore';
import { systemClock as clock } from '../platform/clock';
import type { Config } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { HostError, reasonOf } from '../platform/errors';
import { openFiles } from '../platform/files/open-files';

import { explainOpening } from './explain';
import { runCommand } from './host-commands';
import type { Words } from './host-commands';
import { askServer, notOwner } from './host-socket';
import { progress } from './terminal';

/** Files that root made in the server's folder would stop the server from starting. */
function requireOwner({ dataDir }: Config) {
  const owner = statSync(dataDir, { throwIfNoEntry: false })?.uid ?? 0;
  if (owner !== 0 && process.getuid && owner !== process.getuid()) throw notOwner(dataDir);
}

async function* runHere(config: Config, words: Words): Entries {
  requireOwner(config);
  if (!config.databaseUrl && !existsSync(path.join(config.dataDir, 'database'))) {
    throw new HostError(
      `There is no Folds data in ${config.dataDir}: give this command the server’s settings.`
    );
  }
  const files = await openFiles(config);
  const { system, close } = await openDatabase(config, clock);
  try {
    yield* runCommand({ system, files, clock, config }, words);
  } finally {
    await close();
  }
}

/** PostgreSQL takes many connections, but only one process can have the embedded database open. */
async function* run(config: Config, words: Words): Entries {
  try {
    const answer = !config.databaseUrl && (await askServer(config.dataDir, words));
    yield* answer || runHere(config, words);
  } catch (error) {
    throw explainOpening(error, config);
  }
}

/** A note goes to stderr, so that a script reads only the answer. */
export async function print(config: Config, words: Words) {
  for await (const { name, content } of run(config, words)) {
    console[name === 'note' ? 'error' : 'log'](content.toString());
  }
}

const emptyTally = () => ({ accounts: 0, photos: 0, missing: 0 });
type Tally = ReturnType<typeof emptyTally>;

const counted = (count: number, thing: string) => `${count} ${thing}${count === 1 ? '' : 's'}`;

/** A host who has named the wrong folder or database can tell from these numbers. */
const summary = ({ accounts, photos }: Tally) =>
  `${counted(accounts, 'account')} and ${counted(photos, 'photo file')}`;

/** Passes a backup's entries on, showing how far they have got and counting what they hold. */
async function* watched(label: string, entries: Entries, tally = emptyTally()) {
  const show = progress(label);
  let [done, total] = [0, Infinity];
  for await (const entry of entries) {
    if (done === 0) total = 1 + (asManifest(entry)?.entries ?? Infinity);
    const held = identify(entry);
    if (held?.table === 'credentials') tally.accounts += countRows(entry);
    if (held?.folder === 'photos' || held?.folder === 'missing') tally[held.folder]++;
    yield entry;
    show(++done / total);
  }
}

export async function backUpTo(config: Config, file: string) {
  if (existsSync(file)) {
    throw new HostError(
      statSync(file).isDirectory()
        ? `${file} is a folder: name a file, such as ${path.join(file, 'folds.tar.gz')}.`
        : `${file} already exists: choose another name.`
    );
  }
  const tally = emptyTally();
  await writeArchive(file, watched('Backing up', run(config, ['backup']), tally)).catch(
    (error: unknown) => {
      if (!(error instanceof Error && 'syscall' in error)) throw error;
      throw new HostError(`Folds cannot write ${file}: ${reasonOf(error)}.`);
    }
  );
  console.log(`Saved ${summary(tally)} in ${file}.`);
  if (tally.missing > 0) {
    throw new HostError(
      `The store lacked ${counted(tally.missing, 'photo file')}: check FOLDS_DATA_DIR and FOLDS_S3_*.`
    );
  }
}

export async function restoreFrom(config: Config, file: string) {
  const tally = emptyTally();
  requireOwner(config);
  const { createdAt } = await restore(config, file, (pass, entries) =>
    watched(pass, entries, pass === 'Restoring' ? tally : undefined)
  ).catch((error: unknown) => {
    const explained = explainOpening(error, config);
    if (explained instanceof HostError) throw explained;
    throw new HostError(`The restore failed and was undone: ${(error as Error).message}`);
  });
  console.log(`Restored ${summary(tally)}, as they were at ${createdAt}.`);
  if (tally.missing > 0)
    console.log(`The backup lacked ${counted(tally.missing, 'other photo file')}.`);
  console.log('Start the server, or restart it if it is running.');
}
