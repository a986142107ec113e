import { once } from 'node:events';
import { cp, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, inject, onTestFinished, test } from 'vitest';

import { runFolds, startFolds } from '../../test/command';
import { overHttp, refreshTokens, signInOnPages } from '../../test/sign-in-pages';
import { makeStorage } from '../../test/storage';
import { readConfig } from '../platform/config';

import { backUpTo, restoreFrom } from './host';
import { answerHost, askServer } from './host-socket';

const folder = await mkdtemp(path.join(tmpdir(), 'folds-test-'));
afterAll(() => rm(folder, { recursive: true }));

async function newStorage() {
  const { settings, remove } = await makeStorage(inject('template'));
  onTestFinished(remove);
  return settings;
}

test('commands work while the server runs and after it is killed, and a backup restores', async () => {
  const settings = await newStorage();
  const { child, origin } = await startFolds(settings);
  const account = { username: 'ada', password: 'correct horse', screen: 'create' };
  const tokens = await signInOnPages(overHttp(origin), account);

  // With no other setting, the command still finds the server, which knows its own address.
  const reset = await runFolds(
    { FOLDS_DATA_DIR: settings.FOLDS_DATA_DIR },
    'reset-password',
    'Ada'
  );
  const link = new URL(reset.output);
  expect(link.port).toBe(new URL(origin).port);
  expect(reset.message).toContain('FOLDS_PUBLIC_URL is not set');
  expect((await overHttp(origin)(link.pathname + link.search, {})).status).toBe(200);

  const file = path.join(folder, 'backup.tar.gz');
  const backup = await runFolds(settings, 'backup', file);
  expect(backup).toEqual({
    code: 0,
    message: expect.stringContaining('Backing up: 100%'),
    output: `Saved 1 account and 0 photo files in ${file}.\n`,
  });

  child.kill('SIGKILL');
  await once(child, 'exit');
  expect(await runFolds(settings, 'show', 'ada')).toMatchObject({
    code: 0,
    output: expect.stringContaining('Folds: none'),
  });

  const moved = await newStorage();
  expect(await runFolds(moved, 'restore', file)).toMatchObject({ code: 0 });
  const restored = await startFolds(moved);
  expect((await refreshTokens(overHttp(restored.origin), tokens.refresh_token)).status).toBe(200);
});

test('a backup of a folder with no data is refused, and leaves no file', async () => {
  const empty = await mkdtemp(path.join(folder, 'empty-'));
  expect(await runFolds({ FOLDS_DATA_DIR: empty }, 'backup', `${empty}/b.tar.gz`)).toMatchObject({
    code: 1,
    message: `There is no Folds data in ${empty}: give this command the server’s settings.\n`,
  });
  expect(await readdir(empty)).toEqual([]);
});

test.each([
  [backUpTo, '', 'is a folder: name a file'],
  [backUpTo, 'absent/b.tar.gz', 'b.tar.gz: no such file or directory.'],
  [restoreFrom, 'absent.tar.gz', 'absent.tar.gz: no such file or directory.'],
  [restoreFrom, '', ': it is a folder.'],
])('a slip in the archive’s name is told in words (%#)', async (command, name, told) => {
  const config = readConfig({ FOLDS_DATA_DIR: folder });
  await expect(command(config, path.join(folder, name))).rejects.toThrow(told);
});

async function* echo(words) {
  yield { name: 'output', content: Buffer.from(words.join(' ')) };
  throw new Error('That was all.');
}

test.each([
  ['short', 'data'],
  ['too long for a socket', 'long'.repeat(40)],
])(
  'the socket is private, and replaces a stale one, in a folder whose path is %s',
  async (_, name) => {
    const dataDir = path.join(folder, name);
    await cp(import.meta.filename, path.join(dataDir, 'host', 'socket'));
    expect(await askServer(dataDir, ['show'])).toBeUndefined();

    const stop = await answerHost(dataDir, echo);
    const stopSecond = await answerHost(dataDir, echo);
    await stopSecond();
    expect((await stat(path.join(dataDir, 'host'))).mode & 0o777).toBe(0o700);
    const answer = await askServer(dataDir, ['show', 'ada']);
    expect(String((await answer.next()).value.content)).toBe('show ada');
    await expect(answer.next()).rejects.toThrow('That was all.');

    await stop();
    expect(await askServer(dataDir, ['show'])).toBeUndefined();
  }
);
