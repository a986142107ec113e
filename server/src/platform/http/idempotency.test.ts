import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { startWorld } from '../../../test/world';
import { DAY } from '../clock';

const world = await startWorld();
const [ada, ben] = [await world.person('Ada'), await world.person('Ben')];

const patch = (person, key, body) =>
  person.attempt('updateMe', { body, headers: { 'idempotency-key': key } });

test('a repeat gets the first answer and changes nothing, even after a restart', async () => {
  const first = await patch(ada, 'repeat', { displayName: 'First' });
  await ada.call('updateMe', { body: { displayName: 'Second' } });
  await world.restart();
  expect(await patch(ada, 'repeat', { displayName: 'First' })).toEqual(first);
  expect(await ada.call('getMe')).toMatchObject({ displayName: 'Second' });
});

test("a key fits one request, and is one person's own", async () => {
  await patch(ada, 'shared', { displayName: 'Ada' });
  expect((await patch(ada, 'shared', { displayName: 'Other' })).status).toBe(409);
  expect((await patch(ben, 'shared', { displayName: 'Ada' })).body.id).toBe(ben.id);
});

test('repeats sent at once do the work once', async () => {
  await sql`
    create table writes (); grant insert on writes to folds_member;
    create function count_write() returns trigger language plpgsql
    as 'begin insert into writes default values; return null; end';
    create trigger count_write after update on users for each row execute function count_write()
  `.execute(world.db);
  const answers = await Promise.all(
    [1, 2, 3, 4].map(() => patch(ada, 'burst', { displayName: 'Once' }))
  );
  expect(answers).toMatchObject(Array(4).fill({ status: 200, body: { displayName: 'Once' } }));
  expect((await sql`select from writes`.execute(world.db)).rows).toHaveLength(1);
});

test('a refused change does not use up its key', async () => {
  expect((await patch(ada, 'refused', { timeZone: 'Mars/Olympus' })).status).toBe(400);
  expect((await patch(ada, 'refused', { timeZone: 'Asia/Tokyo' })).status).toBe(200);
});

test('a key that is too long is refused', async () => {
  expect((await patch(ada, 'k'.repeat(256), {})).status).toBe(400);
});

test('a key is forgotten after a day', async () => {
  await patch(ada, 'old', { displayName: 'Then' });
  world.clock.advance(DAY + 1000);
  await world.runJobs(/lapsed keys/);
  expect((await patch(ada, 'old', { displayName: 'Now' })).status).toBe(200);
});
