import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { makeStorage, onPostgres } from '../../../test/storage';
import { packagePath } from '../package';

async function connectTo(url) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

async function emptyDatabase() {
  const { settings, remove } = await makeStorage();
  onTestFinished(remove);
  return connectTo(settings.DATABASE_URL);
}

test.runIf(onPostgres).each(['missing', 'not yet granted'])(
  'two databases of one server can be set up at once, while the members’ role is %s',
  async (state) => {
    // Other tests are using the real role.
    const role = `folds_test_${randomUUID().slice(0, 8)}`;
    const file = await readFile(packagePath('server/migrations/001_foundation.sql'), 'utf8');
    const foundation = `create table schema_migrations (name text primary key);
      create table schema_migrations_lock (); ${file.replaceAll('folds_member', role)}`;
    const host = await connectTo(process.env.TEST_DATABASE_URL);
    onTestFinished(() => host.query(`drop role if exists ${role}`));
    if (state !== 'missing') await host.query(`create role ${role}`);
    const [first, second] = [await emptyDatabase(), await emptyDatabase()];

    await first.query(`begin; ${foundation}`);
    const following = second.query(foundation);
    const blockers = `select unnest(pg_blocking_pids(${second.processID}))`;
    await expect
      .poll(async () => (await host.query(blockers)).rowCount, { timeout: 10_000 })
      .toBe(1);
    await Promise.all([first.query('commit'), following]);

    await second.query(`set role ${role}`);
    expect((await second.query('select current_user')).rows).toEqual([{ current_user: role }]);
  }
);
