import type { CompiledQuery, PostgresPoolClient, UnknownRow } from 'kysely';
import type pg from 'pg';

import type { Clock } from '../clock';
import { codeOf } from '../errors';

import { actAs, readyForCallers } from './act-as';
import { kyselyOver, namedRows } from './kysely';
import type { Db } from './kysely';
import { shareConnections } from './lanes';
import { releaseAfter } from './pool';
import { sendPrepared } from './prepared';

/** Whose access token a request carries. */
export interface Session {
  id: string;
  userId: string;
}

type Run = (text: string, values: unknown[]) => Promise<pg.QueryResult<UnknownRow>>;

/** All that an operation knows: who is asking, when, and a database that shows only their rows. */
class Caller {
  readonly userId: string;
  readonly sessionId: string;
  private kysely?: Db;

  constructor(
    session: Session,
    readonly now: Date,
    private readonly run: Run
  ) {
    this.userId = session.userId;
    this.sessionId = session.id;
  }

  /** Made on first use, since the busy reads send only what is already compiled. */
  get db(): Db {
    return (this.kysely ??= this.makeDb());
  }

  private makeDb(): Db {
    const client = { query: this.run, release() {} } as unknown as PostgresPoolClient;
    return kyselyOver({ connect: async () => client, end: async () => {} });
  }

  async send<Row>(query: CompiledQuery<Row>, values: unknown[]): Promise<Row[]> {
    const { rows } = await this.run(query.sql, values);
    return namedRows(query, rows);
  }
}
export type { Caller };

export type Work<Result> = (caller: Caller) => Promise<Result>;

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

/** The one way from a request to the database. Everything runs under the row policies. */
export function createGateway(pool: pg.Pool, clock: Clock) {
  const readAs = shareConnections(pool);

  /** Each statement is a transaction of its own, in a single round trip. */
  function read<Result>(session: Session, work: Work<Result>): Promise<Result> {
    const now = clock.now();
    const identity = { sessionId: session.id, now, changing: false };
    return work(new Caller(session, now, (text, values) => readAs(identity, text, values)));
  }

  async function transact<Result>(session: Session, work: Work<Result>): Promise<Result> {
    const client = await pool.connect();
    const now = clock.now();
    let open = true;
    // Once the transaction is over the connection is privileged again, so a late query must fail.
    const run: Run = (text, values) =>
      open
        ? sendPrepared(client, text, values)
        : Promise.reject(new Error('The transaction has ended.'));
    try {
      await readyForCallers(client);
      await client.query(`begin; ${actAs({ sessionId: session.id, now, changing: true })}`);
      const result = await work(new Caller(session, now, run)).finally(() => (open = false));
      await client.query('commit');
      client.release();
      return result;
    } catch (error) {
      await releaseAfter('rollback', client);
      throw error;
    }
  }

  /** All of the work is one transaction. One that loses a deadlock is run again from the top. */
  async function change<Result>(session: Session, work: Work<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        return await transact(session, work);
      } catch (error) {
        if (codeOf(error) !== DEADLOCK || tries === MAX_TRIES) throw error;
      }
    }
  }

  return { read, change };
}

export type Gateway = ReturnType<typeof createGateway>;
