import { expect, test } from 'vitest';

import { readConfig } from './config';
import { HostError } from './errors';

test('with no settings, or empty ones, the server is local and embedded', () => {
  const config = readConfig({ PORT: ' ', DATABASE_URL: '' });
  expect(config).toEqual(readConfig({}));
  expect(config).toMatchObject({ host: '127.0.0.1', port: 8787, databaseUrl: undefined });
});

test.each([
  [' https://Folds.example.org/ ', 'https://folds.example.org'],
  ['http://localhost:9000', 'http://localhost:9000'],
])('the public address "%s" is read as its origin', (FOLDS_PUBLIC_URL, origin) => {
  expect(readConfig({ FOLDS_PUBLIC_URL }).publicUrl).toBe(origin);
});

test.each([
  ['PORT', 'eighty', 'must be a number from 0 to 65535'],
  ['PORT', '70000.5', 'must be a number from 0 to 65535'],
  ['FOLDS_DATA_DIR', '~/folds', 'must spell out the home folder, in place of ~'],
  ['DATABASE_URL', 'mysql://user:secret@db.example', 'must start with postgres://'],
  ['FOLDS_PUBLIC_URL', 'folds.example.org', 'must be an address such as https://folds.example.org'],
  ['FOLDS_PUBLIC_URL', 'http://folds.example.org', 'must be HTTPS, because passwords cross it'],
  ['FOLDS_PUBLIC_URL', 'https://example.org/folds', 'must have no path'],
  ['FOLDS_SIGNUP', 'closed', 'must be "open" or "invite"'],
  ['FOLDS_TRUST_PROXY', 'true', 'must be addresses or ranges, such as 127.0.0.1,10.0.0.0/8'],
])('%s=%s is explained in one sentence', (name, value, problem) => {
  expect(() => readConfig({ [name]: value })).toThrow(new HostError(`${name} ${problem}.`));
});

test('several proxies may be trusted', () => {
  const { trustProxy } = readConfig({ FOLDS_TRUST_PROXY: 'loopback, ::1,10.0.0.0/8' });
  expect(trustProxy).toEqual(['loopback', '::1', '10.0.0.0/8']);
});
