import { expect, test } from 'vitest';

import { startWorld } from '../../test/world';

import { MINUTE } from './clock';

const world = await startWorld();

/** How one attempt ends: as it was going to, or `too_often`. */
const attempt = (allowances, outcome: 'right' | 'wrong' | 'fault') =>
  world.server.context
    .throttle(
      allowances,
      () => (outcome === 'right' ? Promise.resolve(outcome) : Promise.reject({ code: outcome })),
      (error) => error.code === 'wrong'
    )
    .catch(({ code }) => code);

test('only failures are counted', async () => {
  for (const outcome of ['right', 'fault', 'right', 'wrong', 'fault', 'wrong'] as const) {
    expect(await attempt({ counted: 2 }, outcome)).toBe(outcome);
  }
  expect(await attempt({ counted: 2 }, 'right')).toBe('too_often');
});

test('guesses sent at once gain nothing', async () => {
  const ends = await Promise.all(Array.from({ length: 12 }, () => attempt({ burst: 3 }, 'wrong')));
  expect(ends.filter((end) => end === 'wrong')).toHaveLength(3);
});

test("a refused attempt uses up no other key's allowance", async () => {
  for (let tries = 0; tries < 4; tries++) await attempt({ wide: 2, narrow: 1 }, 'wrong');
  expect(await attempt({ wide: 2 }, 'right')).toBe('right');
});

test('a count outlasts a restart, ends with its window and is then forgotten', async () => {
  const rows = () => world.db.selectFrom('throttles').selectAll().execute();
  await attempt({ 'name:ada': 1 }, 'wrong');
  expect(JSON.stringify(await rows())).not.toContain('name:ada');
  await world.restart();
  world.clock.advance(10 * MINUTE);
  expect(await attempt({ 'name:ada': 1 }, 'right')).toBe('too_often');
  world.clock.advance(5 * MINUTE);
  expect(await attempt({ 'name:ada': 1 }, 'right')).toBe('right');
  world.clock.advance(16 * MINUTE);
  await world.runJobs(/throttles/);
  expect(await rows()).toEqual([]);
});
