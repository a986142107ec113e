import { setTimeout as pause } from 'node:timers/promises';

import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';

import { queueFor } from '../../../test/queue';
import { admit, dayIn, foldOf, itemIn, on } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const rounds = 16;

/** Starts both at once, with a head start that passes from one to the other over the rounds. */
function race<First>(round: number, first: () => Promise<First>, second: () => Promise<unknown>) {
  const lead = round - rounds / 2;
  return Promise.all([
    pause(Math.max(0, lead)).then(first),
    pause(Math.max(0, -lead)).then(second),
  ]);
}

// The embedded database has one connection, so nothing can race on it.
describe.runIf(process.env.TEST_DATABASE_URL)('at the same moment', async () => {
  const world = await startWorld();
  const [admin, owner, borrower] = [
    await world.person(),
    await world.person(),
    await world.person(),
  ];
  const fold = await foldOf(admin, [owner, borrower]);
  const second = await foldOf(admin, [owner, borrower]);
  const ownersAlone = await foldOf(owner);

  const tick = (item, { id }) => owner.call('updateItem', { ...on(item), body: { foldIds: [id] } });
  const remove = (person, { id } = fold) =>
    admin.call('removeMember', { params: { id, userId: person.id } });
  const ask = (item, { id } = fold) =>
    borrower.attempt('requestLoan', {
      body: {
        itemId: item.id,
        foldId: id,
        fromDate: dayIn(world, 1),
        untilDate: dayIn(world, 2),
      },
    });
  const stateOf = async (loan) => (await borrower.call('getLoan', on(loan))).state;

  test.each([
    ['unticking', (item) => tick(item, ownersAlone)],
    ['archiving', (item) => owner.call('archiveItem', on(item))],
    ['deleting', (item) => owner.call('deleteItem', on(item))],
    ['the borrower’s removal', () => remove(borrower)],
    ['the owner’s removal', () => remove(owner)],
  ])('asking against %s leaves no request pending', async (_, hide) => {
    for (let round = 0; round < rounds; round++) {
      const item = await itemIn(owner, [fold]);
      const [{ status, body }] = await race(
        round,
        () => ask(item),
        () => hide(item)
      );
      expect(status === 201 ? await stateOf(body) : status).toBeOneOf(['cancelled', 404]);
      await admit(admin, fold, owner, borrower);
    }
  });

  test('losing both ways of seeing an item cancels the request', async () => {
    for (let round = 0; round < rounds; round++) {
      const item = await itemIn(owner, [fold, second]);
      const { body: loan } = await ask(item);
      await race(
        round,
        () => tick(item, second),
        () => remove(borrower, second)
      );
      expect(await stateOf(loan)).toBe('cancelled');
      await admit(admin, second, borrower);
    }
  });

  test.each([
    [
      'sharing',
      (item) => owner.attempt('shareItems', { ...on(fold), body: { itemIds: [item.id] } }),
    ],
    [
      'ticking',
      (item) => owner.attempt('updateItem', { ...on(item), body: { foldIds: [fold.id] } }),
    ],
  ])('%s against removal leaves nothing behind in the Fold', async (_, share) => {
    for (let round = 0; round < rounds; round++) {
      const item = await itemIn(owner, [ownersAlone]);
      const [{ status }] = await race<{ status: number }>(
        round,
        () => share(item),
        () => remove(owner)
      );
      expect(status).toBeOneOf([200, 404]);
      expect((await borrower.attempt('getItem', on(item))).status).toBe(404);
      expect((await borrower.call('listFoldItems', on(fold))).data).toEqual([]);
      await admit(admin, fold, owner);
    }
  });

  test('a Fold joined during a change is no part of it, as nothing keeps the caller there', async () => {
    const joined = await foldOf(owner);
    const item = await itemIn(owner, [fold, joined]);
    const { code } = await owner.call('createInvite', on(joined));
    const join = () => borrower.attempt('joinFold', { body: { code } });
    expect(await queueFor(world, [item], () => ask(item, joined), join)).toEqual([404, 200]);
  });

  test('an item that is shared too late to be locked is not found', async () => {
    const item = await itemIn(owner, [ownersAlone]);
    const { query } = pg.Client.prototype;
    using spy = vi.spyOn(pg.Client.prototype, 'query');
    spy.mockImplementation(async function (...args) {
      const answer = await query.apply(this, args);
      if (!args[0].text?.includes('lock_item')) return answer;
      spy.mockRestore();
      await tick(item, fold);
      return answer;
    });
    expect((await ask(item)).status).toBe(404);
    expect((await ask(item)).status).toBe(201);
  });
});
