import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

import { codeOf } from '../errors';

import type { FileStore } from './file-store';

function unlessMissing(error: unknown): undefined {
  if (codeOf(error) !== 'ENOENT') throw error;
}

/** A new name in a folder survives a power cut only once the folder itself is flushed. */
export async function syncFolder(folder: string) {
  // Windows cannot sync a folder, and does not need to.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Keeps files under `root`. Each is written as a draft and then renamed into place. */
export async function openDiskStore(root: string): Promise<FileStore> {
  const drafts = path.join(root, '.drafts');
  await fs.mkdir(drafts, { recursive: true });
  await syncFolder(path.dirname(root));
  // Left by a server that was killed while writing.
  for (const name of await fs.readdir(drafts)) {
    await fs.rm(path.join(drafts, name), { force: true });
  }

  async function place(file: string, content: Buffer) {
    const draft = path.join(drafts, randomUUID());
    try {
      await fs.writeFile(draft, content, { flush: true });
      await fs.rename(draft, file);
    } catch (error) {
      await fs.rm(draft, { force: true });
      throw error;
    }
  }

  return {
    async write(key, content) {
      const file = path.join(root, key);
      await fs.mkdir(path.dirname(file), { recursive: true });
      await place(file, content).catch((error: unknown) => {
        // Another server that was starting on this folder has just cleared the drafts.
        unlessMissing(error);
        return place(file, content);
      });
      await Promise.all([path.dirname(file), root].map(syncFolder));
    },

    async read(key) {
      const handle = await fs.open(path.join(root, key)).catch(unlessMissing);
      return handle && { bytes: (await handle.stat()).size, stream: handle.createReadStream() };
    },

    remove: (key) => fs.unlink(path.join(root, key)).catch(unlessMissing),
  };
}
