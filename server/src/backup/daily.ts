import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Job } from '../platform/scheduler';

import { readArchive, writeArchive } from './archive';
import type { Entries } from './archive';
import { backUp } from './backup';
import { identify, photoEntry } from './contents';
import { openShared, pruneShared, sharedFolder } from './shared-photos';

const DAYS_KEPT = 7;
const DAILY = /^\d{4}-\d\d-\d\d\.tar\.gz$/;

async function* sharingPhotos(entries: Entries, folder: string): Entries {
  const share = await openShared(folder);
  for await (const entry of entries) {
    const held = identify(entry);
    if (held?.folder !== 'photos') yield entry;
    else yield photoEntry('shared', held.key, Buffer.from(await share(entry.content)));
  }
}

/** Removes all but the newest dailies, what a crash left, and the photos that only those used. */
async function prune(today: string) {
  const folder = path.dirname(today);
  const names = (await readdir(folder)).sort();
  const dailies = names.filter((name) => DAILY.test(name));
  const drafts = names.filter(
    (name) => /\.partial$/.test(name) && DAILY.test(path.parse(name).name)
  );
  for (const name of [...dailies.slice(0, -DAYS_KEPT), ...drafts])
    await rm(path.join(folder, name));

  const used = new Set<string>();
  for (const name of dailies.slice(-DAYS_KEPT)) {
    for await (const entry of readArchive(path.join(folder, name))) {
      if (identify(entry)?.folder === 'shared') used.add(entry.content.toString());
    }
  }
  await pruneShared(sharedFolder(today), used);
}

/** It looks often, so that a machine which is off at night still gets a backup each day. */
export const dailyBackup: Job = {
  name: 'daily backup',
  schedule: '7,37 * * * *',
  async run(context) {
    const { config, clock } = context;
    if (config.databaseUrl) return;
    const folder = path.join(config.dataDir, 'backups');
    const name = `${clock.now().toISOString().slice(0, 10)}.tar.gz`;
    await mkdir(folder, { recursive: true, mode: 0o700 });
    if ((await readdir(folder)).includes(name)) return;

    const today = path.join(folder, name);
    try {
      await writeArchive(today, sharingPhotos(backUp(context), sharedFolder(today)));
    } finally {
      // After a failure too, so that a backup which filled the disk gives the space back.
      await prune(today);
    }
  },
};
