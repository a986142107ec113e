import { readdir } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { limits } from '@folds/contract';

import { fetchPhoto, photos, sendFile, uploadPhoto } from '../../../test/photos';
import { startWorld } from '../../../test/world';
import { DAY, HOUR } from '../../platform/clock';

const world = await startWorld();
const { files } = world.server.context;
const photo = await photos.jpeg();
const diskFull = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });

afterEach(() => vi.restoreAllMocks());

const sweep = () => world.runJobs(/photos/);
const wear = (person, avatarPath) => person.attempt('updateMe', { body: { avatarPath } });

const uploadsOf = ({ id }) =>
  world.db.selectFrom('media').select(['path', 'bytes']).where('uploaderId', '=', id).execute();

async function filesOf(path) {
  const names = await readdir(join(world.config.dataDir, 'photos'), { recursive: true });
  return names.filter((name) => name.includes(path.split('/').at(-1)));
}

const statusesFor = async (person, path) => [
  (await fetchPhoto(person, path)).status,
  (await fetchPhoto(person, path, 'thumb')).status,
];

const deleteAccount = ({ id }) =>
  world.server.context.system.transaction((db) =>
    db
      .updateTable('users')
      .set({ deletedAt: world.clock.now(), avatarPath: null })
      .where('id', '=', id)
      .execute()
  );

/** Lets the full size be written, and puts `instead` in place of the thumbnail's write. */
function atSecondWrite(instead) {
  const { write } = files;
  vi.spyOn(files, 'write')
    .mockImplementationOnce(write)
    .mockImplementationOnce((key, content) => instead(() => write(key, content)));
}

const ada = await world.person('Ada');
const ben = await world.person('Ben');

describe('access', () => {
  test('an upload is its uploader’s alone to see and to attach', async () => {
    const path = await uploadPhoto(ada);
    expect(await statusesFor(ada, path)).toEqual([200, 200]);
    expect(await statusesFor(ben, path)).toEqual([404, 404]);
    expect((await world.server.app.inject(path)).statusCode).toBe(401);
    expect((await wear(ben, path)).status).toBe(400);
  });

  test('a browser may not keep a photo', async () => {
    const { headers } = await ada.inject({ method: 'GET', url: await uploadPhoto(ada) });
    expect(headers).toMatchObject({
      'cache-control': 'private, no-store',
      'content-type': 'image/jpeg',
    });
  });

  test('a session that has ended is refused before its file is looked at', async () => {
    const cy = await world.person('Cy');
    await cy.inject({ method: 'DELETE', url: '/auth/session' });
    expect((await sendFile(cy, Buffer.from('not a photo'))).status).toBe(401);
  });
});

describe('uploading', () => {
  test('a repeated key gives the first photo, and refuses a different one', async () => {
    const dee = await world.person('Dee');
    const key = { 'idempotency-key': 'same' };
    const [first, second] = await Promise.all([1, 2].map(() => sendFile(dee, photo, key)));
    expect(second).toEqual(first);
    expect((await sendFile(dee, await photos.png(), key)).status).toBe(409);
    expect(await uploadsOf(dee)).toMatchObject([first.body]);
  });

  test('a failed write is not acknowledged, and its retry finishes the photo', async () => {
    const key = { 'idempotency-key': 'retried' };
    atSecondWrite(() => Promise.reject(diskFull));
    expect((await sendFile(ada, photo, key)).status).toBe(507);
    const { body } = await sendFile(ada, photo, key);
    expect(await statusesFor(ada, body.path)).toEqual([200, 200]);
  });

  test('uploads sent at once cannot pass the account’s limit together', async () => {
    const eve = await world.person('Eve');
    await uploadPhoto(eve, photo);
    const [{ path, bytes }] = await uploadsOf(eve);
    const allButTwo = limits.photoBytesPerAccount - 2 * bytes;
    await world.db
      .updateTable('media')
      .set({ bytes: allButTwo })
      .where('path', '=', path)
      .execute();

    const answers = await Promise.all(Array.from({ length: 8 }, () => sendFile(eve, photo)));
    const codes = answers.map(({ body }) => body.code).filter(Boolean);
    expect(codes).toEqual(Array(6).fill('limit_reached'));
  });
});

