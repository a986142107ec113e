import pg from 'pg';

import { MINUTE } from '../clock';
import type { Config } from '../config';

const { builtins } = pg.types;

const types = new pg.TypeOverrides();
// A calendar date stays text, since a Date would drag it through a time zone.
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
types.setTypeParser(builtins.INT8, Number);

/** A connection holds its prepared plans, so one is kept through a lull. */
export const IDLE_CONNECTION_MS = 4 * MINUTE;

async function source({ databaseUrl, dataDir }: Config) {
  if (databaseUrl) {
    const poolConfig = {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
      idleTimeoutMillis: IDLE_CONNECTION_MS,
    };
    return { poolConfig, close: async () => {} };
  }
  // Loaded only when used, as it costs hundreds of megabytes.
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(dataDir);
}

/** The same kind of pool for both databases, so that nothing above it can tell them apart. */
export async function openPool(config: Config) {
  const { poolConfig, close } = await source(config);
  const pool = new pg.Pool({ ...poolConfig, types, pipeline: true });
  // A lost connection also fails the query that was using it, which is where it gets reported.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    pool,
    async close() {
      await pool.end();
      await close();
    },
  };
}

/** Gives a connection back. One whose transaction would not end is closed, which rolls it back. */
export const releaseAfter = (ending: 'commit' | 'rollback', client: pg.PoolClient) =>
  client.query(ending).then(
    () => client.release(),
    (error: Error) => client.release(error)
  );
