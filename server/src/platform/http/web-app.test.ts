import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { readConfig } from '../config';

import { createApp } from './app';
import { serveWebApp } from './web-app';

const script = `index-${'0a'.repeat(16)}.js`;
const root = await mkdtemp(path.join(tmpdir(), 'folds-web-'));
for (const name of ['index.html', script, `${script}.br`, `${script}.gz`]) {
  await writeFile(path.join(root, name), name);
}
afterAll(() => rm(root, { recursive: true }));

const app = await createApp(readConfig({}));
await serveWebApp(app, root);

test('the bare address leads to the app', async () => {
  expect((await app.inject('/')).headers.location).toBe('/app');
});

test.each(['/app', '/app/', '/app/folds/7?q=a.b'])('%s is the page, revalidated', async (url) => {
  const { body, headers } = await app.inject(url);
  expect([body, headers['cache-control']]).toEqual(['index.html', 'public, max-age=0']);
  const again = await app.inject({ url, headers: { 'if-none-match': headers.etag } });
  expect(again.statusCode).toBe(304);
});

test.each([
  ['br, gzip', `${script}.br`],
  ['gzip', `${script}.gz`],
  ['identity', script],
])('a hashed file is kept for good, and sent as %s', async (accepted, file) => {
  const url = `/app/${script}`;
  const { body, headers } = await app.inject({ url, headers: { 'accept-encoding': accepted } });
  expect(body).toBe(file);
  expect(headers['cache-control']).toContain('immutable');
});

test('a missing file is not answered with the page', async () => {
  expect((await app.inject('/app/old.js')).statusCode).toBe(404);
});
