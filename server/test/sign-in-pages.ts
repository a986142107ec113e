import { createHash, randomBytes } from 'node:crypto';

import { signIn, tokens } from '@folds/contract';
import type { Tokens } from '@folds/contract';

/** As much of `fetch` as the pages need. It is given a path, and must not follow redirects. */
export type Fetch = (
  path: string,
  init: { method: 'GET' | 'POST'; headers: Record<string, string>; body?: string }
) => Promise<Response>;

type Fields = Record<string, string>;

/** A `Fetch` for a server that is listening at `origin`. */
export const overHttp =
  (origin: string): Fetch =>
  (path, init) =>
    fetch(new URL(path, origin), { ...init, redirect: 'manual' });

export const postForm = (send: Fetch, path: string, fields: Fields, cookie = '') =>
  send(path, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', cookie },
    body: new URLSearchParams(fields).toString(),
  });

/** Opens a page as a browser would, and returns it with a way to fill in and post its form. */
export async function openForm(send: Fetch, path: string, oldCookie = '') {
  const response = await send(path, { method: 'GET', headers: { cookie: oldCookie } });
  const page = await response.text();
  const action = /<form [^>]*action="([^"]+)"/.exec(page)?.[1];
  if (!action) throw new Error(`${path} answered ${response.status}, with no form.`);

  const cookie = response.headers.get('set-cookie')?.split(';')[0] ?? oldCookie;
  const found = page.matchAll(/type="hidden" name="([^"]+)" value="([^"]*)"/g);
  const hidden = Object.fromEntries([...found].map((match) => match.slice(1))) as Fields;
  const submit = (typed: Fields) => postForm(send, action, { ...hidden, ...typed }, cookie);
  return { response, page, cookie, hidden, submit };
}

/** The address that the app would open, and the exchange that it would make on its return. */
export function beginSignIn(send: Fetch, changes: Fields = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const query = {
    response_type: 'code',
    client_id: signIn.clientId,
    redirect_uri: signIn.phoneReturnUrl,
    state: randomBytes(16).toString('hex'),
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  };
  const exchange = (returnedTo: string, fields: Fields = {}) =>
    postForm(send, signIn.sessionPath, {
      grant_type: 'authorization_code',
      client_id: signIn.clientId,
      redirect_uri: query.redirect_uri,
      code: new URL(returnedTo).searchParams.get('code') ?? '',
      code_verifier: verifier,
      ...fields,
    });
  return { path: `${signIn.authorizePath}?${new URLSearchParams(query)}`, query, exchange };
}

/** Fills in the page at `path`, and returns the address in the app that it redirects to. */
export async function completePage(send: Fetch, path: string, typed: Fields): Promise<string> {
  const answer = await (await openForm(send, path)).submit(typed);
  const returnedTo = answer.headers.get('location');
  if (returnedTo) return returnedTo;
  const problem = /role="alert">([^<]+)/.exec(await answer.text())?.[1];
  throw new Error(`The page answered ${answer.status}: ${problem}`);
}

/** Signs in, or with `screen: 'create'` makes the account, through the real pages and exchange. */
export async function signInOnPages(
  send: Fetch,
  { screen, ...typed }: { username: string; password: string; invite?: string; screen?: 'create' }
): Promise<Tokens> {
  const { path, exchange } = beginSignIn(send, screen && { screen });
  const answer = await exchange(await completePage(send, path, typed));
  return tokens.parse(await answer.json());
}

export const refreshTokens = (send: Fetch, refreshToken: string) =>
  postForm(send, signIn.sessionPath, {
    grant_type: 'refresh_token',
    client_id: signIn.clientId,
    refresh_token: refreshToken,
  });
