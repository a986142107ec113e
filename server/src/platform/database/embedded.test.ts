import fs from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { makeStorage, onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';

import { openEmbedded } from './embedded';

describe.skipIf(onPostgres)('the embedded database', async () => {
  if (onPostgres) return;
  const world = await startWorld();

  test('syncs to disk for each change, and not for a read', async () => {
    const ada = await world.person();
    const fsync = vi.spyOn(fs, 'fsyncSync');
    onTestFinished(() => fsync.mockRestore());
    for (const displayName of ['One', 'Two', 'Three']) {
      await ada.call('getMe');
      expect(fsync).not.toHaveBeenCalled();
      await ada.call('updateMe', { body: { displayName } });
      expect(fsync).toHaveBeenCalled();
      fsync.mockClear();
    }
  });

  test('refuses a second server on its folder', async () => {
    await expect(openEmbedded(world.config.dataDir)).rejects.toThrow('already using');
  });

  test('is vacuumed and checkpointed by a job', async () => {
    const progress = sql`select checkpoint_lsn::text,
      pg_stat_get_vacuum_count('users'::regclass) as vacuums from pg_control_checkpoint()`;
    const [before] = (await progress.execute(world.db)).rows;
    await world.runJobs(/vacuum/);
    const [after] = (await progress.execute(world.db)).rows;
    expect(after.checkpointLsn).not.toBe(before.checkpointLsn);
    expect(after.vacuums).toBe(before.vacuums + 1);
  });

  test('recovers by itself after a full disk has stopped it dead', async () => {
    const ada = await world.person('Ada');
    const write = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error('No space'), { code: 'ENOSPC' });
    });
    const refused = await ada
      .attempt('updateMe', { body: { displayName: 'Lost' } })
      .finally(() => write.mockRestore());
    expect(refused).toMatchObject({ status: 507, body: { code: 'storage_full' } });

    expect(await ada.call('getMe')).toMatchObject({ displayName: 'Ada' });
    await ada.call('updateMe', { body: { displayName: 'Kept' } });
    await world.restart();
    expect(await ada.call('getMe')).toMatchObject({ displayName: 'Kept' });
  });

  test('explains a folder from another PostgreSQL version, and lets go of its lock', async () => {
    const { settings, remove } = await makeStorage();
    onTestFinished(remove);
    const folder = path.join(settings.FOLDS_DATA_DIR, 'database');
    fs.mkdirSync(folder);
    fs.writeFileSync(path.join(folder, 'PG_VERSION'), '16\n');
    const open = () => openEmbedded(settings.FOLDS_DATA_DIR);
    await expect(open()).rejects.toThrow('written by PostgreSQL 16');
    await expect(open()).rejects.toThrow('written by PostgreSQL 16');
  });
});
