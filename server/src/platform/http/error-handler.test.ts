import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { errorBody, errorStatus } from '@folds/contract';

import { startWorld } from '../../../test/world';

const world = await startWorld();
const ada = await world.person();

const patch = (payload, type = 'application/json') => ({
  method: 'PATCH',
  url: '/me',
  headers: { 'content-type': type },
  payload,
});

test.each([
  ['an unknown route', { url: '/nowhere' }, 'not_found'],
  ['a broken address', { url: '/me%zz' }, 'invalid_input'],
  ['no token', { url: '/me', headers: { authorization: '' } }, 'signed_out'],
  ['broken JSON', patch('{"displayName":'), 'invalid_input'],
  ['a body of the wrong kind', patch('[]'), 'invalid_input'],
  ['a form', patch('displayName=Ada', 'application/x-www-form-urlencoded'), 'unsupported_type'],
  ['a huge body', patch(`"${'x'.repeat(300_000)}"`), 'too_large'],
])('%s is refused in the one shape', async (_, request, code) => {
  const answer = await ada.inject(request);
  expect([answer.statusCode, errorBody.parse(answer.json()).code]).toEqual([
    errorStatus[code],
    code,
  ]);
});

/** All that the server's logger writes from now until the test ends. */
function captureLog() {
  const { log } = world.server.app;
  let owner = log;
  const findStream = () =>
    Object.getOwnPropertySymbols(owner).find(({ description }) => description === 'pino.stream');
  while (!findStream()) owner = Object.getPrototypeOf(owner);
  const write = vi.spyOn(log[findStream()!], 'write').mockImplementation(() => true);
  onTestFinished(() => write.mockRestore());
  return () => write.mock.calls.join('');
}

test.each([
  ['XX000', 'internal'],
  ['53100', 'storage_full'],
  ['57P03', 'unavailable'],
])('database error %s is told as %s, and logged with nothing personal', async (state, code) => {
  await sql
    .raw(
      `create or replace function fail() returns trigger language plpgsql
      as $$ begin raise sqlstate '${state}' using message = new.display_name, detail = new.id; end $$;
      create or replace trigger fail before update on users for each row execute function fail()`
    )
    .execute(world.db);
  const logged = captureLog();
  const answer = await ada.inject({
    ...patch({ displayName: 'Private Name' }),
    url: '/me?q=Private',
  });

  expect(answer.json()).toEqual({ code, message: expect.not.stringContaining('Private') });
  expect(JSON.parse(logged())).toMatchObject({ route: 'PATCH /me', error: { code: state } });
  expect(logged()).not.toMatch(new RegExp(`Private|Bearer|eyJ|${ada.id}|${ada.username}`));
});
