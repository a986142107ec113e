import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll, expect, inject, onTestFinished, test, vi } from 'vitest';

import { runFolds, startFolds } from '../../test/command';
import { makeStorage, onPostgres } from '../../test/storage';
import { systemClock } from '../platform/clock';
import { readConfig } from '../platform/config';
import { openDatabase } from '../platform/database/database';
import { openPool } from '../platform/database/pool';
import { packagePath } from '../platform/package';

import { explainOpening } from './explain';
import { announce } from './serve';

const storage = await makeStorage(inject('template'));
afterAll(storage.remove);

async function refusal(settings) {
  const { message, code } = await runFolds({ ...storage.settings, ...settings }, 'serve');
  expect(code).toBe(1);
  expect(message.trim().split('\n')).toHaveLength(1);
  return message;
}

/** A port of our own that hangs up on whoever connects. */
async function heldPort() {
  const holder = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(holder, 'listening');
  onTestFinished(() => void holder.close());
  return String(holder.address().port);
}

test('it says where it is and what it ignores, and finishes a request before it stops', async () => {
  const { child, origin, output } = await startFolds({
    ...storage.settings,
    FOLDS_SIGN_UP: 'invite',
  });
  expect(output).toContain(storage.settings.FOLDS_DATA_DIR);
  expect(output).toContain('FOLDS_SIGN_UP is ignored');

  const socket = net.connect(Number(new URL(origin).port), '127.0.0.1');
  socket.write(
    'POST /auth/session HTTP/1.1\r\nhost: folds\r\nexpect: 100-continue\r\n' +
      'content-type: application/x-www-form-urlencoded\r\ncontent-length: 3\r\n\r\n'
  );
  await once(socket, 'data');
  const exited = once(child, 'exit');
  child.kill('SIGTERM');
  setTimeout(() => socket.write('a=b'), 300);
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400/);
  expect(await exited).toEqual([0, null]);
});

test('a bad setting is named', async () => {
  expect(await refusal({ PORT: 'eighty' })).toContain('PORT must be a number');
});

test('a port in use is named', async () => {
  const PORT = await heldPort();
  expect(await refusal({ PORT })).toContain(`Port ${PORT} is in use`);
});

test('a data folder that cannot be written is named', async () => {
  const FOLDS_DATA_DIR = packagePath('package.json', 'data');
  expect(await refusal({ FOLDS_DATA_DIR })).toContain(`cannot write to ${FOLDS_DATA_DIR}`);
});

test('a database that does not answer is named, and its password is not', async () => {
  const DATABASE_URL = `postgres://folds:hunter2@127.0.0.1:${await heldPort()}/folds`;
  const message = await refusal({ DATABASE_URL });
  expect(message).toContain('cannot use the database in DATABASE_URL');
  expect(message).not.toContain('hunter2');
});

test('a database password with a # in it is explained', async () => {
  const config = readConfig({
    DATABASE_URL: `postgres://folds:a#b@127.0.0.1:${await heldPort()}/folds`,
  });
  const error = await openDatabase(config, systemClock).catch((thrown) => thrown);
  expect(explainOpening(error, config).message).toContain('write # as %23');
});

test('a database account with too few rights is told which it needs', () => {
  const config = readConfig({ DATABASE_URL: 'postgres://folds@127.0.0.1/folds' });
  const error = Object.assign(new Error('permission denied to create role'), { code: '42501' });
  expect(explainOpening(error, config).message).toMatch(/folds_member.+permission denied/);
});

test('listening to the network with no public address is called a dead end', () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  announce(readConfig({ HOST: '0.0.0.0' }), 'http://127.0.0.1:8787');
  expect(log).toHaveBeenCalledWith(expect.stringContaining('set FOLDS_PUBLIC_URL'));
});

test('a photo store that does not answer is named', async () => {
  const message = await refusal({
    FOLDS_S3_ENDPOINT: `http://127.0.0.1:${await heldPort()}`,
    FOLDS_S3_BUCKET: 'photos',
    FOLDS_S3_ACCESS_KEY_ID: 'folds',
    FOLDS_S3_SECRET_ACCESS_KEY: 'secret',
  });
  expect(message).toContain('cannot write to the bucket "photos"');
});

test.skipIf(onPostgres)('a data folder that another server has open is named', async () => {
  onTestFinished((await openPool(readConfig(storage.settings))).close);
  expect(await refusal({})).toContain(`already using ${storage.settings.FOLDS_DATA_DIR}`);
});

test('data from a newer release is named', async () => {
  const { settings, remove } = await makeStorage(inject('template'));
  onTestFinished(remove);
  const { pool, close } = await openPool(readConfig(settings));
  await pool.query(`insert into schema_migrations values ('999_future', '2999')`).finally(close);
  expect(await refusal(settings)).toContain('written by a newer release');
});
