import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { injected, PASSWORD } from '../../../test/sign-in';
import { beginSignIn, openForm, postForm, signInOnPages } from '../../../test/sign-in-pages';
import { startWorld } from '../../../test/world';
import { MINUTE } from '../../platform/clock';

import { usernameKey } from './fields';

const world = await startWorld({ FOLDS_PUBLIC_URL: 'https://folds.example.org' });
const send = injected(world);
const ada = await world.person();

async function submit(typed, link = {}, from = send) {
  const form = await openForm(from, beginSignIn(from, link).path);
  const answer = await form.submit(typed);
  return { status: answer.status, headers: answer.headers, page: await answer.text() };
}
const create = (username, password = PASSWORD, from = send) =>
  submit({ username, password }, { screen: 'create' }, from);
const problemBeside = (field, page) =>
  new RegExp(`id="${field}-note" class="problem"[^>]*>([^<]+)`).exec(page)?.[1];

describe('the page', () => {
  test.each([
    ['sign-in', 'current-password'],
    ['create', 'new-password'],
  ])('for %s is one plain form that a password manager can fill', async (screen, autocomplete) => {
    const { page } = await openForm(send, beginSignIn(send, { screen }).path);
    expect(page.match(/<form|<script/g)).toEqual(['<form']);
    expect(page.match(/(?<=autocomplete=")[^"]+/g)).toEqual(['username', autocomplete]);
  });

  test('keeps the username after an error as text, and never the password', async () => {
    const { page } = await submit({ username: '"><b>$&', password: 'my-own-secret' });
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;$&amp;"');
    expect(page).not.toMatch(/<b>|my-own-secret/);
  });

  test('answers an unknown username as it does a wrong password', async () => {
    const form = await openForm(send, beginSignIn(send).path);
    const answerTo = async (username) => {
      const answer = await form.submit({ username, password: 'not the password' });
      const page = (await answer.text()).replaceAll(username, '').replace(/"_csrf" value=\S+/, '');
      return [answer.status, page];
    };
    expect(await answerTo('nobody-at-all')).toEqual(await answerTo(ada.username));
  });

  test('offers "Create account" after a failure, with the username kept', async () => {
    const { page } = await submit({ username: 'newcomer', password: PASSWORD });
    const link = /href="([^"]+)">Create account/.exec(page)![1].replaceAll('&amp;', '&');
    const form = await openForm(send, link);
    expect(form.page).toContain('value="newcomer"');
    expect((await form.submit({ username: 'newcomer', password: PASSWORD })).status).toBe(303);
  });

  test('is described in OpenAPI with the other sign-in routes', async () => {
    const { paths } = (await world.server.app.inject('/openapi.json')).json();
    for (const page of ['authorize', 'password', 'reset']) {
      expect(Object.keys(paths[`/auth/${page}`])).toEqual(['get', 'post']);
    }
    expect(Object.keys(paths['/auth/session'])).toEqual(['post', 'delete']);
  });
});

describe('usernames and passwords', () => {
  test('are the same however a keyboard spells them', async () => {
    await create(' Zoë Straße ', 'crème brûlée');
    const typed = {
      username: 'ZOE\u0308  STRASSE\u200b',
      password: 'crème brûlée'.normalize('NFD'),
    };
    expect((await submit(typed)).status).toBe(303);
    expect(problemBeside('username', (await create('ｚｏë strasse')).page)).toMatch(/taken/);
  });

  test('a username as the server shows it still signs in', () => {
    const isStable = (typed) => usernameKey(usernameKey(typed)) === usernameKey(typed);
    const typed = fc.string({ unit: fc.constantFrom(...'aIıİßẞςΣᾳǰ ¨\u200b\u0301\u0345ﬁ℃') });
    fc.assert(fc.property(typed, isStable), { seed: 1, numRuns: 2000 });
  });

  test.each([
    ['username', ' \u200b', PASSWORD],
    ['username', 'a\0b', PASSWORD],
    ['username', 'x'.repeat(65), PASSWORD],
    ['password', 'someone', '7 chars'],
    ['password', 'someone', '🔑🔑🔑🔑'],
    ['password', 'someone', 'x'.repeat(257)],
  ])('a bad %s is explained beside it (%#)', async (field, username, password) => {
    const { status, page } = await create(username, password);
    expect([status, problemBeside(field, page)]).toEqual([400, expect.any(String)]);
  });

  test('of several who want one username at once, one gets it', async () => {
    const answers = await Promise.all([1, 2, 3].map(() => create('popular')));
    expect(answers.map(({ status }) => status).sort()).toEqual([303, 400, 400]);
  });
});

