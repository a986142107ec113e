import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Db } from '../database/kysely';

const health = z.object({ status: z.literal('ok') });

export function serveHealth(app: FastifyInstance, db: Db) {
  const schema = {
    summary: 'Whether the server and its database answer',
    response: { 200: health },
  };
  app.get('/health', { schema }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
}
