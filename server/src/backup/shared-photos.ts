import { createHash } from 'node:crypto';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { openDiskStore } from '../platform/files/disk-store';

/** Daily backups keep each photo once, named by its hash, in this folder beside them. */
export const sharedFolder = (archive: string) => path.join(path.dirname(archive), 'photos');

const HASH = /^[\da-f]{64}$/;
const hashOf = (content: Buffer) => createHash('sha256').update(content).digest('hex');
const keyOf = (hash: string) => `${hash.slice(0, 2)}/${hash}`;

/** The photo with this hash, or undefined if it is absent or has been damaged. */
export async function readShared(folder: string, hash: string) {
  if (!HASH.test(hash)) return undefined;
  const content = await readFile(path.join(folder, keyOf(hash))).catch(() => undefined);
  return content && hashOf(content) === hash ? content : undefined;
}

/** Answers a function that keeps a photo, mending a damaged copy, and gives its hash. */
export async function openShared(folder: string) {
  const store = await openDiskStore(folder);
  return async (content: Buffer) => {
    const hash = hashOf(content);
    if (!(await readShared(folder, hash))) await store.write(keyOf(hash), content);
    return hash;
  };
}

export async function pruneShared(folder: string, used: Set<string>) {
  for (const file of await readdir(folder, { recursive: true })) {
    const hash = path.basename(file);
    if (HASH.test(hash) && !used.has(hash)) await rm(path.join(folder, file));
  }
}
