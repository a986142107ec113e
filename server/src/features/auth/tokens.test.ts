import fc from 'fast-check';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, test } from 'vitest';

import { injected, PASSWORD } from '../../../test/sign-in';
import {
  beginSignIn,
  completePage,
  postForm,
  refreshTokens,
  signInOnPages,
} from '../../../test/sign-in-pages';
import { startWorld } from '../../../test/world';
import { DAY, MINUTE } from '../../platform/clock';

import { loadKeys } from './secrets';

const world = await startWorld();
const send = injected(world);
const ada = await world.person();
const typed = { username: ada.username, password: PASSWORD };

const signIn = () => signInOnPages(send, typed);
const refresh = async (tokens) => (await refreshTokens(send, tokens.refresh_token)).json();
const bearing = (token) => ({ headers: { authorization: `Bearer ${token}` } });
const statusWith = async (token) => (await ada.attempt('getMe', bearing(token))).status;
const refused = { error: 'invalid_grant', code: 'invalid_input', message: expect.any(String) };

async function newCode() {
  const { path, exchange } = beginSignIn(send);
  const returnedTo = await completePage(send, path, typed);
  return (fields = {}) => exchange(returnedTo, fields);
}

describe('a code', () => {
  test('works once, even when sent three times at once', async () => {
    const exchange = await newCode();
    const answers = await Promise.all([exchange(), exchange(), exchange()]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  test('lasts a minute', async () => {
    const exchange = await newCode();
    world.clock.advance(MINUTE + 1);
    expect(await (await exchange()).json()).toMatchObject(refused);
  });

  test.each([
    [{ code_verifier: 'x'.repeat(43) }, 'invalid_grant'],
    [{ code_verifier: '' }, 'invalid_grant'],
    [{ redirect_uri: 'http://localhost:8787/app/auth' }, 'invalid_request'],
    [{ client_id: 'other' }, 'invalid_client'],
    [{ grant_type: 'password', ...typed, username: 'ada' }, 'invalid_client'],
  ])('is refused with %o', async (wrong, error) => {
    const answer = await (await newCode())(wrong);
    expect([answer.status, await answer.json()]).toMatchObject([400, { ...refused, error }]);
  });
});

test('a token request that cannot be read is refused in both shapes', async () => {
  const json = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{}',
  } as const;
  for (const answer of [
    await send('/auth/session', json),
    await postForm(send, '/auth/session', {}),
  ]) {
    expect(await answer.json()).toMatchObject({ ...refused, error: 'invalid_request' });
  }
});

describe('an access token', () => {
  test('names its user and session, and lasts 15 minutes', async () => {
    const { access_token, session_id } = await signIn();
    expect(decodeJwt(access_token)).toMatchObject({ sub: ada.id, sid: session_id });
    world.clock.advance(14 * MINUTE);
    expect(await statusWith(access_token)).toBe(200);
    world.clock.advance(MINUTE);
    expect(await statusWith(access_token)).toBe(401);
  });

  test('must be one that the server signed as such', async () => {
    const { access_token, refresh_token } = await signIn();
    const unsigned = new UnsecuredJWT(decodeJwt(access_token)).encode();
    const missigned = access_token.replace(/[^.]+$/, 'A'.repeat(43));
    for (const token of ['', 'x', unsigned, missigned, refresh_token]) {
      expect(await statusWith(token)).toBe(401);
    }
    expect(await refresh({ refresh_token: access_token })).toMatchObject(refused);
  });

  test('stops at sign-out, which leaves other devices alone', async () => {
    const [phone, laptop] = [await signIn(), await signIn()];
    await ada.call('signOut', bearing(phone.access_token));
    expect(await statusWith(phone.access_token)).toBe(401);
    expect(await refresh(phone)).toMatchObject(refused);
    expect(await statusWith(laptop.access_token)).toBe(200);
  });

  test('stops when its sign-in is revoked by name, which is safe to repeat', async () => {
    const [phone, laptop] = [await signIn(), await signIn()];
    const revoke = async (id) => (await postForm(send, '/auth/revoke', { session_id: id })).status;
    expect([await revoke(phone.session_id), await revoke(phone.session_id)]).toEqual([204, 204]);
    expect(await revoke('phone')).toBe(400);
    expect(await statusWith(phone.access_token)).toBe(401);
    expect(await refresh(phone)).toMatchObject(refused);
    expect(await statusWith(laptop.access_token)).toBe(200);
  });
});

describe('a refresh token', () => {
  test('may be sent by five tabs at once, and each can carry on', async () => {
    const first = await signIn();
    const tabs = await Promise.all([1, 2, 3, 4, 5].map(() => refresh(first)));
    for (const tab of tabs) {
      expect(tab.refresh_token).not.toBe(first.refresh_token);
      expect(await statusWith((await refresh(tab)).access_token)).toBe(200);
    }
  });

  test('ends its session exactly when it comes back after its successor was used', async () => {
    const stepsBack = fc.array(fc.constantFrom(0, 0, 1, 1, 2, 3), { minLength: 4, maxLength: 12 });
    const holds = fc.asyncProperty(stepsBack, async (steps) => {
      const issued = [{ tokens: await signIn(), parent: -1 }];
      const superseded = new Set();
      let alive = true;
      for (const back of steps) {
        const index = Math.max(issued.length - 1 - back, 0);
        const { tokens, parent } = issued[index];
        alive &&= !superseded.has(tokens.refresh_token);
        const answer = await refresh(tokens);
        expect(answer.error).toBe(alive ? undefined : 'invalid_grant');
        superseded.add(issued[parent]?.tokens.refresh_token);
        if (alive) issued.push({ tokens: answer, parent: index });
      }
      expect(await statusWith(issued.at(-1)!.tokens.access_token)).toBe(alive ? 200 : 401);
    });
    await fc.assert(holds, { seed: 43, numRuns: 20 });
  });

  test('is not in the database, nor is its secret', async () => {
    const { refresh_token } = await signIn();
    const stored = JSON.stringify(await world.db.selectFrom('sessions').selectAll().execute());
    expect(stored).not.toContain(refresh_token);
    expect(stored).not.toContain(decodeJwt(refresh_token).secret);
  });

  test('keeps a yearly visitor signed in, while abandoned sign-ins are forgotten', async () => {
    await newCode();
    let tokens = await signIn();
    for (let year = 0; year < 3; year++) {
      world.clock.advance(366 * DAY);
      await world.runJobs(/sign-ins/);
      tokens = await refresh(tokens);
    }
    expect(await statusWith(tokens.access_token)).toBe(200);
    const left = await world.db.selectFrom('sessions').select('id').execute();
    expect(left).toEqual([{ id: tokens.session_id }]);
    expect(await world.db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
  });
});

test('servers that first start together agree on new keys', async () => {
  const old = await loadKeys(world.db);
  await world.db.deleteFrom('signingKeys').execute();
  const [one, other] = await Promise.all([loadKeys(world.db), loadKeys(world.db)]);
  expect(one).toEqual(other);
  expect(one.access).not.toEqual(old.access);
});
