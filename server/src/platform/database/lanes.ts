import type pg from 'pg';

import { beginAs, readyForCallers } from './act-as';
import type { Identity } from './act-as';
import { sendPrepared } from './prepared';

/** As many as one server process can keep busy. The rest of the pool is left for changes. */
const LANES = 3;
/** A lane that has answered nothing for this long is given no more, and another takes its place. */
export const PATIENCE_MS = 25;

interface Lane {
  client: Promise<pg.PoolClient>;
  reads: number;
  inTransaction: boolean;
  movedAt: number;
}

/** All that is sent in this turn of the event loop goes out in one system call. */
function gatherWrites({ connection: { stream } }: pg.PoolClient) {
  if (stream.writableCorked) return;
  stream.cork();
  setImmediate(() => stream.uncork());
}

function release(client: pg.PoolClient) {
  // Whoever takes the connection next is queued behind this, which fails only if it is lost.
  client.query('commit').catch(() => {});
  client.release();
}

/**
 * Lets reads share a few connections, each sent without waiting for the answers ahead of it. That
 * keeps the database awake, and waking it costs as much as a small read does. Only a statement
 * that is a whole transaction, and waits for no lock, may be sent this way.
 */
export function shareConnections(pool: pg.Pool) {
  // Steady reading would keep the embedded database's one connection from every change.
  const canShare = pool.options.max > LANES;
  const lanes = new Set<Lane>();

  function quietestLane(): Lane {
    const now = performance.now();
    for (const lane of lanes) if (now - lane.movedAt > PATIENCE_MS) lanes.delete(lane);
    if (lanes.size === LANES) return [...lanes].reduce((a, b) => (b.reads < a.reads ? b : a));
    const lane = { client: pool.connect(), reads: 0, inTransaction: false, movedAt: now };
    if (canShare) lanes.add(lane);
    return lane;
  }

  return async function readAs(identity: Identity, text: string, values: unknown[]) {
    const lane = quietestLane();
    let client: pg.PoolClient | undefined;
    lane.reads++;
    try {
      client = await lane.client;
      await readyForCallers(client);
      if (canShare) gatherWrites(client);
      // Each read ends the transaction of the one before, which saves a message and its answer.
      const begun = client.query((lane.inTransaction ? 'commit; ' : '') + beginAs(identity));
      lane.inTransaction = true;
      const [, result] = await Promise.all([begun, sendPrepared(client, text, values)]);
      return result;
    } finally {
      lane.movedAt = performance.now();
      if (--lane.reads === 0) {
        lanes.delete(lane);
        if (client) release(client);
      }
    }
  };
}
