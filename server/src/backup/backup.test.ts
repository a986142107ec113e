import { mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, expect, inject, onTestFinished, test } from 'vitest';

import { contentsAt, contentsOf } from '../../test/contents';
import { photos, uploadPhoto } from '../../test/photos';
import { itemIn, loanAt, on, street } from '../../test/scenes';
import { makeStorage, onPostgres } from '../../test/storage';
import { startWorld } from '../../test/world';
import { photoKey } from '../features/media/photo-files';
import { DAY, HOUR } from '../platform/clock';
import { readConfig } from '../platform/config';
import { kyselyOver } from '../platform/database/kysely';
import { knownMigrations, migrate } from '../platform/database/migrate';
import { openPool } from '../platform/database/pool';
import { createServer } from '../server';

import { readArchive, writeArchive } from './archive';
import { backUp } from './backup';
import { restore } from './restore';

const world = await startWorld();
const { context } = world.server;
const scene = await street(world);
await loanAt('handed_off', scene);
await itemIn(scene.borrower, [scene.fold], `O'Neill "\\n" {a,b} 👨‍👩‍👧 NULL`);
await sql`update users set created_at = '2027-01-02 03:04:05.678901+00'`.execute(world.db);

const folder = await mkdtemp(path.join(tmpdir(), 'folds-test-'));
afterAll(() => rm(folder, { recursive: true }));
const archive = path.join(folder, 'street.tar.gz');
await writeArchive(archive, backUp(context));
const original = await contentsOf(world.db, context.files);

async function target(template?) {
  const { settings, remove } = await makeStorage(template);
  onTestFinished(remove);
  return { settings, config: readConfig({ ...settings }) };
}
const unused = () => target(inject('template'));

async function collect(entries) {
  const all = [];
  for await (const entry of entries) all.push(entry);
  return all;
}

/** A sound archive whose entries have been changed. */
async function edited(change) {
  const file = path.join(folder, 'edited.tar.gz');
  await writeArchive(file, change(await collect(readArchive(archive))));
  return file;
}
const withManifest = (change) =>
  edited(([{ name, content }, ...rest]) => {
    const manifest = JSON.parse(content);
    return [
      { name, content: Buffer.from(JSON.stringify({ ...manifest, ...change(manifest) })) },
      ...rest,
    ];
  });

test('every row, sequence, photo, trigger and foreign key comes back the same', async () => {
  const { settings, config } = await target();
  await restore(config, archive);
  expect(await contentsAt(settings)).toEqual(original);
  expect(original.tables.users[0]).toContain('03:04:05.678901');
  expect(Object.keys(original.photos)).toHaveLength(4);
  expect((await stat(archive)).mode & 0o777).toBe(0o600);

  await expect(restore(config, archive)).rejects.toThrow('already has accounts');
  expect(await contentsAt(settings)).toEqual(original);
});

test.runIf(onPostgres)('data moves from PostgreSQL to the embedded database and back', async () => {
  const { settings, config } = await unused();
  const embedded = { FOLDS_DATA_DIR: path.join(folder, 'embedded') };
  await restore(readConfig(embedded), archive);
  const server = await createServer(readConfig(embedded));
  const moved = path.join(folder, 'moved.tar.gz');
  await writeArchive(moved, backUp(server.context)).finally(() => server.app.close());
  await restore(config, moved);
  expect(await contentsAt(settings)).toEqual(original);
});

test('a cut or a changed byte anywhere is refused before anything is made', async () => {
  const whole = await readFile(archive);
  const file = path.join(folder, 'damaged.tar.gz');
  const config = readConfig({ FOLDS_DATA_DIR: path.join(folder, 'never') });
  // The first ten bytes are gzip's header, which says nothing about the contents.
  const place = fc.integer({ min: 10, max: whole.length - 1 });
  await fc.assert(
    fc.asyncProperty(place, fc.boolean(), async (at, cut) => {
      await writeFile(file, cut ? whole.subarray(0, at) : whole.with(at, whole[at] ^ 0xff));
      await expect(restore(config, file)).rejects.toThrow('cut short, damaged');
    }),
    {
      seed: 1,
      numRuns: 60,
      examples: [
        [0, true],
        [whole.length - 1, true],
      ],
    }
  );
  expect(await readdir(folder)).not.toContain('never');
});

test.each([
  ['lacks an entry', (all) => all.slice(0, -1)],
  [
    'leads out of the store',
    (all) => all.with(-1, { ...all.at(-1), name: 'photos/../../out.jpg' }),
  ],
  ['has no manifest', (all) => all.slice(1)],
])('an archive that %s is refused', async (_, change) => {
  const config = readConfig({ FOLDS_DATA_DIR: path.join(folder, 'never') });
  await expect(restore(config, await edited(change))).rejects.toThrow('not a Folds backup');
});

test('a backup from a newer release, or of other tables, is refused', async () => {
  const { config } = await unused();
  const newer = await withManifest(({ migrations }) => ({ migrations: [...migrations, '999_x'] }));
  await expect(restore(config, newer)).rejects.toThrow('newer release');
  const other = await withManifest(({ tables }) => ({ tables: { ...tables, pets: ['id'] } }));
  await expect(restore(config, other)).rejects.toThrow('tables differ');
});

