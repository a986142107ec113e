import type pg from 'pg';

import { withClient } from './pool';

/** As many as one server process can keep busy. The rest of the pool is left for changes. */
const LANES = 3;
/** A lane that has answered nothing for this long is given no more, and another takes its place. */
export const PATIENCE_MS = 25;

interface Lane {
  client: Promise<pg.PoolClient>;
  reads: number;
  movedAt: number;
}

/** All that is sent in this turn of the event loop goes out in one system call. */
function gatherWrites({ connection: { stream } }: pg.PoolClient) {
  if (stream.writableCorked) return;
  stream.cork();
  setImmediate(() => stream.uncork());
}

/**
 * Lets reads share a few connections, each sent without waiting for the answers ahead of it. That
 * keeps the database awake, and waking it costs as much as a small read does. Only a statement
 * that is a whole transaction, and waits for no lock, may be sent this way.
 */
export function shareConnections(pool: pg.Pool) {
  const lanes = new Set<Lane>();

  function quietestLane(): Lane {
    const now = performance.now();
    for (const lane of lanes) if (now - lane.movedAt > PATIENCE_MS) lanes.delete(lane);
    if (lanes.size === LANES) return [...lanes].reduce((a, b) => (b.reads < a.reads ? b : a));
    const lane = { client: pool.connect(), reads: 0, movedAt: now };
    lanes.add(lane);
    return lane;
  }

  return async function withSharedClient<Result>(use: (client: pg.PoolClient) => Promise<Result>) {
    // Steady reading would keep the embedded database's one connection from every change.
    if (pool.options.max <= LANES) return withClient(pool, use);

    const lane = quietestLane();
    let client: pg.PoolClient | undefined;
    lane.reads++;
    try {
      client = await lane.client;
      gatherWrites(client);
      return await use(client);
    } finally {
      lane.movedAt = performance.now();
      if (--lane.reads === 0) {
        lanes.delete(lane);
        client?.release();
      }
    }
  };
}
