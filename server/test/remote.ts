import { randomUUID } from 'node:crypto';

import { api, pathOf } from '@folds/contract';
import type { Api, Endpoint, RequestOf, ResponseOf } from '@folds/contract';

import { DAY } from '../src/platform/clock';

import { overHttp, signInOnPages } from './sign-in-pages';

export const PASSWORD = 'correct horse battery';

export const newLogin = () => ({
  username: `user-${randomUUID().slice(0, 8)}`,
  password: PASSWORD,
});

/** A request's `params`, from any record. */
export const on = ({ id }: { id: string }) => ({ params: { id } });

/** The UTC date that is `days` from today. */
export const dayFromNow = (days: number) =>
  new Date(Date.now() + days * DAY).toISOString().slice(0, 10);

interface Options {
  /** Another server that shares the first one's data. */
  origin?: string;
  headers?: Record<string, string>;
}

/** Someone with a new account and a finished profile, who calls listening servers over HTTP. */
export async function remotePerson(
  home: string,
  name: string,
  changes: { username?: string; timeZone?: string } = {}
) {
  const { timeZone, ...login } = { timeZone: 'UTC', ...newLogin(), ...changes };
  const tokens = await signInOnPages(overHttp(home), { ...login, screen: 'create' });
  const authorization = `Bearer ${tokens.access_token}`;

  /** Calls a route by name. If it is refused, throws an error that has the answer's `status`. */
  async function call<Name extends keyof Api>(
    route: Name,
    request: Partial<RequestOf<Api[Name]>> | { body: FormData } = {},
    { origin = home, headers }: Options = {}
  ): Promise<ResponseOf<Api[Name]>> {
    const { params, query, body = {} } = request as Record<string, Record<string, string>>;
    const endpoint: Endpoint = api[route];
    const path = pathOf(endpoint, params);
    const json = endpoint.body && JSON.stringify(body);
    const response = await fetch(`${origin}${path}?${new URLSearchParams(query)}`, {
      method: endpoint.method,
      headers: { authorization, ...(json && { 'content-type': 'application/json' }), ...headers },
      body: body instanceof FormData ? body : json,
    });
    const { ok, status } = response;
    const text = await response.text();
    if (ok) return text ? JSON.parse(text) : (undefined as never);
    throw Object.assign(new Error(`${route} answered ${status}: ${text}`), { status });
  }

  /** Uploads a photo, and gives its path. */
  async function upload(photo: Buffer) {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(photo)]), 'photo.jpg');
    return (await call('uploadPhoto', { body })).path;
  }

  const { id } = await call('updateMe', { body: { displayName: name, timeZone } });
  return { id, name, ...login, tokens, authorization, call, upload };
}

export type RemotePerson = Awaited<ReturnType<typeof remotePerson>>;

/** An owner and a borrower in one Fold. */
export async function remotePair(origin: string) {
  const [owner, borrower] = [await remotePerson(origin, 'Ada'), await remotePerson(origin, 'Ben')];
  const fold = await owner.call('createFold', {
    body: { name: 'Maple Street', kind: 'neighbors' },
  });
  const { code } = await owner.call('createInvite', on(fold));
  await borrower.call('joinFold', { body: { code } });
  return { owner, borrower, fold };
}
