import { createHash } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { injected, PASSWORD, signedInWith } from '../../../test/sign-in';
import { beginSignIn, completePage, openForm, signInOnPages } from '../../../test/sign-in-pages';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';
import { HostError } from '../../platform/errors';

import { createResetLink } from './passwords';

const world = await startWorld();
const send = injected(world);
const NEW_PASSWORD = 'a brand new password';

const signIn = (username, password) => signInOnPages(send, { username, password });
const isSignedIn = async (inject) => (await inject({ url: '/me' })).statusCode === 200;

describe('changing a password', () => {
  const change = (username, password, link = {}) =>
    completePage(
      send,
      `/auth/password?${new URLSearchParams({ redirect_uri: 'folds://auth', ...link })}`,
      { username, password, new_password: NEW_PASSWORD }
    );

  test('keeps the device that asked, and signs out the others', async () => {
    const [ada, ben] = [await world.person(), await world.person()];
    const phone = await signIn(ada.username, PASSWORD);
    const keep = createHash('sha256').update(phone.session_id).digest('hex');
    expect(await change(ada.username, PASSWORD, { keep })).toBe('folds://auth');

    const devices = [signedInWith(world, phone), ada.inject, ben.inject];
    expect(await Promise.all(devices.map(isSignedIn))).toEqual([true, false, true]);
    await expect(signIn(ada.username, PASSWORD)).rejects.toThrow('do not match');
    await signIn(ada.username, NEW_PASSWORD);
  });

  test('needs the current one', async () => {
    const ada = await world.person();
    await expect(change(ada.username, 'a wrong guess')).rejects.toThrow('do not match');
    expect(await isSignedIn(ada.inject)).toBe(true);
  });

  test('ends a sign-in begun with the old one', async () => {
    const { username, inject } = await world.person();
    const { path, exchange } = beginSignIn(send);
    const returnedTo = await completePage(send, path, { username, password: PASSWORD });
    await change(username, PASSWORD);
    expect((await exchange(returnedTo)).status).toBe(400);
    expect(await isSignedIn(inject)).toBe(false);
  });
});

describe('a reset link', () => {
  async function openLinkFor(username) {
    const { pathname, search } = new URL(await createResetLink(world.server.context, username));
    await openForm(send, pathname + search);
    const form = await openForm(send, pathname + search);
    return async (password = NEW_PASSWORD) => (await form.submit({ password })).status;
  }

  test('outlasts a preview and a short password, then works once', async () => {
    const ada = await world.person();
    const reset = await openLinkFor(` ${ada.username.toUpperCase()}`);
    expect(await reset('short')).toBe(400);
    expect((await Promise.all([reset(), reset()])).sort()).toEqual([200, 409]);
    expect(await isSignedIn(ada.inject)).toBe(false);
    await signIn(ada.username, NEW_PASSWORD);
  });

  test('ends after a day, or when another is made', async () => {
    const { username } = await world.person();
    const [first, second] = [await openLinkFor(username), await openLinkFor(username)];
    expect(await first()).toBe(409);
    world.clock.advance(DAY);
    expect(await second()).toBe(409);
  });

  test('lets in someone who had tried too often', async () => {
    const { username } = await world.person();
    await Promise.allSettled(Array.from({ length: 10 }, () => signIn(username, 'forgotten')));
    await expect(signIn(username, PASSWORD)).rejects.toThrow('429');
    await (
      await openLinkFor(username)
    )();
    await signIn(username, NEW_PASSWORD);
  });

  test('is refused for an unknown username', async () => {
    await expect(openLinkFor('nobody')).rejects.toThrow(HostError);
  });
});
