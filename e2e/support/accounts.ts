import { randomUUID } from 'node:crypto';

import { api, pathOf } from '@folds/contract';
import type { Api, Endpoint, RequestOf, ResponseOf } from '@folds/contract';

import { overHttp, signInOnPages } from '../../server/test/sign-in-pages';

import { makePhoto } from './photos';

export interface Login {
  username: string;
  password: string;
}

export const newLogin = (): Login => ({
  username: `user-${randomUUID().slice(0, 8)}`,
  password: 'correct horse battery',
});

/** Signs in through the server's real pages, and returns the session as the app stores it. */
export async function newSession(origin: string, { username, password }: Login, create = false) {
  const typed = { username, password, ...(create && { screen: 'create' as const }) };
  const tokens = await signInOnPages(overHttp(origin), typed);
  return {
    id: tokens.session_id,
    accessToken: tokens.access_token,
    refreshToken: tokens.refresh_token,
    expiresAt: Date.now() + tokens.expires_in * 1000,
  };
}

/** An account with a finished profile, and a client for setting a scene quickly. */
export async function newAccount(origin: string, displayName: string, timeZone = 'UTC') {
  const login = newLogin();
  const { accessToken } = await newSession(origin, login, true);

  async function send({ method }: Endpoint, path: string, body?: string | FormData) {
    const headers = {
      authorization: `Bearer ${accessToken}`,
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    };
    const response = await fetch(origin + path, { method, headers, body });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Calls a route by name, and throws if it is refused. */
  function call<Name extends keyof Api>(
    name: Name,
    request: Partial<RequestOf<Api[Name]>> = {}
  ): Promise<ResponseOf<Api[Name]>> {
    const { params, query, body } = request as Record<string, Record<string, string> | undefined>;
    const endpoint: Endpoint = api[name];
    const path = `${pathOf(endpoint, params)}?${new URLSearchParams(query)}`;
    return send(endpoint, path, endpoint.body && JSON.stringify(body ?? {}));
  }

  /** Uploads a generated photo, and returns its path. */
  async function uploadPhoto(subject?: string): Promise<string> {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(await makePhoto(subject))]), 'photo.jpg');
    return (await send(api.uploadPhoto, api.uploadPhoto.path, form)).path;
  }

  const { id } = await call('updateMe', { body: { displayName, timeZone } });
  return { id, name: displayName, ...login, call, uploadPhoto };
}

export type Account = Awaited<ReturnType<typeof newAccount>>;
