import { describe, expect, test } from 'vitest';

import {
  admit,
  alertKinds,
  foldOf,
  itemIn,
  loanAt,
  on,
  onMember,
  rolesIn,
  street,
} from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

/**
 * Cy runs a Fold with Ada and Ben in it. Ada's drill is out with Ben, who has also asked for her
 * saw and her tent. The tent is in a second Fold that holds them both.
 */
async function busyFold() {
  const [ada, ben, cy] = await Promise.all(['Ada', 'Ben', 'Cy'].map((name) => world.person(name)));
  const fold = await foldOf(cy, [ada, ben]);
  const other = await foldOf(ada, [ben]);
  const [drill, saw, tent] = await Promise.all([
    itemIn(ada, [fold], 'Drill'),
    itemIn(ada, [fold], 'Saw'),
    itemIn(ada, [fold, other], 'Tent'),
  ]);
  const parties = { world, owner: ada, borrower: ben, fold };
  const loans = [
    await loanAt('handed_off', { ...parties, item: drill }),
    await loanAt('requested', { ...parties, item: saw }),
    await loanAt('requested', { ...parties, item: tent }),
  ];
  return { ada, ben, cy, fold, drill, saw, tent, loans };
}

test.each([
  ['the owner leaves', ({ ada, fold }) => ada.call('leaveFold', on(fold))],
  ['the owner is removed', ({ ada, cy, fold }) => cy.call('removeMember', onMember(fold, ada))],
  ['the borrower leaves', ({ ben, fold }) => ben.call('leaveFold', on(fold))],
  ['the borrower is removed', ({ ben, cy, fold }) => cy.call('removeMember', onMember(fold, ben))],
  ['the Fold is deleted', ({ cy, fold }) => cy.call('deleteFold', on(fold))],
])('when %s, only the request that is out of sight ends', async (_, part) => {
  const scene = await busyFold();
  const { ada, ben, saw, tent, loans } = scene;
  await part(scene);

  const after = await Promise.all(loans.map((loan) => ben.call('getLoan', on(loan))));
  expect(after.map(({ state }) => state)).toEqual(['handed_off', 'cancelled', 'requested']);
  expect((await alertKinds(ben)).filter((kind) => kind === 'loan_out_of_sight')).toHaveLength(1);
  expect((await ben.attempt('getItem', on(saw))).status).toBe(404);
  expect((await ben.attempt('getItem', on(tent))).status).toBe(200);
  expect((await ada.call('listMyItems')).data).toHaveLength(3);

  await ben.call('startReturn', on(loans[0]));
  expect(await ada.call('confirmReturn', on(loans[0]))).toMatchObject({
    state: 'returned',
    foldName: 'Maple Street',
  });
});

describe('the preview of a departure', async () => {
  const { ada, ben, cy, fold } = await busyFold();
  const preview = (viewer, going) => viewer.call('previewDeparture', onMember(fold, going));
  const nothing = {
    sharedItems: 0,
    strandedItems: 0,
    cancelledRequests: 0,
    activeLoans: 0,
    successor: null,
  };
  const loans = { cancelledRequests: 1, activeLoans: 1 };

  test('counts my own items, requests and loans', async () => {
    expect(await preview(ada, ada)).toEqual({
      ...nothing,
      ...loans,
      sharedItems: 3,
      strandedItems: 2,
    });
    expect(await preview(ben, ben)).toEqual({ ...nothing, ...loans });
  });

  test('tells an admin nothing of others’ loans or other Folds', async () => {
    expect(await preview(cy, ada)).toEqual({ ...nothing, sharedItems: 3 });
    expect(await preview(cy, ben)).toEqual(nothing);
  });

  test('names the admin’s successor', async () => {
    expect((await preview(cy, cy)).successor).toMatchObject({ id: ada.id, displayName: 'Ada' });
  });
});

test('rejoining restores neither sharing nor seniority', async () => {
  const { ada, ben, cy, fold } = await busyFold();
  await ada.call('leaveFold', on(fold));
  await admit(cy, fold, ada);
  expect((await ben.call('getFold', on(fold))).itemCount).toBe(0);

  await cy.call('leaveFold', on(fold));
  expect(await rolesIn(ben, fold)).toEqual(['Ben admin', 'Ada member']);
  expect((await alertKinds(ben)).at(-1)).toBe('fold_admin');
});

test('an archived item does not come back to a Fold that its owner left', async () => {
  const { owner, borrower, fold, item } = await street(world);
  await owner.call('archiveItem', on(item));
  expect((await owner.call('previewDeparture', onMember(fold, owner))).sharedItems).toBe(0);
  await owner.call('leaveFold', on(fold));
  await owner.call('restoreItem', on(item));
  expect((await borrower.attempt('getItem', on(item))).status).toBe(404);
});

test('the last member to leave deletes the Fold and keeps their items', async () => {
  const ada = await world.person();
  const fold = await foldOf(ada);
  const drill = await itemIn(ada, [fold]);
  await ada.call('leaveFold', on(fold));

  expect(
    await world.db.selectFrom('folds').select('id').where('id', '=', fold.id).execute()
  ).toEqual([]);
  expect(await ada.call('getItem', on(drill))).toMatchObject({ foldIds: [] });
  expect(await alertKinds(ada)).toEqual([]);
});

test('alerts say what happened, even once the Fold is out of sight', async () => {
  const { owner, borrower, fold } = await street(world);
  await owner.call('removeMember', onMember(fold, borrower));
  const latest = async (person) => (await person.call('listNotifications')).data[0].message;
  expect(await latest(borrower)).toBe('You were removed from Maple Street.');
  expect(await latest(owner)).toMatch(/joined Maple Street\.$/);
});
