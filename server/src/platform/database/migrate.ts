import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';

import { HostError } from '../errors';
import { packagePath } from '../package';

import type { Db } from './kysely';

const folder = packagePath('server', 'migrations');

/** The names of this release's migrations, in order. */
export async function knownMigrations() {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  return files.map((file) => path.parse(file).name).sort();
}

/** The names of the migrations that a database has had, in order. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const table = await sql`select where to_regclass('schema_migrations') is not null`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`select name from schema_migrations`.execute(db);
  return rows.map(({ name }) => name).sort();
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrationIn = (name: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(path.join(folder, `${name}.sql`), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries((await knownMigrations()).map((name) => [name, migrationIn(name)]));
}

/**
 * Brings the schema up to date, or as far as `last`, in one transaction and under a lock that other
 * servers wait for.
 */
export async function migrate(db: Db, last?: string) {
  const migrator = new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations },
    migrationTableName: 'schema_migrations',
    migrationLockTableName: 'schema_migrations_lock',
  });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());

  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new HostError('This data was written by a newer release of Folds: upgrade to open it.');
  }
  if (error) throw error;
}
