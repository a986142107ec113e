import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { limits } from '@folds/contract';

import { photos, picture, sendFile } from '../../../test/photos';
import { crowd } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

import { LEAST_PACE } from './receive';
import { createWaitingRoom, ROOM_BYTES, SHARE_BYTES } from './waiting-room';

const world = await startWorld();
const origin = await world.server.app.listen({ host: '127.0.0.1', port: 0 });
const [ada, ben] = await crowd(world, 2);
const photo = await photos.jpeg();

/** Room is taken by the stated length, so no large file is needed. */
const sendLargest = async (person) =>
  (await sendFile(person, photo, { 'content-length': limits.photoBytes })).status;

test('a full room refuses at once, and has space again when a stay ends, even badly', async () => {
  const room = createWaitingRoom();
  let fail;
  const stay = new Promise((_, reject) => (fail = reject));
  const stays = Array.from({ length: ROOM_BYTES / SHARE_BYTES }, (_, user) =>
    room(`user ${user}`, SHARE_BYTES, () => stay)
  );
  const enter = (user) => room(user, 1, async () => 'in').catch(({ code }) => code);
  expect([await enter('user 0'), await enter('another')]).toEqual(['too_often', 'unavailable']);

  fail(new Error('Damaged'));
  await Promise.allSettled(stays);
  expect([await enter('user 0'), await enter('another')]).toEqual(['in', 'in']);
});

test('uploads that wait to be decoded use up their sender’s share, and hold up nobody', async () => {
  let decode;
  const decoding = new Promise((resolve) => (decode = resolve));
  const header = await sharp(photo).metadata();
  const held = vi.spyOn(sharp.prototype, 'metadata').mockReturnValue(decoding.then(() => header));
  const fitting = Math.floor(SHARE_BYTES / limits.photoBytes);
  const waiting = Array.from({ length: fitting }, () => sendLargest(ada));
  await vi.waitUntil(() => held.mock.calls.length === fitting, 60_000);
  held.mockRestore();

  expect([await sendLargest(ada), await sendLargest(ben)]).toEqual([429, 201]);
  await ada.call('createFold', { body: { name: 'Meanwhile', kind: 'other' } });

  decode();
  expect(await Promise.all(waiting)).toEqual(Array(fitting).fill(201));
  expect(await sendLargest(ada)).toBe(201);
});

/** Starts the largest upload over a real connection, and gives both of its ends. */
async function beginUpload() {
  const { authorization } = (await ada.inject({ url: '/me' })).raw.req.headers;
  const headers = {
    authorization,
    'content-type': 'multipart/form-data; boundary=edge',
    'content-length': limits.photoBytes,
  };
  const upload = httpRequest(`${origin}/media`, { method: 'POST', headers });
  upload.on('error', () => {});
  upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nab');
  const [arrived] = await once(world.server.app.server, 'request');
  return { upload, arrived };
}

test('an upload that is cut off gives its room back', async () => {
  // Some end before the server starts to read them, and some after.
  for (const waitsForServer of [false, false, true, true]) {
    const { arrived } = await beginUpload();
    expect(arrived.socket.remoteAddress).toBe('127.0.0.1');
    if (waitsForServer) await vi.waitUntil(() => arrived.readableDidRead, 60_000);
    arrived.socket.destroy();
    await new Promise((resolve) => arrived.once('close', resolve));
    await ada.call('getMe');
  }
  await expect.poll(() => sendLargest(ada), { timeout: 20_000 }).toBe(201);
});

test('an upload that only trickles loses its room, and a slow one keeps it', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const [slow, trickling] = [await beginUpload(), await beginUpload()];
  async function send({ upload, arrived }, bytes) {
    while (!arrived.readableDidRead) await pause(5);
    const total = arrived.socket.bytesRead + bytes;
    upload.write(Buffer.alloc(bytes));
    while (arrived.socket.bytesRead < total) await pause(5);
  }
  const dropped = () => [slow, trickling].map(({ arrived }) => arrived.socket.destroyed);

  await send(slow, LEAST_PACE.bytes);
  await send(trickling, 1);
  expect(await sendLargest(ada)).toBe(429);
  vi.advanceTimersByTime(LEAST_PACE.periodMs);
  expect(dropped()).toEqual([false, true]);
  vi.advanceTimersByTime(LEAST_PACE.periodMs);
  expect(dropped()).toEqual([true, true]);

  vi.useRealTimers();
  await expect.poll(() => sendLargest(ada), { timeout: 20_000 }).toBe(201);
});

test('requests are answered while photos decode, which leaves threads for other work', async () => {
  const large = await picture(4000, 3000).png({ compressionLevel: 1 }).toBuffer();
  let uploading = true;
  const uploads = Promise.all(Array.from({ length: 6 }, () => sendFile(ada, large)));
  void uploads.finally(() => (uploading = false));

  const decodesAtEachAnswer = [];
  while (uploading) {
    await pause(5);
    await ben.call('getMe');
    decodesAtEachAnswer.push(sharp.counters().process);
  }
  const nodeThreads = 4;
  expect(Math.max(...decodesAtEachAnswer)).toBeGreaterThan(0);
  expect(Math.max(...decodesAtEachAnswer)).toBeLessThan(nodeThreads);
  expect((await uploads).map(({ status }) => status)).toEqual(Array(6).fill(201));
});