describe('the way back', () => {
  test.each([
    ['folds://auth', 'folds:'],
    ['https://folds.example.org/app/auth', 'https://folds.example.org'],
    ['http://localhost:8787/app/auth', 'http://localhost:8787'],
    ['http://127.0.0.1:8787/app/auth', 'http://127.0.0.1:8787'],
  ])('may be %s', async (redirect_uri, allowed) => {
    const { path, query } = beginSignIn(send, { redirect_uri });
    const form = await openForm(send, path);
    const policy = form.response.headers.get('content-security-policy');
    expect(policy).toContain(`form-action 'self' ${allowed}`);
    const answer = await form.submit({ username: ada.username, password: PASSWORD });
    const [address, returned] = answer.headers.get('location')!.split('?');
    expect([address, new URLSearchParams(returned).get('state')]).toEqual([
      redirect_uri,
      query.state,
    ]);
  });

  test.each([
    { redirect_uri: 'https://elsewhere.example/app/auth' },
    { redirect_uri: 'https://folds.example.org/app/auth/../x' },
    { redirect_uri: 'http://localhost:1/app/auth' },
    { redirect_uri: 'folds://auth.example' },
    { code_challenge: '' },
    { code_challenge_method: 'plain' },
    { state: '' },
    { client_id: 'other' },
    { response_type: 'token' },
  ])('is closed to %o, in the link or in the post', async (wrong) => {
    const url = beginSignIn(send, wrong).path;
    const opened = await world.server.app.inject({ url, headers: { host: 'elsewhere.example' } });
    expect([opened.statusCode, opened.body.includes('<form')]).toEqual([400, false]);
    const posted = await submit({ username: ada.username, password: PASSWORD, ...wrong });
    expect([posted.status, posted.headers.get('location')]).toEqual([400, null]);
  });
});

describe('the CSRF guard', () => {
  const typed = { username: ada.username, password: PASSWORD };

  test('lets two tabs share a cookie, across a restart', async () => {
    const first = await openForm(send, beginSignIn(send).path);
    const second = await openForm(send, beginSignIn(send).path, first.cookie);
    expect(second.cookie).toBe(first.cookie);
    await world.restart();
    for (const tab of [second, first]) expect((await tab.submit(typed)).status).toBe(303);
  });

  test("refuses a form from another browser's page", async () => {
    const mine = await openForm(send, beginSignIn(send).path);
    const theirs = await openForm(send, beginSignIn(send).path);
    expect((await mine.submit({ ...typed, _csrf: theirs.hidden._csrf })).status).toBe(403);
  });

  test('answers a form whose cookie has gone with one that works', async () => {
    const { hidden } = await openForm(send, beginSignIn(send).path);
    const stale = await postForm(send, '/auth/authorize', { ...hidden, ...typed });
    expect(stale.status).toBe(403);
    const again = await openForm(
      (path, init) => (path ? send(path, init) : Promise.resolve(stale)),
      ''
    );
    expect(again.page).toContain(`value="${ada.username}"`);
    expect((await again.submit(typed)).status).toBe(303);
  });
});

describe('throttling', () => {
  test('stops a guesser for a while, and not the owner elsewhere', async () => {
    const { username } = await world.person();
    const from = (host) => injected(world, `2001:db8::${host}`);
    const guess = (_, host) => submit({ username, password: 'a wrong guess' }, {}, from(host));
    const guesses = await Promise.all(Array.from({ length: 14 }, guess));
    expect(guesses.filter(({ status }) => status === 429)).toHaveLength(4);

    const right = { username, password: PASSWORD };
    expect((await submit(right, {}, from(99))).page).toContain('Too many tries');
    expect((await submit(right)).status).toBe(303);
    world.clock.advance(15 * MINUTE);
    expect((await submit(right, {}, from(99))).status).toBe(303);
  });

  test('lets fifty neighbours on one network sign up at once', async () => {
    const wifi = injected(world, '192.0.2.50');
    const join = (_, house) =>
      signInOnPages(wifi, { username: `house ${house}`, password: PASSWORD, screen: 'create' });
    const all = await Promise.all(Array.from({ length: 50 }, join));
    expect(new Set(all.map((tokens) => tokens.session_id)).size).toBe(50);
  });
});
