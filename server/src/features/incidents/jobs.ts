import { sql } from 'kysely';

import { EVERY_MINUTE } from '../../platform/scheduler';
import type { Job } from '../../platform/scheduler';

/** They already read as closed. Storing it tells both parties. */
export const closeAgreedIncidents: Job = {
  name: 'close agreed incidents',
  schedule: EVERY_MINUTE,
  run: ({ system }) =>
    system.transaction((db) =>
      sql`
        update incidents set state = 'closed'
        where id = any (array(
          select id from incidents where state = 'agreed' and closes_at <= app_now()
          for no key update skip locked))`.execute(db)
    ),
};
