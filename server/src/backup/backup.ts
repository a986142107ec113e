import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import type { FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Writable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

import { sql } from 'kysely';

import { photoKey, photoSizes } from '../features/media/photo-files';
import { holdSweep } from '../features/media/sweep-hold';
import type { Db } from '../platform/database/kysely';
import { appliedMigrations } from '../platform/database/migrate';
import { version } from '../platform/package';
import type { JobContext } from '../platform/scheduler';

import { compressor, pack, unpack } from './archive';
import type { Entries } from './archive';
import { columnsByTable, listTables, readSequences, useExactText } from './catalogue';
import type { Table } from './catalogue';
import { MANIFEST, photoEntry, rowsEntry } from './contents';
import type { Manifest } from './contents';

export type BackupSource = Pick<JobContext, 'system' | 'files' | 'clock'>;

const BATCH = sql.lit(2000);

async function* batchesOf(db: Db, { name, columns }: Table): Entries {
  const values = sql.join(columns.map((column) => sql`${sql.id(column)}::text`));
  await sql`declare batches no scroll cursor for
    select to_json(array[${values}])::text as line from ${sql.id(name)}`.execute(db);
  for (let batch = 1; ; batch++) {
    const { rows } = await sql<{ line: string }>`fetch ${BATCH} from batches`.execute(db);
    if (rows.length === 0) break;
    const lines = rows.map(({ line }) => line);
    yield rowsEntry(name, batch, lines);
  }
  await sql`close batches`.execute(db);
}

/** A file with no name, so that nobody else can open it and a crash leaves nothing behind. */
async function openSpool() {
  const file = path.join(tmpdir(), `folds-${randomUUID()}`);
  const handle = await open(file, 'wx+', 0o600);
  await unlink(file);
  return handle;
}

/** Writes every row, as of one instant, to `spool`, and answers what else that instant held. */
async function snapshot(db: Db, spool: FileHandle) {
  await useExactText(db);
  const tables = await listTables(db);
  let batches = 0;
  async function* rows() {
    for (const table of tables) {
      for await (const batch of batchesOf(db, table)) {
        batches++;
        yield batch;
      }
    }
  }
  // The handle's own stream would close it, and it has yet to be read.
  const writer = new Writable({
    write: (chunk: Buffer, _encoding, done) =>
      void spool.appendFile(chunk).then(() => done(), done),
  });
  await pack(rows(), compressor(), writer);

  return {
    batches,
    // Fresh uploads come last, which gives their files the longest to arrive.
    photos: await db
      .selectFrom('media')
      .select(['path', 'attached'])
      .orderBy('attached', 'desc')
      .execute(),
    schema: {
      migrations: await appliedMigrations(db),
      tables: columnsByTable(tables),
      sequences: await readSequences(db),
    },
  };
}

/**
 * The entries of a backup, consistent while people write. The rows go by way of a spool, so that
 * however slowly they are read, the database is held only for as long as it takes to list them.
 */
export async function* backUp({ system, files, clock }: BackupSource): Entries {
  const spool = await openSpool();
  const hold = holdSweep(system.db, clock);
  try {
    await hold.keep();
    const createdAt = clock.now().toISOString();
    const { batches, photos, schema } = await system.db
      .withoutPlugins()
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) => snapshot(db, spool));

    const entries = batches + photos.length * photoSizes.length;
    const manifest: Manifest = { format: 1, release: version, createdAt, entries, ...schema };
    yield { name: MANIFEST, content: Buffer.from(JSON.stringify(manifest)) };
    yield* unpack(spool.createReadStream({ start: 0 }), createGunzip());

    for (const photo of photos) {
      await hold.keep();
      for (const key of photoSizes.map((size) => photoKey(photo.path, size))) {
        const file = await files.read(key);
        if (file) yield photoEntry('photos', key, await buffer(file.stream));
        else yield photoEntry(photo.attached ? 'missing' : 'pending', key);
      }
    }
  } finally {
    await spool.close();
    await hold.release();
  }
}
