import { sql } from 'kysely';
import pg from 'pg';
import { describe, expect, test, vi } from 'vitest';

import { queueFor, untilWaiting } from '../../../test/queue';
import { crowd, dayIn, foldOf, itemIn, loanAt, on, onMember } from '../../../test/scenes';
import { onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';

describe.runIf(onPostgres)('nothing deadlocks', async () => {
  const world = await startWorld();

  async function makeScene() {
    const [admin, owner, borrower] = await crowd(world, 3);
    const fold = await foldOf(admin, [owner, borrower]);
    const remove = () => admin.attempt('removeMember', onMember(fold, owner));
    return { world, admin, owner, borrower, fold, item: await itemIn(owner, [fold]), remove };
  }

  /** The server runs a deadlock's loser again, so only the database's own answers show one. */
  async function statusesOf(items, ...calls) {
    using query = vi.spyOn(pg.Client.prototype, 'query');
    const statuses = await queueFor(world, items, ...calls);
    const failures = query.mock.settledResults.filter(({ type }) => type === 'rejected');
    expect(failures.map(({ value }) => value.message)).toEqual([]);
    return statuses;
  }

  // Memberships may go in any order, so each of the two takes a turn at asking.
  test.each([
    ['one member', 'owner', 'borrower'],
    ['the other', 'borrower', 'owner'],
  ])('when a Fold is deleted as %s asks to borrow', async (_, asked, asking) => {
    const { admin, fold, ...scene } = await makeScene();
    const item = await itemIn(scene[asked], [fold]);
    const dates = { fromDate: dayIn(world, 1), untilDate: dayIn(world, 2) };
    const ask = () =>
      scene[asking].attempt('requestLoan', {
        body: { itemId: item.id, foldId: fold.id, ...dates },
      });
    const end = () => admin.attempt('deleteFold', on(fold));
    expect(await statusesOf([item], end, ask)).toEqual([204, 404]);
  });

  test('when an owner is removed as they archive an item on offer', async () => {
    const { owner, fold, item, remove } = await makeScene();
    await owner.call('startPassAlong', { ...on(item), body: { foldId: fold.id } });
    const archive = () => owner.attempt('archiveItem', on(item));
    expect(await statusesOf([item], archive, remove)).toEqual([200, 204]);
  });

  test('when an owner is removed as they close a loan as lost', async () => {
    const scene = await makeScene();
    const loan = await loanAt('handed_off', scene);
    const body = { type: 'lost', description: 'Left on the bus', proposal: 'forgive' };
    await scene.borrower.call('openIncident', { ...on(loan), body });
    const close = () =>
      scene.owner.attempt('closeLoan', { ...on(loan), body: { outcome: 'lost' } });
    expect(await statusesOf([scene.item], close, scene.remove)).toEqual([200, 204]);
  });

  test('when two people who have asked each other for something leave different Folds', async () => {
    const first = await makeScene();
    const { admin, owner: borrower, borrower: owner } = first;
    const fold = await foldOf(admin, [owner, borrower]);
    const both = [first, { world, owner, borrower, fold, item: await itemIn(owner, [fold]) }];
    for (const scene of both) await loanAt('requested', scene);
    const items = both.map(({ item }) => item);
    const leavings = both.map((scene) => () => scene.owner.attempt('leaveFold', on(scene.fold)));
    expect(await statusesOf(items, ...leavings)).toEqual([204, 204]);
  });

  test('when an item is deleted along with the account of someone who once borrowed it', async () => {
    const { owner, borrower, item, ...scene } = await makeScene();
    await loanAt('returned', { owner, borrower, item, ...scene });
    const deletions = [
      () => owner.attempt('deleteItem', on(item)),
      () => borrower.attempt('deleteMe'),
    ];
    expect(await statusesOf([item], ...deletions)).toEqual([204, 204]);
  });

  // Every change to an item goes on to its listings, so the other order could deadlock with any.
  test('since a removal waits for an item before it locks the item’s listings', async () => {
    const { item, remove } = await makeScene();
    const listings = sql`select from item_visibility where item_id = ${item.id} for update nowait`;
    let removal;
    await world.db.transaction().execute(async (db) => {
      await sql`select from items where id = ${item.id} for no key update`.execute(db);
      removal = remove();
      await untilWaiting(world, 1);
      expect((await listings.execute(db)).rows).toHaveLength(1);
    });
    expect((await removal).status).toBe(204);
  });
});
