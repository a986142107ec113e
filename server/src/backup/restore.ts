import { mkdir } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import type { Config } from '../platform/config';
import { kyselyOver } from '../platform/database/kysely';
import type { Db } from '../platform/database/kysely';
import { appliedMigrations, knownMigrations, migrate } from '../platform/database/migrate';
import { openPool } from '../platform/database/pool';
import { HostError } from '../platform/errors';
import type { FileStore } from '../platform/files/file-store';
import { openFiles } from '../platform/files/open-files';

import type { Entries } from './archive';
import { columnsByTable, listForeignKeys, listTables, useExactText } from './catalogue';
import type { Table } from './catalogue';
import { identify } from './contents';
import type { Manifest } from './contents';
import { readBackup, verify } from './verify';

/** Sees each pass over the backup go by, to show how far it has got. */
type Watch = (pass: 'Checking' | 'Restoring', entries: Entries) => Entries;

const startsWith = (names: string[], first: string[]) =>
  first.every((name, index) => names[index] === name);

/** A server that nobody has signed up to holds only its own keys, and so counts as empty. */
async function requireEmpty(db: Db) {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
    throw new HostError(
      'This Folds already has accounts: restore into a new FOLDS_DATA_DIR or an empty database.'
    );
  }
}

/** Gives the target the schema that the backup was made under. Later migrations follow the rows. */
async function matchSchema(db: Db, { migrations }: Manifest) {
  const applied = await appliedMigrations(db);
  if (applied.length > 0) await requireEmpty(db);
  if (!startsWith(migrations, applied)) {
    throw new HostError(
      'This backup is from an older release: restore it where no server has been started yet.'
    );
  }
  await migrate(db, migrations.at(-1));
}

function insertRows(db: Db, { name, columns, types }: Table, rows: Buffer) {
  const values = types.map((type, index) => sql.raw(`(line ->> ${index})::${type}`));
  return sql`
    insert into ${sql.id(name)} (${sql.join(columns.map((column) => sql.id(column)))})
    overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${rows.toString()}::text::jsonb) line
  `.execute(db);
}

/**
 * Runs `fill` on empty tables with no triggers, whose effects the rows already hold, and no foreign
 * keys, which run in circles. Putting the keys back checks every row. An owner may do all of this.
 */
async function withBareTables(db: Db, tables: Table[], fill: () => Promise<void>) {
  const foreignKeys = await listForeignKeys(db);
  const names = tables.map(({ name }) => sql.id(name));
  await sql`lock table ${sql.join(names)}`.execute(db);
  await requireEmpty(db);

  for (const { drop } of foreignKeys) await sql.raw(drop).execute(db);
  await sql`truncate ${sql.join(names)} restart identity`.execute(db);
  for (const name of names) await sql`alter table ${name} disable trigger user`.execute(db);
  await fill();
  for (const name of names) await sql`alter table ${name} enable trigger user`.execute(db);
  for (const { add } of foreignKeys) await sql.raw(add).execute(db);
  await sql`analyze ${sql.join(names)}`.execute(db);
}

/** One transaction, which commits only after the last photo is stored. */
async function load(db: Db, files: FileStore, manifest: Manifest, entries: Entries) {
  const addedKeys: string[] = [];
  async function store(key: string, content: Buffer) {
    // The store may be the one that the backup came from, and what it already had must stay.
    const existing = await files.read(key);
    if (existing) existing.stream.destroy();
    else addedKeys.push(key);
    await files.write(key, content);
  }

  await db.transaction().execute(async (db) => {
    await useExactText(db);
    const tables = await listTables(db);
    if (!isDeepStrictEqual(columnsByTable(tables), manifest.tables)) {
      throw new HostError(
        `This backup’s tables differ from those here: restore it with Folds ${manifest.release}.`
      );
    }
    await withBareTables(db, tables, async () => {
      for await (const entry of entries) {
        const held = identify(entry);
        const table = tables.find(({ name }) => name === held?.table);
        if (table) await insertRows(db, table, entry.content);
        if (held?.folder === 'photos') await store(held.key, entry.content);
      }
      for (const [name, value] of Object.entries(manifest.sequences)) {
        await sql`select setval(quote_ident(${name}), ${value})`.execute(db);
      }
    }).catch(async (error: unknown) => {
      for (const key of addedKeys) await files.remove(key).catch(() => {});
      throw error;
    });
  });
}

/** Checks the whole backup, and only then opens the target. A failure leaves the target empty. */
export async function restore(config: Config, file: string, watch: Watch = (_, all) => all) {
  const manifest = await verify(file, watch('Checking', readBackup(file)));
  if (!startsWith(await knownMigrations(), manifest.migrations)) {
    throw new HostError(
      `This backup was made by a newer release of Folds (${manifest.release}): upgrade to restore it.`
    );
  }

  await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
  const { pool, close } = await openPool(config);
  try {
    const db = kyselyOver(pool).withoutPlugins();
    await matchSchema(db, manifest);
    await load(db, await openFiles(config), manifest, watch('Restoring', readBackup(file)));
    await migrate(db);
  } finally {
    await close();
  }
  return manifest;
}
