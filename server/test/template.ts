import type { TestProject } from 'vitest/node';

import { systemClock } from '../src/platform/clock';
import { readConfig } from '../src/platform/config';
import { openDatabase } from '../src/platform/database/database';

import { makeStorage } from './storage';

/** Migrates one database, which every test file then copies. */
export default async function migrateTemplate(project: TestProject) {
  const { settings, remove } = await makeStorage();
  const database = await openDatabase(readConfig({ ...settings }), systemClock);
  await database.close();
  project.provide('template', settings);
  return remove;
}
