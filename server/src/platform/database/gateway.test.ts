import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeEach, describe, expect, inject, onTestFinished, test, vi } from 'vitest';

import { makeStorage, onPostgres } from '../../../test/storage';
import { systemClock } from '../clock';
import { readConfig } from '../config';

import { openDatabase } from './database';
import { PATIENCE_MS } from './lanes';

const storage = await makeStorage(inject('template'));
const { gateway, system, close } = await openDatabase(
  readConfig({ ...storage.settings }),
  systemClock
);
afterAll(() => close().then(storage.remove));

async function makeSession() {
  const [id, userId] = [randomUUID(), randomUUID()];
  const { db } = system;
  await db.insertInto('users').values({ id: userId }).execute();
  await db.insertInto('credentials').values({ userId, username: id, passwordHash: '' }).execute();
  await db
    .insertInto('sessions')
    .values({ id, userId, refreshHash: id, expiresAt: new Date() })
    .execute();
  return { id, userId };
}
const [ada, ben] = [await makeSession(), await makeSession()];

const identity = async ({ db }) =>
  (await sql`select current_user as role, me() as id, pg_backend_pid() as connection`.execute(db))
    .rows[0];

/** What the system finds on a connection, once that is back in the pool. */
const leftOn = (connection) =>
  vi.waitUntil(async () => {
    const seen = await Promise.all(Array.from({ length: 10 }, () => identity(system)));
    return seen.find((one) => one.connection === connection);
  }, 10_000);

describe.each(['read', 'change'] as const)('a %s', (access) => {
  const run = gateway[access];

  test('runs as the unprivileged role, and leaves no identity on its connection', async () => {
    const { role } = await identity(system);
    for (const divisor of [1, 0]) {
      let seen;
      const outcome = await run(ada, async (caller) => {
        seen = await identity(caller);
        await sql`select 1 / ${divisor}::int`.execute(caller.db);
      }).catch(({ message }) => message);
      expect(outcome).toBe(divisor ? undefined : 'division by zero');
      expect(seen).toMatchObject({ role: 'folds_member', id: ada.userId });
      expect(await leftOn(seen.connection)).toMatchObject({ role, id: null });
    }
  });

  test('keeps its own identity among others', async () => {
    const sessions = Array.from({ length: 30 }, (_, index) => (index % 2 ? ada : ben));
    const seen = await Promise.all(sessions.map((session) => run(session, identity)));
    expect(seen.map(({ id }) => id)).toEqual(sessions.map(({ userId }) => userId));
  });

  test('is refused once its session has gone', async () => {
    await expect(run({ ...ada, id: randomUUID() }, identity)).rejects.toMatchObject({
      hint: 'signed_out',
    });
  });

  test('takes a session id as a value, whatever is in it', async () => {
    const id = `${ben.id}', now(), false); --`;
    await expect(run({ ...ada, id }, identity)).rejects.toThrow('type uuid');
  });

  test('is answered beside others that fail', async () => {
    const divisors = Array.from({ length: 30 }, (_, index) => index % 2);
    const seen = divisors.map((divisor) =>
      run(ada, ({ db }) => sql`select me() as id, 1 / ${divisor}::int`.execute(db)).then(
        ({ rows }) => rows[0].id,
        ({ message }) => message
      )
    );
    expect(await Promise.all(seen)).toEqual(
      divisors.map((divisor) => (divisor ? ada.userId : 'division by zero'))
    );
  });

  test('is answered beside others that are refused, in a statement that is new to all', async () => {
    const text = sql`select me() as id, ${sql.lit(access)}`;
    const gone = { ...ada, id: randomUUID() };
    const sessions = [...Array(12).fill(gone), ada, ben, gone, ada, gone, ben];
    const seen = sessions.map((session) =>
      run(session, async ({ db }) => (await text.execute(db)).rows[0].id).catch(({ hint }) => hint)
    );
    expect(await Promise.all(seen)).toEqual(
      sessions.map((session) => (session === gone ? 'signed_out' : session.userId))
    );
  });

  test('with a value that cannot be sent spoils nothing for the next', async () => {
    const echo = (value) => run(ada, ({ db }) => sql`select ${value}::text as echo`.execute(db));
    await echo('first');
    await expect(echo({ unsendable: 1n })).rejects.toThrow('BigInt');
    expect((await echo('next')).rows).toEqual([{ echo: 'next' }]);
  });

  test.each(['signingKeys', 'credentials', 'signInCodes', 'passwordResets', 'sessions'] as const)(
    'cannot read the secrets in %s',
    async (table) => {
      const work = ({ db }) => db.selectFrom(table).selectAll().execute();
      await expect(run(ada, work)).rejects.toThrow('permission denied');
    }
  );
});

