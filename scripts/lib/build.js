import fs from 'node:fs';
import path from 'node:path';

import { server } from './build-server.js';
import { web } from './build-web.js';
import { refresh } from './output.js';
import { root, say } from './run.js';

/** Brings dist/ up to date. Two exports in one checkout spoil each other, so builds take turns. */
export async function build({ quick = false, serverOnly = false } = {}) {
  const { tryLock, waitForLock } = await import('fs-native-extensions');
  fs.mkdirSync(path.join(root, 'dist'), { recursive: true });
  const lock = fs.openSync(path.join(root, 'dist', '.lock'), 'a');
  if (!tryLock(lock)) {
    say('Waiting for another build to finish…');
    await waitForLock(lock);
  }
  await refresh(server);
  if (!serverOnly) await refresh(web(quick));
  fs.closeSync(lock);
}
