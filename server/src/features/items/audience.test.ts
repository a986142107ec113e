import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { fetchPhoto } from '../../../test/photos';
import { admit, alertKinds, foldOf, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const stateOf = async (person, loan) => (await person.call('getLoan', on(loan))).state;
const tick = (owner, item, ...folds) =>
  owner.call('updateItem', { ...on(item), body: { foldIds: folds.map(({ id }) => id) } });
const remove = (admin, fold, person) =>
  admin.call('removeMember', { params: { id: fold.id, userId: person.id } });

test('an item in one Fold is, to someone in another, like one that does not exist', async () => {
  const scene = await street(world);
  const { owner, item } = scene;
  const cleo = await world.person('Cleo');
  const other = await foldOf(owner, [cleo], { name: 'Book club' });
  await loanAt('handed_off', scene);

  expect((await cleo.call('listFoldItems', on(other))).data).toEqual([]);
  expect((await fetchPhoto(cleo, item.photoPath)).status).toBe(404);
  for (const route of ['getItem', 'archiveItem', 'restoreItem', 'deleteItem'] as const) {
    const missing = await cleo.attempt(route, on({ id: randomUUID() }));
    expect(missing.status).toBe(404);
    expect(await cleo.attempt(route, on(item))).toEqual(missing);
  }
});

test('an owner can tick only Folds that they are in', async () => {
  const { owner, borrower, fold, item } = await street(world);
  const bens = await foldOf(borrower);

  await expect(itemIn(owner, [fold, bens])).rejects.toThrow('404');
  await expect(tick(owner, item, bens)).rejects.toThrow('404');
  await expect(tick(owner, item)).rejects.toThrow('Tick at least one Fold.');
  const shared = await owner.attempt('shareItems', { ...on(bens), body: { itemIds: [item.id] } });
  expect(shared.status).toBe(404);
  expect((await owner.call('listMyItems')).data).toEqual([item]);
});

test('an item that loses its last Fold stays with its owner, and rejoining does not share it', async () => {
  const { owner: admin, borrower, fold } = await street(world);
  const tent = await itemIn(borrower, [fold], 'Tent');
  await remove(admin, fold, borrower);
  await admit(admin, fold, borrower);

  expect(await borrower.call('getItem', on(tent))).toMatchObject({ name: 'Tent', foldIds: [] });
  expect((await admin.attempt('getItem', on(tent))).status).toBe(404);
});

test('a member’s answers are the same whatever other Folds the item is in', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  await loanAt('requested', scene);
  const answers = async () => [
    await borrower.call('getItem', on(item)),
    await borrower.call('listFoldItems', on(fold)),
  ];
  const before = await answers();

  await tick(owner, item, fold, await foldOf(owner, [], { name: 'Secret society' }));
  expect(await answers()).toEqual(before);
});

test('other members, the admin too, see that an item is out and when it is due, never who has it', async () => {
  const [admin, owner, borrower] = [
    await world.person('Cleo'),
    await world.person('Ada'),
    await world.person('Ben'),
  ];
  const fold = await foldOf(admin, [owner, borrower]);
  const item = await itemIn(owner, [fold]);
  const loan = await loanAt('accepted', { world, owner, borrower, fold, item });

  async function expectAdminToRead(availability, dueDate) {
    const detail = await admin.call('getItem', on(item));
    const { data: grid } = await admin.call('listFoldItems', on(fold));
    expect([detail, ...grid]).toMatchObject(Array(2).fill({ availability, dueDate }));
    expect(JSON.stringify([detail, grid])).not.toMatch(new RegExp(`Ben|${borrower.id}|${loan.id}`));
  }

  await expectAdminToRead('reserved', loan.untilDate);
  await owner.call('confirmHandoff', on(loan));
  await borrower.call('confirmHandoff', on(loan));
  await expectAdminToRead('on_loan', loan.untilDate);
  expect((await owner.call('getItem', on(item))).openLoans).toMatchObject([
    { borrower: { displayName: 'Ben' }, state: 'handed_off', seenThrough: [fold.id] },
  ]);
  await borrower.call('startReturn', on(loan));
  await owner.call('confirmReturn', on(loan));
  await expectAdminToRead('available', null);
});

test('a borrower who has left keeps the loan and its photo, but not the item', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  const loan = await loanAt('handed_off', scene);
  await borrower.call('leaveFold', on(fold));

  expect((await borrower.attempt('getItem', on(item))).status).toBe(404);
  expect(await stateOf(borrower, loan)).toBe('handed_off');
  expect((await fetchPhoto(borrower, item.photoPath)).status).toBe(200);
  expect((await owner.call('getItem', on(item))).openLoans).toMatchObject([
    { borrower: { displayName: 'Ben' }, seenThrough: [] },
  ]);
});

describe('a request stays pending only while its maker can see the item', () => {
  test.each([
    ['unticking', async ({ owner, item }) => tick(owner, item, await foldOf(owner))],
    ['archiving', ({ owner, item }) => owner.call('archiveItem', on(item))],
    ['deleting it', ({ owner, item }) => owner.call('deleteItem', on(item))],
    ['the owner’s leaving', ({ owner, fold }) => owner.call('leaveFold', on(fold))],
    ['the borrower’s leaving', ({ borrower, fold }) => borrower.call('leaveFold', on(fold))],
    ['removal', ({ owner, borrower, fold }) => remove(owner, fold, borrower)],
    ['deleting the Fold', ({ owner, fold }) => owner.call('deleteFold', on(fold))],
  ])('%s cancels it, and they are told once', async (_, loseSight) => {
    const scene = await street(world);
    const loan = await loanAt('requested', scene);
    await loseSight(scene);

    expect(await stateOf(scene.borrower, loan)).toBe('cancelled');
    const alerts = await alertKinds(scene.borrower);
    expect(alerts.filter((kind) => kind.startsWith('loan_'))).toEqual(['loan_out_of_sight']);
  });

  test('moving the item to another Fold of theirs keeps it', async () => {
    const scene = await street(world);
    const { owner, borrower, item } = scene;
    const loan = await loanAt('requested', scene);
    const family = await foldOf(owner, [borrower]);

    const { openLoans } = await tick(owner, item, family);
    expect(openLoans).toMatchObject([{ state: 'requested', seenThrough: [family.id] }]);
    await remove(owner, family, borrower);
    expect(await stateOf(borrower, loan)).toBe('cancelled');
  });

  test('an accepted loan is no longer a request, and carries on', async () => {
    const scene = await street(world);
    const loan = await loanAt('accepted', scene);
    await tick(scene.owner, scene.item, await foldOf(scene.owner));
    expect(await stateOf(scene.borrower, loan)).toBe('accepted');
  });
});
