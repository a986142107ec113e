import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { hasS3, makeBucket } from '../test/bucket';
import { photos } from '../test/photos';
import { dayFromNow, remotePair } from '../test/remote';
import { beginSignIn, openForm, overHttp, refreshTokens } from '../test/sign-in-pages';
import { makeStorage, onPostgres } from '../test/storage';

import { DAY } from './platform/clock';
import { readConfig } from './platform/config';
import { createServer } from './server';

test.runIf(onPostgres && hasS3)(
  'two servers that share only PostgreSQL and a bucket act as one',
  async () => {
    const { settings, remove } = await makeStorage();
    onTestFinished(remove);
    const bucket = await makeBucket();
    let offset = 0;
    const clock = { now: () => new Date(Date.now() + offset) };

    // Both start at once on an empty database, so they race to migrate it and to make its keys.
    const servers = await Promise.all(
      ['one', 'two'].map(async (name) => {
        const FOLDS_DATA_DIR = `${settings.FOLDS_DATA_DIR}/${name}`;
        const server = await createServer(
          readConfig({ ...settings, ...bucket, FOLDS_DATA_DIR }),
          clock
        );
        onTestFinished(() => server.app.close());
        return { ...server, origin: await server.app.listen({ host: '127.0.0.1', port: 0 }) };
      })
    );
    const [one, two] = servers;
    const { db } = one.context.system;
    const count = async (rows) => (await sql.raw(`select from ${rows}`).execute(db)).rows.length;
    const inTurn = (times, call) =>
      Promise.all(Array.from({ length: times }, (_, turn) => call(servers[turn % 2].origin)));
    expect(await count('pg_roles where rolname = current_user and rolsuper')).toBe(0);

    // Keys and photos: what one gave out or took in, the other honours and serves.
    const { owner, borrower, fold } = await remotePair(one.origin);
    expect((await refreshTokens(overHttp(two.origin), owner.tokens.refresh_token)).status).toBe(
      200
    );
    const photoPath = await owner.upload(await photos.jpeg());
    const [first, second] = await inTurn(2, async (origin) => {
      const answer = await fetch(origin + photoPath, {
        headers: { authorization: owner.authorization },
      });
      expect(answer.status).toBe(200);
      return answer.arrayBuffer();
    });
    expect(first.byteLength).toBeGreaterThan(0);
    expect(Buffer.from(second)).toEqual(Buffer.from(first));

    // Idempotency: one change sent to both at once happens once.
    const drill = { name: 'Drill', photoPath, foldIds: [fold.id] };
    const items = await inTurn(6, (origin) =>
      owner.call('createItem', { body: drill }, { origin, headers: { 'idempotency-key': 'a' } })
    );
    expect(items).toEqual(Array(6).fill(items[0]));
    expect(await count('items')).toBe(1);

    // Throttles: ten wrong codes and ten wrong passwords in all, not ten of each on each server.
    const joins = await inTurn(14, (origin) =>
      borrower
        .call('joinFold', { body: { code: 'ABCDEFGH' } }, { origin })
        .catch((refusal) => refusal)
    );
    const signIns = await inTurn(14, async (origin) => {
      const form = await openForm(overHttp(origin), beginSignIn(overHttp(origin)).path);
      return form.submit({ username: owner.username, password: 'wrong password' });
    });
    for (const answers of [joins, signIns]) {
      expect(answers.filter(({ status }) => status === 429)).toHaveLength(4);
    }

    // Jobs: both run them all, and a lapsed request expires once.
    const dates = { fromDate: dayFromNow(1), untilDate: dayFromNow(1) };
    await borrower.call('requestLoan', {
      body: { itemId: items[0].id, foldId: fold.id, ...dates },
    });
    offset = 3 * DAY;
    await Promise.all(servers.flatMap(({ jobs, context }) => jobs.map((job) => job.run(context))));
    expect(await count(`loan_events where kind = 'expired'`)).toBe(1);
  }
);
