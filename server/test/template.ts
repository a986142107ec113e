import { sql } from 'kysely';
import type { TestProject } from 'vitest/node';

import { systemClock } from '../src/platform/clock';
import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/database/database';

import { makeStorage, onPostgres } from './storage';

/** Leaves less of the embedded database to copy, and less memory to clear at each start. */
const slimming = [
  ...['template0', 'template1'].flatMap((name) => [
    `alter database ${name} is_template false`,
    `drop database ${name}`,
  ]),
  `alter system set shared_buffers = '16MB'`,
];

/** Migrates one database, which every test file then copies. */
export default async function migrateTemplate(project: TestProject) {
  const { settings, remove } = await makeStorage();
  const database = await openDatabase(readConfig({ ...settings }), systemClock);
  for (const statement of onPostgres ? [] : slimming)
    await sql.raw(statement).execute(database.system.db);
  await database.close();
  project.provide('template', settings);
  return remove;
}
