import type { InjectOptions } from 'fastify';

import type { Tokens } from '@folds/contract';

import { MINUTE } from '../src/platform/clock';
import type { Clock } from '../src/platform/clock';
import type { Server } from '../src/server';

import { PASSWORD } from './remote';
import { refreshTokens, signInOnPages } from './sign-in-pages';
import type { Fetch } from './sign-in-pages';

/** `server` is read at each call, since a restart replaces it. */
interface Stage {
  server: Server;
  clock: Clock;
}

export { PASSWORD };

/** A `Fetch` that needs no socket, and seems to come from `remoteAddress`. */
export const injected =
  (world: Stage, remoteAddress?: string): Fetch =>
  async (url, init) => {
    const answer = await world.server.app.inject({ url, remoteAddress, ...init });
    const headers = answer.headers as Record<string, string>;
    return new Response(answer.body || null, { status: answer.statusCode, headers });
  };

/** An `inject` that carries these tokens, and refreshes them once the clock has moved on. */
export function signedInWith(world: Stage, first: Tokens) {
  let current = Promise.resolve(first);
  let issuedAt = world.clock.now().getTime();

  // A refused refresh keeps the old tokens, so that the test sees the server's 401.
  async function refreshed(old: Tokens) {
    const answer = await refreshTokens(injected(world), old.refresh_token);
    return answer.ok ? ((await answer.json()) as Tokens) : old;
  }

  return async function inject(options: InjectOptions) {
    const now = world.clock.now().getTime();
    if (Math.abs(now - issuedAt) > 10 * MINUTE) {
      issuedAt = now;
      current = current.then(refreshed);
    }
    const authorization = `Bearer ${(await current).access_token}`;
    return world.server.app.inject({ ...options, headers: { authorization, ...options.headers } });
  };
}

/** Makes an account on the real pages. */
export async function signUp(world: Stage, username: string) {
  const account = { username, password: PASSWORD, screen: 'create' } as const;
  return signedInWith(world, await signInOnPages(injected(world), account));
}

/** The same person on another device, or back after signing out. */
export async function signInAgain(world: Stage, username: string) {
  return signedInWith(
    world,
    await signInOnPages(injected(world), { username, password: PASSWORD })
  );
}
