import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';

import type { TestPerson, World } from './world';

/** Runs one statement under a person's row policies, with none of the routes' guards before it. */
export const asMember = (world: World, { id }: TestPerson, statement: RawBuilder<unknown>) =>
  world.server.context.system.transaction(async (db) => {
    const session = sql`select id from sessions where user_id = ${id} limit 1`;
    await sql`select act_as((${session}), app_now(), true)`.execute(db);
    return (await statement.execute(db)).rows;
  });
