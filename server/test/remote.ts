import { randomUUID } from 'node:crypto';

import { picture } from './photos';
import { overHttp, signInOnPages } from './sign-in-pages';

export const PASSWORD = 'correct horse battery';
const PHOTO = await picture(400, 300).jpeg().toBuffer();

export function photoForm() {
  const form = new FormData();
  form.set('file', new Blob([PHOTO]), 'photo.jpg');
  return form;
}

/** Someone with a new account, who calls listening servers over HTTP. */
export async function remotePerson(home: string, username = `user-${randomUUID().slice(0, 8)}`) {
  const account = { username, password: PASSWORD, screen: 'create' } as const;
  const tokens = await signInOnPages(overHttp(home), account);
  const authorization = `Bearer ${tokens.access_token}`;

  async function attempt(method: string, path: string, body?, { origin = home, key = '' } = {}) {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(origin + path, {
      method,
      headers: {
        authorization,
        ...(isJson && { 'content-type': 'application/json' }),
        ...(key && { 'idempotency-key': key }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(60_000),
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: await response[answersJson ? 'json' : 'arrayBuffer'](),
    };
  }

  /** The body of a call that must succeed. */
  async function call(...request: Parameters<typeof attempt>) {
    const { status, body } = await attempt(...request);
    if (status < 400) return body;
    throw Object.assign(new Error(`${request[1]} answered ${status} ${body.code}`), { status });
  }
  return { username, tokens, authorization, attempt, call };
}

export const dayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toISOString().slice(0, 10);

/** An owner and a borrower in one Fold. */
export async function remotePair(origin: string) {
  const [owner, borrower] = [await remotePerson(origin), await remotePerson(origin)];
  const fold = await owner.call('POST', '/folds', { name: 'Maple Street', kind: 'neighbors' });
  const { code } = await owner.call('POST', `/folds/${fold.id}/invite`);
  await borrower.call('POST', '/folds/join', { code });
  return { owner, borrower, fold };
}
