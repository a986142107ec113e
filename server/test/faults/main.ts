// npm run faults [PROOF…]: breaks servers that it starts itself, and checks that nothing is lost.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { contentsAt } from '../contents';
import { sendMalformed } from '../malformed';

import { startLoad } from './load';
import { folds, newFolder, smallDisk, startPostgres, startServer } from './stage';

async function survived(load, server, expected) {
  const changes = await load.audit();
  assert.deepEqual(Object.keys(load.failures), [expected], server.log.slice(-3000));
  return `${changes} changes answered and kept; ${load.failures[expected]} calls got ${expected}`;
}

const proofs = {
  async kill() {
    const server = await startServer();
    const load = await startLoad(server);
    for (let kills = 0; kills < 50; kills++) {
      await load.progress(5 + ((kills * 7) % 20));
      await server.stop('SIGKILL');
      await server.start();
    }
    return `50 kills; ${await survived(load, server, 'no answer')}`;
  },

  async postgres() {
    const postgres = await startPostgres();
    const server = await startServer({ DATABASE_URL: postgres.url });
    const load = await startLoad(server);
    for (const mode of ['fast', 'immediate', 'fast', 'immediate']) {
      await load.progress(100);
      postgres.stop(mode);
      await sleep(500);
      postgres.start();
    }
    await load.progress(100);
    return `4 restarts; ${await survived(load, server, '503')}`;
  },

  async disk() {
    const disk = smallDisk();
    const server = await startServer({ FOLDS_DATA_DIR: disk.folder });
    const load = await startLoad(server);
    for (let times = 0; times < 3; times++) {
      await load.progress(50);
      disk.fill();
      await sleep(3000);
      disk.free();
    }
    await load.progress(50);
    return `3 times full; ${await survived(load, server, '507')}`;
  },

  async backup() {
    const server = await startServer();
    const load = await startLoad(server);
    await load.progress(400);
    await load.audit();
    const before = await contentsAt(server.settings);
    const archive = path.join(newFolder(), 'backup.tar.gz');
    folds(server.settings, 'backup', archive);
    fs.rmSync(server.settings.FOLDS_DATA_DIR, { recursive: true });

    const onPostgres = { FOLDS_DATA_DIR: newFolder(), DATABASE_URL: (await startPostgres()).url };
    for (const target of [server.settings, onPostgres]) {
      folds(target, 'restore', archive);
      assert.deepEqual(await contentsAt(target), before);
    }
    const tables = Object.values(before.tables);
    const files = Object.keys(before.photos).length;
    return `${tables.length} tables, ${tables.flat().length} rows and ${files} photo files equal on both`;
  },

  async malformed() {
    const server = await startServer();
    const { operations, refused, statuses, faults } = await sendMalformed(server.origin, 10_000);
    await server.stop();
    assert.deepEqual(faults, []);
    return `${refused} refused by ${operations} operations; answers ${JSON.stringify(statuses)}`;
  },
};

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(proofs)) {
  assert(name in proofs, `The proofs are ${Object.keys(proofs).join(', ')}.`);
  console.log(`${name}: ${await proofs[name]()}`);
}