test('a backup from an older release is loaded under its own schema, then migrated', async () => {
  const old = await target();
  const { pool, close } = await openPool(old.config);
  const db = kyselyOver(pool);
  await migrate(
    db,
    (await knownMigrations()).find((name) => name.endsWith('_media'))
  );
  await db.insertInto('users').values({ displayName: 'Early Eve' }).execute();
  const file = path.join(folder, 'old.tar.gz');
  await writeArchive(file, backUp({ ...context, system: { db } })).finally(close);

  await expect(restore((await unused()).config, file)).rejects.toThrow('older release');
  const { settings, config } = await target();
  await restore(config, file);
  const { tables } = await contentsAt(settings);
  expect(tables.users).toEqual([expect.stringContaining('Early Eve')]);
  expect(Object.keys(tables)).toEqual(Object.keys(original.tables));
});

test('a restore that fails at its last step leaves nothing, and can be run again', async () => {
  const { settings, config } = await unused();
  const before = await contentsAt(settings);
  const orphaned = await edited((all) =>
    all.map((entry) =>
      entry.name.startsWith('rows/users/') ? { ...entry, content: Buffer.from('[]') } : entry
    )
  );
  await expect(restore(config, orphaned)).rejects.toThrow('foreign key');
  expect((await contentsAt(settings)).tables).toEqual(before.tables);
  const files = await readdir(path.join(config.dataDir, 'photos'), { recursive: true });
  expect(files.filter((file) => file.endsWith('.jpg'))).toEqual([]);

  await restore(config, archive);
  expect(await contentsAt(settings)).toEqual(original);
});

test('while a slow reader has a backup open, people write and no photo of it is swept', async () => {
  const item = await itemIn(scene.owner, [scene.fold], 'Ladder');
  const key = photoKey(item.photoPath, 'full');
  const entries = backUp(context);
  await entries.next();

  await scene.owner.call('deleteItem', on(item));
  await itemIn(scene.owner, [scene.fold], 'Latecomer');
  await world.runJobs(/sweep/);
  const rest = await collect(entries);
  const items = rest.find(({ name }) => name.startsWith('rows/items/')).content.toString();
  expect([items.includes('Ladder'), items.includes('Latecomer')]).toEqual([true, false]);
  expect(rest.map(({ name }) => name)).toContain(`photos/${key}`);

  await world.runJobs(/sweep/);
  expect(await context.files.read(key)).toBeUndefined();
});

test('an upload whose files have not arrived is not taken for a lost photo', async () => {
  const unsaved = photoKey(await uploadPhoto(scene.owner), 'thumb');
  const lost = photoKey((await itemIn(scene.owner, [scene.fold])).photoPath, 'thumb');
  await Promise.all([unsaved, lost].map(context.files.remove));
  expect((await collect(backUp(context))).map(({ name }) => name)).toEqual(
    expect.arrayContaining([`pending/${unsaved}`, `missing/${lost}`])
  );
});

test.skipIf(onPostgres)('seven dailies are kept, share their photos, and restore', async () => {
  const backups = path.join(world.config.dataDir, 'backups');
  const shared = async () =>
    (await readdir(path.join(backups, 'photos'), { recursive: true })).filter((f) => f.length > 64);
  await uploadPhoto(scene.owner, await photos.cmyk());

  world.clock.set('2030-05-01T01:00:00Z');
  await world.runJobs(/daily backup/);
  const first = await shared();
  await world.runJobs(/sweep/);
  for (let day = 0; day < 7; day++) {
    expect(await shared()).toEqual(first);
    world.clock.advance(DAY);
    await world.runJobs(/daily backup/);
  }
  expect((await shared()).length).toBeLessThan(first.length);
  const kept = (await readdir(backups)).filter((name) => name !== 'photos');
  expect(kept).toEqual([2, 3, 4, 5, 6, 7, 8].map((day) => `2030-05-0${day}.tar.gz`));

  const newest = path.join(backups, kept.at(-1));
  const { mtimeMs } = await stat(newest);
  world.clock.advance(HOUR);
  await world.runJobs(/daily backup/);
  expect(await stat(newest)).toMatchObject({ mtimeMs });

  const { settings, config } = await unused();
  await restore(config, newest);
  expect(await contentsAt(settings)).toEqual(await contentsOf(world.db, context.files));

  const [rotten] = await shared();
  await writeFile(path.join(backups, 'photos', rotten), 'rot');
  const second = await unused();
  await rename(path.join(backups, 'photos'), path.join(backups, 'elsewhere'));
  await expect(restore(second.config, newest)).rejects.toThrow('needs its photos');
  await rename(path.join(backups, 'elsewhere'), path.join(backups, 'photos'));
  await restore(second.config, newest);
  const [whole, spoilt] = [await contentsAt(settings), await contentsAt(second.settings)];
  expect(spoilt.tables).toEqual(whole.tables);
  const sound = Object.entries(whole.photos).filter(([, hash]) => !rotten.endsWith(hash));
  expect(spoilt.photos).toEqual(Object.fromEntries(sound));
});
