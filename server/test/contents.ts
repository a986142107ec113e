import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { sql } from 'kysely';

import { photoKey, photoSizes } from '../src/features/media/photo-files';
import { readConfig } from '../src/platform/config';
import { kyselyOver } from '../src/platform/database/kysely';
import type { Db } from '../src/platform/database/kysely';
import { openPool } from '../src/platform/database/pool';
import type { FileStore } from '../src/platform/files/file-store';
import { openFiles } from '../src/platform/files/open-files';

/** Every row, sequence and photo file of a server, read without any of the backup's own code. */
export async function contentsOf(db: Db, files: FileStore) {
  const lines = async (query: string) =>
    db.transaction().execute(async (db) => {
      await sql`set local time zone 'UTC'`.execute(db);
      const { rows } = await sql.raw<{ line: string }>(query).execute(db);
      return rows.map(({ line }) => line).sort();
    });

  const tables: Record<string, string[]> = {};
  for (const name of await lines(`
    select tablename as line from pg_tables
    where schemaname = 'public' and tablename not like 'schema_migrations%'`)) {
    tables[name] = await lines(`select to_jsonb(t)::text as line from ${name} t`);
  }

  const photos: Record<string, string> = {};
  for (const path of await lines('select path as line from media')) {
    for (const key of photoSizes.map((size) => photoKey(path, size))) {
      const file = await files.read(key);
      if (!file) continue;
      const content = await buffer(file.stream);
      photos[key] = createHash('sha256').update(content).digest('hex');
    }
  }

  return {
    tables,
    photos,
    sequences: await lines(
      `select concat(sequencename, ' ', last_value) as line from pg_sequences`
    ),
    guards: await lines(`
      select concat(tgrelid::regclass, ' ', tgname, ' ', tgenabled) as line
      from pg_trigger where not tgisinternal
      union all select concat(conname, ' ', condeferred, ' ', confdeltype, ' ', convalidated)
      from pg_constraint where contype = 'f'`),
  };
}

/** The same, for a server that is not running. */
export async function contentsAt(settings: object) {
  const config = readConfig({ ...settings });
  const { pool, close } = await openPool(config);
  return contentsOf(kyselyOver(pool), await openFiles(config)).finally(close);
}
