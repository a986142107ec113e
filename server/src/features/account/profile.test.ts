import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();
const ada = await world.person('Ada');

const rename = (displayName) => ada.attempt('updateMe', { body: { displayName } });

test('a profile outlasts a restart and half a year away', async () => {
  const ben = await world.person('Ben', 'Europe/Lisbon');
  await world.restart();
  world.clock.advance(183 * DAY);
  expect(await ben.call('getMe')).toMatchObject({
    id: ben.id,
    username: ben.username,
    displayName: 'Ben',
    timeZone: 'Europe/Lisbon',
  });
});

test('a change leaves other fields and other people alone', async () => {
  const cy = await world.person('Cy', 'Asia/Tokyo');
  const before = await ada.call('getMe');
  await cy.call('updateMe', { body: { displayName: 'Cyril', id: ada.id } });
  expect(await cy.call('updateMe')).toMatchObject({ displayName: 'Cyril', timeZone: 'Asia/Tokyo' });
  expect(await ada.call('getMe')).toEqual(before);
});

describe('a display name', () => {
  const family = '👨‍👩‍👧‍👦';

  test.each([
    ['trimmed', '  Ada L ', 'Ada L'],
    ['composed', 'Zoe\u0308', 'Zoë'],
    ['put on one line', 'Ada\r\nL', 'Ada L'],
    ['kept as typed', `<b>O'Neil</b> "x"; --`, `<b>O'Neil</b> "x"; --`],
    ['counted as people see it', family.repeat(40), family.repeat(40)],
  ])('is %s', async (_, typed, stored) => {
    expect((await rename(typed)).body.displayName).toBe(stored);
  });

  test.each([
    ['is empty', ''],
    ['shows nothing', ' \u200b\u3164\u2800 '],
    ['is too long', family.repeat(41)],
    ['is a tower of accents', `a${'\u0301'.repeat(2000)}`],
    ['holds a NUL', 'A\0da'],
    ['holds half an emoji', 'Ada\ud83d'],
    ['is null', null],
  ])('is refused beside its field if it %s', async (_, typed) => {
    const before = await ada.call('getMe');
    expect(await rename(typed)).toMatchObject({
      status: 400,
      body: { fields: { displayName: expect.any(String) } },
    });
    expect(await ada.call('getMe')).toEqual(before);
  });
});

describe('a time zone', () => {
  test.each([
    'UTC',
    'Pacific/Kiritimati',
    'America/Argentina/Buenos_Aires',
    'America/Port-au-Prince',
    'Etc/GMT+5',
    'Europe/Kyiv',
    'Asia/Calcutta',
  ])('may be %s', async (timeZone) => {
    expect(await ada.call('updateMe', { body: { timeZone } })).toMatchObject({ timeZone });
  });

  test.each(['CET', 'EST5EDT', 'GB'])('named %s keeps its summer time', async (timeZone) => {
    const { timeZone: stored } = await ada.call('updateMe', { body: { timeZone } });
    const { rows } = await sql`
      select distinct (noon at time zone ${stored})::time
      from unnest('{2027-01-01 12:00Z, 2027-07-01 12:00Z}'::timestamptz[]) noon`.execute(world.db);
    expect(rows).toHaveLength(2);
  });

  test.each([
    '',
    'UTC-3',
    'Mars/Olympus',
    'Mars/Base5',
    'Europe',
    '+05:00',
    'UTC+3',
    '../etc/passwd',
  ])('may not be "%s"', async (timeZone) => {
    const { status, body } = await ada.attempt('updateMe', { body: { timeZone } });
    expect([status, Object.keys(body.fields ?? {})]).toEqual([400, ['timeZone']]);
  });
});
