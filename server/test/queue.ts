import { sql } from 'kysely';
import { vi } from 'vitest';

import type { World } from './world';

type Call = () => Promise<{ status: number }>;

/** Waits until this many transactions are held up by a lock. */
export function untilWaiting({ db }: World, count: number) {
  const waiters = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(async () => (await waiters.execute(db)).rows.length === count, {
    timeout: 20_000,
  });
}

/** Holds the items until every call is waiting, in the order given, and answers their statuses. */
export async function queueFor(world: World, items: { id: string }[], ...calls: Call[]) {
  const ids = items.map(({ id }) => id);
  const running: ReturnType<Call>[] = [];
  await world.db.transaction().execute(async (db) => {
    await db.selectFrom('items').select('id').where('id', 'in', ids).forNoKeyUpdate().execute();
    for (const call of calls) await untilWaiting(world, running.push(call()));
  });
  return (await Promise.all(running)).map(({ status }) => status);
}
