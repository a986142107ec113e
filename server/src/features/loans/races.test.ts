import { describe, expect, test } from 'vitest';

import { admit, loanAt, on, street } from '../../../test/scenes';
import { onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';

const ROUNDS = 200;

const world = await startWorld();
const home = await street(world);
const { owner, borrower, fold } = home;
const dev = await world.person('Dev');
await admit(owner, fold, dev);

// The embedded database has one connection, so nothing can race on it.
describe.runIf(onPostgres)('steps taken at the same moment', () => {
  /** Plays each round on an item of its own, a few rounds at a time. */
  async function rounds(play) {
    const body = { name: 'Drill', photoPath: home.item.photoPath, foldIds: [fold.id] };
    const lanes = [0, 1, 2, 3].map(async (lane, _, { length }) => {
      for (let round = lane; round < ROUNDS; round += length) {
        const item = await owner.call('createItem', { body });
        // Whoever starts first tends to win, so the two take turns at it.
        const race = async (...calls) => {
          const flipped = (list) => (round % 2 ? list.toReversed() : list);
          const answers = await Promise.all(flipped(calls).map((call) => call()));
          return flipped(answers).map(({ status }) => status);
        };
        await play({ ...home, item }, race);
      }
    });
    await Promise.all(lanes);
  }

  /** The loan's state and events, having checked that each event raised exactly one alert. */
  async function outcomeOf(loan) {
    const { state, events } = await owner.call('getLoan', on(loan));
    const kinds = events.map(({ kind }) => kind);
    const alerts = await world.db
      .selectFrom('notifications')
      .select('kind')
      .where('loanId', '=', loan.id)
      .orderBy('seq')
      .execute();
    expect(alerts).toEqual(kinds.map((kind) => ({ kind: `loan_${kind}` })));
    return `${state}: ${kinds.join(' ')}`;
  }

  const step = (person, route, record) => () => person.attempt(route, on(record));
  const availabilityOf = async (item) => (await owner.call('getItem', on(item))).availability;

  test('of two accepts for one item, one wins and the other stays requested', () =>
    rounds(async (scene, race) => {
      const loans = [
        await loanAt('requested', scene),
        await loanAt('requested', { ...scene, borrower: dev }),
      ];
      const statuses = await race(...loans.map((loan) => step(owner, 'acceptLoan', loan)));
      expect(statuses.toSorted()).toEqual([200, 409]);
      expect(await outcomeOf(loans[statuses.indexOf(200)])).toBe('accepted: requested accepted');
      expect(await outcomeOf(loans[statuses.indexOf(409)])).toBe('requested: requested');
      expect(await availabilityOf(scene.item)).toBe('reserved');
    }));

  test('two confirmations make one handoff', () =>
    rounds(async (scene, race) => {
      const loan = await loanAt('accepted', scene);
      expect(
        await race(step(owner, 'confirmHandoff', loan), step(borrower, 'confirmHandoff', loan))
      ).toEqual([200, 200]);
      expect(await outcomeOf(loan)).toBe(
        'handed_off: requested accepted handoff_confirmed handed_off'
      );
      expect(await availabilityOf(scene.item)).toBe('on_loan');
    }));

  test('the last confirmation and a cancellation never both land', () =>
    rounds(async (scene, race) => {
      const loan = await loanAt('accepted', scene);
      await owner.call('confirmHandoff', on(loan));
      const statuses = await race(
        step(borrower, 'confirmHandoff', loan),
        step(owner, 'cancelLoan', loan)
      );
      expect([
        [200, 409, 'handed_off: requested accepted handoff_confirmed handed_off', 'on_loan'],
        [409, 200, 'cancelled: requested accepted handoff_confirmed cancelled', 'available'],
      ]).toContainEqual([...statuses, await outcomeOf(loan), await availabilityOf(scene.item)]);
    }));

  test('an item is either promised or deleted', () =>
    rounds(async (scene, race) => {
      const loan = await loanAt('requested', scene);
      const statuses = await race(
        step(owner, 'acceptLoan', loan),
        step(owner, 'deleteItem', scene.item)
      );
      const { status: found } = await step(owner, 'getItem', scene.item)();
      expect([
        [200, 409, 'accepted: requested accepted', 200],
        [409, 204, 'cancelled: requested out_of_sight', 404],
      ]).toContainEqual([...statuses, await outcomeOf(loan), found]);
    }));
});
