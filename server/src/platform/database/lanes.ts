import type pg from 'pg';

import { actAs, readyForCallers } from './act-as';
import type { Identity } from './act-as';
import { releaseAfter } from './pool';
import { sendPrepared } from './prepared';

/** As many as one server process can keep busy. The rest of the pool is left for changes. */
const LANES = 3;
/** A lane that has answered nothing for this long is given no more, and another takes its place. */
export const PATIENCE_MS = 25;
/** Opening a lane takes a round trip, so an empty one waits this long for another read. */
const LINGER_MS = 5;

interface Lane {
  client: Promise<pg.PoolClient>;
  reads: number;
  movedAt: number;
  closing?: NodeJS.Timeout;
}

/** All that is sent in this turn of the event loop goes out in one system call. */
function gatherWrites({ connection: { stream } }: pg.PoolClient) {
  if (stream.writableCorked) return;
  stream.cork();
  setImmediate(() => stream.uncork());
}

/** Outside a transaction, a query sent behind a cancelled `actAs` would pass every row policy. */
async function connectInTransaction(pool: pg.Pool) {
  const client = await pool.connect();
  try {
    await readyForCallers(client);
    await client.query('begin');
    return client;
  } catch (error) {
    await releaseAfter('rollback', client);
    throw error;
  }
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
    for (const lane of lanes) {
      if (lane.reads === 0) return lane;
      if (now - lane.movedAt > PATIENCE_MS) lanes.delete(lane);
    }
    if (lanes.size === LANES) return [...lanes].reduce((a, b) => (b.reads < a.reads ? b : a));
    const lane = { client: connectInTransaction(pool), reads: 0, movedAt: now };
    if (canShare) lanes.add(lane);
    return lane;
  }

  function close(lane: Lane, client: pg.PoolClient) {
    lanes.delete(lane);
    void releaseAfter('commit', client);
  }

  return async function readAs(identity: Identity, text: string, values: unknown[]) {
    const lane = quietestLane();
    let client: pg.PoolClient | undefined;
    clearTimeout(lane.closing);
    lane.reads++;
    try {
      client = await lane.client;
      if (canShare) gatherWrites(client);
      // Each read ends the transaction of the one before, which saves a message and its answer.
      const begun = client.query(`commit and chain; ${actAs(identity)}`);
      const [, result] = await Promise.all([begun, sendPrepared(client, text, values)]);
      return result;
    } catch (error) {
      // Its connection may be lost, and as the quietest it would then draw every read.
      lanes.delete(lane);
      throw error;
    } finally {
      lane.movedAt = performance.now();
      if (--lane.reads === 0 && client) {
        if (lanes.has(lane)) lane.closing = setTimeout(close, LINGER_MS, lane, client);
        else close(lane, client);
      }
    }
  };
}
