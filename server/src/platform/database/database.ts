import { sql } from 'kysely';

import type { Clock } from '../clock';
import type { Config } from '../config';

import { createGateway } from './gateway';
import { kyselyOver } from './kysely';
import type { Db } from './kysely';
import { migrate } from './migrate';
import { openPool } from './pool';

/** Passes every row policy, so it is only for sign-in, timed jobs and host commands. */
export interface SystemAccess {
  db: Db;
  /** One transaction in which the database reads the server's clock. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

export async function openDatabase(config: Config, clock: Clock) {
  const { pool, close } = await openPool(config);
  const db = kyselyOver(pool);
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }

  const system: SystemAccess = {
    db,
    transaction: (work) =>
      db.transaction().execute(async (transaction) => {
        const now = clock.now().toISOString();
        await sql`select set_config('folds.now', ${now}, true)`.execute(transaction);
        return work(transaction);
      }),
  };
  return { gateway: createGateway(pool, clock), system, close };
}
