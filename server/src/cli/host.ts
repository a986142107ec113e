import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { writeArchive } from '../backup/archive';
import type { Entries } from '../backup/archive';
import { asManifest, identify } from '../backup/contents';
import { restore } from '../backup/restore';
import { systemClock as clock } from '../platform/clock';
import type { Config } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { codeOf, HostError } from '../platform/errors';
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

export async function print(config: Config, words: Words) {
  for await (const { content } of run(config, words)) console.log(content.toString());
}

/** Passes a backup's entries on, showing how far they have got and counting the photos' files. */
async function* watched(label: string, entries: Entries, count = { photos: 0, missing: 0 }) {
  const show = progress(label);
  let [done, total] = [0, Infinity];
  for await (const entry of entries) {
    if (done === 0) total = 1 + (asManifest(entry)?.entries ?? Infinity);
    const folder = identify(entry)?.folder;
    if (folder === 'photos' || folder === 'missing') count[folder]++;
    yield entry;
    show(++done / total);
  }
}

export async function backUpTo(config: Config, file: string) {
  const count = { photos: 0, missing: 0 };
  if (existsSync(file)) throw new HostError(`${file} already exists: choose another name.`);
  await writeArchive(file, watched('Backing up', run(config, ['backup']), count)).catch(
    (error: unknown) => {
      if (!(error instanceof Error && 'syscall' in error)) throw error;
      const code = codeOf(error);
      const reason = code === 'ENOSPC' ? 'its disk is full' : code;
      throw new HostError(`Folds cannot write ${file} (${reason}).`);
    }
  );
  console.log(`Saved the data and ${count.photos} photo files in ${file}.`);
  if (count.missing > 0) {
    throw new HostError(
      `It lacks ${count.missing} photo files that were not in the store: check FOLDS_DATA_DIR and FOLDS_S3_*.`
    );
  }
}

export async function restoreFrom(config: Config, file: string) {
  const count = { photos: 0, missing: 0 };
  requireOwner(config);
  const { createdAt } = await restore(config, file, (pass, entries) =>
    watched(pass, entries, pass === 'Restoring' ? count : undefined)
  ).catch((error: unknown) => {
    const explained = explainOpening(error, config);
    if (explained instanceof HostError) throw explained;
    throw new HostError(`The restore failed and was undone: ${(error as Error).message}`);
  });
  console.log(`Restored the data of ${createdAt} and ${count.photos} photo files.`);
  if (count.missing > 0) console.log(`The backup lacked ${count.missing} other photo files.`);
  console.log('Start the server, or restart it if it is running.');
}
