import { expect, test } from 'vitest';

import { readConfig } from '../config';

import { createApp } from './app';

test('an address past its rate is refused on every route, and its neighbours are not', async () => {
  const app = await createApp(readConfig({ FOLDS_RATE_LIMIT: '2', FOLDS_TRUST_PROXY: 'loopback' }));
  app.get('/ping', () => 'pong');
  const from = (client, url = '/ping', remoteAddress = '127.0.0.1') =>
    app.inject({ url, remoteAddress, headers: { 'x-forwarded-for': client } });

  expect((await from('2001:db8::1')).statusCode).toBe(200);
  expect((await from('2001:db8::2', '/nowhere')).statusCode).toBe(404);
  const refused = await from('2001:db8::3');
  expect([refused.statusCode, refused.json().code]).toEqual([429, 'too_often']);
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await from('192.0.2.1')).statusCode).toBe(200);

  // Only a trusted proxy may say whom a request is from.
  const direct = ['192.0.2.2', '192.0.2.3', '192.0.2.4'].map((as) =>
    from(as, '/ping', '192.0.2.9')
  );
  const statuses = (await Promise.all(direct)).map(({ statusCode }) => statusCode);
  expect(statuses.sort()).toEqual([200, 200, 429]);
});
