import { describe, expect, test } from 'vitest';

import { queueFor } from '../../../test/queue';
import { dayIn, loanAt, on, street } from '../../../test/scenes';
import { onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const race = (item, ...calls) => queueFor(world, [item], ...calls);

// The embedded database has one connection, so nothing in it can race.
describe.runIf(onPostgres).each([
  ['owner', 'borrower'],
  ['borrower', 'owner'],
] as const)('when the %s deletes their account', (going, staying) => {
  async function handoff() {
    const scene = await street(world);
    const loan = await loanAt('accepted', scene);
    await scene[going].call('confirmHandoff', on(loan));
    return {
      item: scene.item,
      confirm: () => scene[staying].attempt('confirmHandoff', on(loan)),
      remove: () => scene[going].attempt('deleteMe'),
      state: async () => (await scene[staying].call('getLoan', on(loan))).state,
    };
  }

  async function request() {
    const { item, fold, ...scene } = await street(world);
    const dates = { fromDate: dayIn(world, 0), untilDate: dayIn(world, 1) };
    const body = { itemId: item.id, foldId: fold.id, ...dates, message: 'May I?' };
    return {
      item,
      ask: () => scene.borrower.attempt('requestLoan', { body }),
      remove: () => scene[going].attempt('deleteMe'),
      loans: () => world.db.selectFrom('loans').selectAll().where('foldId', '=', fold.id).execute(),
    };
  }

  test('a handoff just before stops the deletion', async () => {
    const { item, confirm, remove, state } = await handoff();
    expect(await race(item, confirm, remove)).toEqual([200, 409]);
    expect(await state()).toBe('handed_off');
  });

  test('a handoff just after is refused', async () => {
    const { item, confirm, remove, state } = await handoff();
    expect(await race(item, remove, confirm)).toEqual([204, 409]);
    expect(await state()).toBe('cancelled');
  });

  test('a request just before is cancelled and blanked', async () => {
    const { item, ask, remove, loans } = await request();
    expect(await race(item, ask, remove)).toEqual([201, 204]);
    const blanked = going === 'owner' ? { itemName: 'Removed item' } : { message: null };
    expect(await loans()).toMatchObject([{ state: 'cancelled', ...blanked }]);
  });

  test.runIf(going === 'owner')('a request just after finds no item', async () => {
    const { item, ask, remove, loans } = await request();
    expect(await race(item, remove, ask)).toEqual([204, 404]);
    expect(await loans()).toEqual([]);
  });
});

test.runIf(onPostgres)(
  'two devices that delete one account at once both end signed out',
  async () => {
    const { owner } = await street(world);
    const answers = await Promise.all([owner.attempt('deleteMe'), owner.attempt('deleteMe')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 401]);
  }
);
