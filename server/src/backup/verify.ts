import { existsSync } from 'node:fs';
import path from 'node:path';

import { HostError } from '../platform/errors';

import { damaged, readArchive } from './archive';
import type { Entries } from './archive';
import { asManifest, identify, photoEntry } from './contents';
import type { Manifest } from './contents';
import { readShared, sharedFolder } from './shared-photos';

/** A backup's entries, with a daily one's photos fetched from beside it. */
export async function* readBackup(file: string): Entries {
  const folder = sharedFolder(file);
  for await (const entry of readArchive(file)) {
    const held = identify(entry);
    if (held?.folder !== 'shared') {
      yield entry;
      continue;
    }
    const content = await readShared(folder, entry.content.toString());
    if (!content && !existsSync(folder)) {
      throw new HostError(`This daily backup needs its photos in ${path.resolve(folder)}.`);
    }
    // Every daily backup shares that file, so its loss must not cost them all.
    yield photoEntry(content ? 'photos' : 'missing', held.key, content);
  }
}

/** Reads a whole backup without changing anything, and answers its manifest if all is well. */
export async function verify(file: string, entries: Entries): Promise<Manifest> {
  let manifest: Manifest | undefined;
  const names = new Set<string>();
  for await (const entry of entries) {
    if (manifest) {
      const held = identify(entry);
      if (!held || (held.table && !Object.hasOwn(manifest.tables, held.table))) throw damaged(file);
      names.add(entry.name);
    } else {
      manifest = asManifest(entry);
      if (!manifest) throw damaged(file);
    }
  }
  if (!manifest || names.size !== manifest.entries) throw damaged(file);
  return manifest;
}
