import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { Migrator, sql } from 'kysely';
import type { Migration } from 'kysely';

import { HostError } from '../errors';
import { packagePath } from '../package';

import type { Db } from './kysely';

const folder = packagePath('server', 'migrations');

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.sql'));
  const migrationIn = (file: string): Migration => ({
    async up(db) {
      await sql.raw(await readFile(path.join(folder, file), 'utf8')).execute(db);
    },
  });
  return Object.fromEntries(files.map((file) => [path.parse(file).name, migrationIn(file)]));
}

/** Brings the schema up to date in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db) {
  const { error } = await new Migrator({
    db: db.withoutPlugins(),
    provider: { getMigrations },
    migrationTableName: 'schema_migrations',
    migrationLockTableName: 'schema_migrations_lock',
  }).migrateToLatest();

  if (error instanceof Error && /previously executed migration .+ is missing/.test(error.message)) {
    throw new HostError('This data was written by a newer release of Folds: upgrade to open it.');
  }
  if (error) throw error;
}