describe('the sweep', () => {
  test('gives an upload a day to be attached, and keeps it once it is', async () => {
    const [used, unused] = [await uploadPhoto(ada), await uploadPhoto(ada)];
    await wear(ada, used);
    world.clock.advance(DAY - HOUR);
    await sweep();
    expect(await filesOf(unused)).toHaveLength(2);

    world.clock.advance(2 * HOUR);
    await Promise.all([sweep(), sweep()]);
    expect(await filesOf(unused)).toEqual([]);
    expect(await statusesFor(ada, used)).toEqual([200, 200]);
  });

  test('removes a replaced photo, and a late repeat of its upload does not bring it back', async () => {
    const key = { 'idempotency-key': 'late' };
    const { body } = await sendFile(ada, photo, key);
    await wear(ada, body.path);
    await wear(ada, await uploadPhoto(ada));
    expect(await statusesFor(ada, body.path)).toEqual([404, 404]);
    await sweep();
    expect((await sendFile(ada, photo, key)).body).toEqual(body);
    expect(await filesOf(body.path)).toEqual([]);
  });

  test('keeps a due photo that a record still uses, and stops asking about it', async () => {
    const path = await uploadPhoto(ada);
    await wear(ada, path);
    const thisOne = (row) => row('path', '=', path);
    await world.db
      .updateTable('media')
      .set({ checkAt: world.clock.now() })
      .where(thisOne)
      .execute();
    await sweep();
    expect(await statusesFor(ada, path)).toEqual([200, 200]);
    const rows = await world.db.selectFrom('media').select('checkAt').where(thisOne).execute();
    expect(rows).toEqual([{ checkAt: null }]);
  });

  test('racing an attach, either keeps the photo whole or has the attach refused', async () => {
    for (let round = 0; round < 8; round++) {
      const path = await uploadPhoto(ben);
      world.clock.advance(DAY + HOUR);
      const delay = new Promise((resolve) => setTimeout(resolve, round * 2));
      const [{ status }] = await Promise.all([wear(ben, path), delay.then(sweep)]);
      expect([status, (await filesOf(path)).length]).toBeOneOf([
        [200, 2],
        [400, 0],
      ]);
    }
  });

  test('clears what a failed write left, even if removing it fails at first', async () => {
    const fay = await world.person('Fay');
    atSecondWrite(() => Promise.reject(diskFull));
    await sendFile(fay, photo);
    const [{ path }] = await uploadsOf(fay);

    world.clock.advance(DAY + HOUR);
    vi.spyOn(files, 'remove').mockRejectedValue(diskFull);
    await expect(sweep()).rejects.toBe(diskFull);
    expect(await filesOf(path)).toHaveLength(1);

    vi.restoreAllMocks();
    world.clock.advance(HOUR);
    await sweep();
    expect(await filesOf(path)).toEqual([]);
    expect(await world.db.selectFrom('discardedMedia').selectAll().execute()).toEqual([]);
  });

  test('removes a deleted account’s photos at once, and one still being written later', async () => {
    const gus = await world.person('Gus');
    const [avatar, spare] = [await uploadPhoto(gus), await uploadPhoto(gus)];
    await wear(gus, avatar);
    atSecondWrite(async (write) => {
      await deleteAccount(gus);
      await world.server.context.sweepPhotos();
      await write();
    });
    const late = await uploadPhoto(gus);
    expect([...(await filesOf(avatar)), ...(await filesOf(spare))]).toEqual([]);

    world.clock.advance(HOUR);
    await sweep();
    expect(await filesOf(late)).toEqual([]);
  });
});

test('no foreign key to a photo cascades or is deferred, since the sweep relies on them', async () => {
  const { rows } = await sql`
    select distinct confdeltype, condeferred from pg_constraint where confrelid = 'media'::regclass
  `.execute(world.db);
  expect(rows).toEqual([{ confdeltype: 'a', condeferred: false }]);
});
