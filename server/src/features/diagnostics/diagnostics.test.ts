import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

import { listReports } from './reports';

const world = await startWorld();
const ada = await world.person('Ada');

const source = { platform: 'ios', appVersion: '1.0.0', screen: 'Item' } as const;
const crash = { ...source, kind: 'crash', errorType: 'TypeError' } as const;
const timing = {
  ...source,
  kind: 'timing',
  timed: 'call',
  endpoint: 'getItem',
  durationMs: 4200,
} as const;

beforeEach(() => world.db.deleteFrom('diagnostics').execute());

test('the host lists reports newest first, with the hour and without the sender', async () => {
  await ada.call('sendReport', { body: crash });
  await ada.call('sendReport', { body: timing });

  const at = expect.stringMatching(/T\d\d:00:00/);
  expect(await listReports(world.db)).toEqual([
    { ...timing, at, errorType: null },
    { ...crash, at, timed: null, endpoint: null, durationMs: null },
  ]);
  const rows = await world.db.selectFrom('diagnostics').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(ada.id);
});

test('no field can carry text or an id, and extra fields are dropped', async () => {
  for (const report of [crash, timing]) {
    for (const field of Object.keys(report)) {
      for (const text of ['Cordless drill', ada.id]) {
        const body = { ...report, [field]: text };
        expect((await ada.attempt('sendReport', { body })).status, field).toBe(400);
      }
    }
  }
  await ada.call('sendReport', { body: { ...crash, message: 'Cordless drill' } as never });
  const reports = await listReports(world.db);
  expect(reports).toHaveLength(1);
  expect(JSON.stringify(reports)).not.toContain('drill');
});

test('a flood from one person is cut off, and silences nobody else', async () => {
  const ben = await world.person('Ben');
  for (let sent = 0; sent < 30; sent++) await ben.call('sendReport', { body: crash });
  expect(await ben.attempt('sendReport', { body: crash })).toMatchObject({ status: 429 });
  await ada.call('sendReport', { body: crash });
  await ben.call('getMe');
  expect(await listReports(world.db)).toHaveLength(31);
});

test('a report makes way once 10,000 have followed it', async () => {
  await ada.call('sendReport', { body: crash });
  await sql`select setval('diagnostics_seq_seq', max(seq) + 9998) from diagnostics`.execute(
    world.db
  );
  await ada.call('sendReport', { body: timing });
  expect(await listReports(world.db)).toMatchObject([timing, crash]);
  await ada.call('sendReport', { body: timing });
  expect(await listReports(world.db)).toMatchObject([timing, timing]);
});

test('a report is kept for 30 days', async () => {
  await ada.call('sendReport', { body: crash });
  world.clock.advance(29 * DAY);
  await world.runJobs(/diagnostics/);
  expect(await listReports(world.db)).toHaveLength(1);
  world.clock.advance(DAY);
  await world.runJobs(/diagnostics/);
  expect(await listReports(world.db)).toEqual([]);
});
