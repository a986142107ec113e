import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { text } from 'node:stream/consumers';

import { afterAll, expect, inject, onTestFinished, test, vi } from 'vitest';

import { makeStorage } from '../../test/storage';
import { packagePath } from '../platform/package';

const storage = await makeStorage(inject('template'));
afterAll(storage.remove);

function serve(settings = {}) {
  const args = ['--import', 'tsx', packagePath('server/src/cli/main.ts'), 'serve'];
  const env = { ...storage.settings, PORT: '0', ...settings };
  const child = spawn(process.execPath, args, { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function refusal(settings) {
  const child = serve(settings);
  const [message, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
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

test('it says where it is, and finishes a request under way before it stops', async () => {
  const child = serve();
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  const ready = /Folds is ready at http:\/\/127\.0\.0\.1:(\d+)\/app/;
  const [, port] = await vi.waitUntil(() => ready.exec(output), { timeout: 90_000 });
  expect(output).toContain(storage.settings.FOLDS_DATA_DIR);

  const socket = net.connect(Number(port), '127.0.0.1');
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

test('a photo store that does not answer is named', async () => {
  const message = await refusal({
    FOLDS_S3_ENDPOINT: `http://127.0.0.1:${await heldPort()}`,
    FOLDS_S3_BUCKET: 'photos',
    FOLDS_S3_ACCESS_KEY_ID: 'folds',
    FOLDS_S3_SECRET_ACCESS_KEY: 'secret',
  });
  expect(message).toContain('cannot write to the bucket "photos"');
});
