import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

/** Set `TEST_DATABASE_URL` to run on PostgreSQL, under an account that may create databases. */
const postgresUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(postgresUrl);

export interface StorageSettings {
  FOLDS_DATA_DIR: string;
  DATABASE_URL?: string;
}

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throwaway data folder and database: empty, or a copy of `template`. */
export async function makeStorage(template?: StorageSettings) {
  const folder = await mkdtemp(path.join(tmpdir(), 'folds-test-'));
  const settings: StorageSettings = { FOLDS_DATA_DIR: folder };
  const name = `folds_test_${randomUUID().replaceAll('-', '')}`;

  if (postgresUrl) {
    const source = template ? new URL(template.DATABASE_URL!).pathname.slice(1) : 'template0';
    await administer(`create database ${name} template ${source}`);
    settings.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  } else if (template) {
    await cp(template.FOLDS_DATA_DIR, folder, { recursive: true });
  }

  async function remove() {
    if (postgresUrl) await administer(`drop database ${name} with (force)`);
    await rm(folder, { recursive: true });
  }
  return { settings, remove };
}