test('a change that fails leaves nothing behind, and its handle is then dead', async () => {
  let late;
  const failing = gateway.change(ada, async (caller) => {
    late = caller;
    await caller.db.updateTable('users').set({ displayName: 'Half done' }).execute();
    throw new Error('Stopped.');
  });
  await expect(failing).rejects.toThrow('Stopped.');
  await expect(identity(late)).rejects.toThrow('has ended');
  const names = await gateway.read(ada, ({ db }) =>
    db.selectFrom('users').select('displayName').execute()
  );
  expect(names).toEqual([{ displayName: null }]);
});

test('a change gets its turn among people who read without a pause', async () => {
  let readsLeft = 5000;
  const readers = Array.from({ length: 20 }, async () => {
    while (readsLeft-- > 0) await gateway.read(ben, identity);
  });
  await gateway.read(ada, identity);
  await gateway.change(ada, identity);
  expect(readsLeft).toBeGreaterThan(0);
  readsLeft = 0;
  await Promise.all(readers);
});

test.runIf(onPostgres)('a read goes round others that are stuck', async () => {
  const lock = ({ db }) => sql`select pg_advisory_xact_lock(1)`.execute(db);
  const stuck = await system.transaction(async (db) => {
    await lock({ db });
    const waiting = Array.from({ length: 6 }, () => gateway.read(ben, lock));
    await sleep(PATIENCE_MS * 4);
    expect(await gateway.read(ada, identity)).toMatchObject({ id: ada.userId });
    return waiting;
  });
  await Promise.all(stuck);
});

describe.runIf(onPostgres)('when the database', () => {
  // Lets the lanes of earlier tests close.
  beforeEach(() => sleep(PATIENCE_MS));

  /** Fails the next message that matches before any of it has run, as a cancellation can. */
  function cancelNext(pattern) {
    const { query } = pg.Client.prototype;
    const spy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => spy.mockRestore());
    let cancelled = false;
    return spy.mockImplementation(function (text, ...rest) {
      if (cancelled || !pattern.test(text)) return query.call(this, text, ...rest);
      cancelled = true;
      return query.call(this, 'select 1 / 0');
    });
  }

  test('cancels the start of a read, the query behind it does not run', async () => {
    const sent = cancelNext(/execute act_as/);
    await expect(gateway.read(ada, identity)).rejects.toThrow('zero');
    const query = sent.mock.calls.findIndex(([{ text }]) => text?.includes('current_user'));
    await expect(sent.mock.results[query].value).rejects.toThrow('transaction is aborted');
  });

  test.each(['read', 'change'])(
    'cancels the end of a %s, its connection is closed',
    async (access) => {
      cancelNext(/^(commit|rollback)$/);
      const work = async (caller) => Promise.reject(await identity(caller));
      const { connection } = await gateway[access](ada, work).catch((seen) => seen);
      const alive = sql`select from pg_stat_activity where pid = ${connection}`;
      await expect
        .poll(async () => (await alive.execute(system.db)).rows, { timeout: 10_000 })
        .toEqual([]);
    }
  );

  test('drops a connection that reads share, the next read is answered', async () => {
    const { connection } = await gateway.read(ada, identity);
    const dropping = sql`select pg_terminate_backend(${connection})`.execute(system.db);
    const reading = gateway.read(ada, ({ db }) => sql`select pg_sleep(10)`.execute(db));
    await expect(reading).rejects.toThrow();
    expect(await gateway.read(ada, identity)).toMatchObject({ id: ada.userId });
    await dropping;
  });
});

test('closing waits for a read that is under way', async () => {
  const other = await makeStorage(inject('template'));
  const database = await openDatabase(readConfig({ ...other.settings }), systemClock);
  const reading = database.gateway.read(ada, identity).catch(({ hint }) => hint);
  await new Promise(process.nextTick);
  await database.close().finally(other.remove);
  expect(await reading).toBe('signed_out');
});

test.each(['update users set display_name = null', 'select from users for update'])(
  'a read cannot %s',
  async (text) => {
    const work = ({ db }) => sql.raw(text).execute(db);
    await expect(gateway.read(ada, work)).rejects.toThrow('read-only');
  }
);

test('every table has row security', async () => {
  const open = sql`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`;
  expect((await open.execute(system.db)).rows).toEqual([]);
});

test("deleting someone's credentials ends their sessions", async () => {
  const cy = await makeSession();
  await system.db.deleteFrom('credentials').where('userId', '=', cy.userId).execute();
  await expect(gateway.read(cy, identity)).rejects.toMatchObject({ hint: 'signed_out' });
});
