import { sql } from 'kysely';

import { DAY, later } from './clock';
import { EVERY_HOUR } from './scheduler';
import type { Job } from './scheduler';

const forgetLapsedRows: Job = {
  name: 'forget lapsed keys and throttles',
  schedule: EVERY_HOUR,
  async run({ system: { db }, clock }) {
    const now = clock.now();
    const yesterday = later(now, -DAY).toISOString();
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', yesterday).execute();
    await db.deleteFrom('throttles').where('resetsAt', '<', now.toISOString()).execute();
  },
};

/** The embedded database has no background workers to do this for it. */
const tendEmbeddedDatabase: Job = {
  name: 'vacuum and checkpoint',
  schedule: '*/15 * * * *',
  async run({ system: { db }, config }) {
    if (config.databaseUrl) return;
    await sql`vacuum (analyze)`.execute(db);
    await sql`checkpoint`.execute(db);
  },
};

export const housekeeping = [forgetLapsedRows, tendEmbeddedDatabase];
