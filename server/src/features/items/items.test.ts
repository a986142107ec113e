import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { limits } from '@folds/contract';

import { fetchPhoto, uploadPhoto } from '../../../test/photos';
import { alertKinds, foldOf, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const myNames = async (person, query = {}) =>
  (await person.call('listMyItems', { query })).data.map(({ name }) => name);

describe('listing', async () => {
  const { owner, borrower, fold } = await street(world);
  const photoPath = await uploadPhoto(owner);
  const create = (fields, person = owner) =>
    person.attempt('createItem', {
      body: { name: 'Saw', photoPath, foldIds: [fold.id], ...fields },
    });

  test.each([
    ['photoPath', { photoPath: undefined }, 'Add a photo.'],
    ['photoPath', { photoPath: '/media/../secret' }, 'Add a photo.'],
    ['foldIds', { foldIds: [] }, 'Tick at least one Fold.'],
    ['foldIds', { foldIds: undefined }, 'Tick at least one Fold.'],
    ['name', { name: ' \u200b ' }, 'Give the item a name.'],
    ['name', { name: 'x'.repeat(61) }, 'Use at most 60 characters.'],
    ['careNote', { careNote: 'x'.repeat(501) }, 'Use at most 500 characters.'],
    ['careNote', { careNote: 'a\0b' }, 'This holds a character that cannot be saved.'],
  ])('a bad %s is named, and nothing is saved (%#)', async (field, fields, message) => {
    const before = await myNames(owner);
    const { status, body } = await create(fields);
    expect([status, body.fields]).toEqual([400, { [field]: message }]);
    expect(await myNames(owner)).toEqual(before);
  });

  test.each([
    ['12" saw & <b>case</b>', '12" saw & <b>case</b>'],
    ["'); drop table items; --", "'); drop table items; --"],
    ['  E\u0301chelle\n', 'Échelle'],
    ['👨‍👩‍👧‍👦'.repeat(60), '👨‍👩‍👧‍👦'.repeat(60)],
  ])('a name is kept as typed, in the grid and the alert (%#)', async (typed, name) => {
    const { body: item } = await create({ name: typed });
    const grid = await borrower.call('listFoldItems', on(fold));
    expect([item.name, grid.data[0].name]).toEqual([name, name]);

    await loanAt('requested', { world, owner, borrower, fold, item });
    const inbox = await owner.call('listNotifications');
    expect(JSON.stringify(inbox.data[0])).toContain(JSON.stringify(name).slice(1, -1));
  });

  test('the status and the owner are not the client’s to set', async () => {
    const claimed = { status: 'on_loan', ownerId: borrower.id, archived: true };
    const { body: item } = await create(claimed);
    const edited = await owner.call('updateItem', { ...on(item), body: claimed as never });
    expect(edited).toMatchObject({ status: 'available', ownerId: owner.id });
  });

  test('a Fold ticked twice counts once', async () => {
    const { body } = await create({ foldIds: [fold.id, fold.id.toUpperCase()] });
    expect(body.foldIds).toEqual([fold.id]);
  });

  test('someone else’s upload is refused, attached or not', async () => {
    const item = await itemIn(borrower, [fold]);
    for (const theirs of [await uploadPhoto(owner), (await itemIn(owner, [fold])).photoPath]) {
      const created = await create({ photoPath: theirs }, borrower);
      const body = { photoPath: theirs };
      const edited = await borrower.attempt('updateItem', { ...on(item), body });
      expect([created.status, edited.status]).toEqual([400, 400]);
    }
    expect((await borrower.call('listMyItems')).data).toEqual([item]);
  });
});

test('an account holds only so many items, even if they come at once or as gifts', async () => {
  const { owner, borrower, fold, item } = await street(world);
  // Listing thousands one by one would take minutes.
  await world.db.transaction().execute(async (db) => {
    await sql`select set_config('folds.user_id', ${owner.id}, true)`.execute(db);
    await sql`
      insert into items (name, search_name, photo_path)
      select 'Peg', 'peg', ${item.photoPath} from generate_series(3, ${limits.itemsPerAccount})`.execute(
      db
    );
  });

  const gift = await itemIn(borrower, [fold], 'Tent');
  await borrower.call('startPassAlong', { ...on(gift), body: { foldId: fold.id } });
  await owner.call('claimItem', on(gift));
  await borrower.call('chooseClaimant', { ...on(gift), body: { claimantId: owner.id } });
  await borrower.call('confirmPassAlong', on(gift));

  const foldIds = [fold.id];
  const listings = [];
  while (listings.length < 4) listings.push({ name: 'Last', photoPath: await uploadPhoto(owner) });
  const answers = await Promise.all([
    ...listings.map((listing) => owner.attempt('createItem', { body: { ...listing, foldIds } })),
    owner.attempt('confirmPassAlong', { ...on(gift), body: { foldIds } }),
  ]);
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(Array(4).fill('limit_reached'));
  await expect(itemIn(owner, [fold], 'One too many')).rejects.toThrow('at most 5000 items');
  await owner.call('deleteItem', on(item));
  await itemIn(owner, [fold], 'In its place');
});

test('an edit changes only what it names', async () => {
  const { owner, borrower, item } = await street(world);
  const edit = (body) => owner.call('updateItem', { ...on(item), body });

  await edit({ careNote: ' Charge it.\nDry it. ' });
  expect(await edit({ name: 'Hammer drill' })).toMatchObject({
    name: 'Hammer drill',
    careNote: 'Charge it.\nDry it.',
    photoPath: item.photoPath,
    foldIds: item.foldIds,
  });
  expect(await myNames(owner, { q: 'hammer' })).toEqual(['Hammer drill']);
  expect((await edit({ careNote: ' ' })).careNote).toBeNull();

  const { photoPath } = await edit({ photoPath: await uploadPhoto(owner) });
  expect((await fetchPhoto(borrower, photoPath)).status).toBe(200);
  expect((await fetchPhoto(borrower, item.photoPath)).status).toBe(404);
});

test('only the owner changes an item, even against the admin', async () => {
  const { owner: admin, borrower, fold } = await street(world);
  const item = await itemIn(borrower, [fold]);

  for (const route of ['updateItem', 'archiveItem', 'restoreItem', 'deleteItem'] as const) {
    const request = route === 'updateItem' ? { body: { name: 'Mine now' } } : {};
    expect((await admin.attempt(route, { ...on(item), ...request })).status).toBe(403);
  }
  expect(await borrower.call('getItem', on(item))).toEqual(item);
});

test('archiving hides an item from everyone else until it is restored', async () => {
  const { owner, borrower, fold, item } = await street(world);
  await itemIn(owner, [fold], 'Ladder');

  expect(await owner.call('archiveItem', on(item))).toMatchObject({
    status: 'archived',
    actions: ['edit', 'restore', 'delete'],
  });
  expect((await borrower.attempt('getItem', on(item))).status).toBe(404);
  expect((await owner.attempt('archiveItem', on(item))).status).toBe(409);
  expect(await myNames(owner, { archived: 'true' })).toEqual(['Drill']);
  expect(await myNames(owner, { archived: 'false' })).toEqual(['Ladder']);
  expect(await myNames(owner)).toEqual(['Ladder', 'Drill']);

  await owner.call('restoreItem', on(item));
  expect((await borrower.call('getItem', on(item))).availability).toBe('available');
  expect((await owner.attempt('restoreItem', on(item))).status).toBe(409);
});

test.each(['accepted', 'handed_off', 'returning'] as const)(
  'archiving and deleting are refused while a loan is %s',
  async (state) => {
    const scene = await street(world);
    await loanAt(state, scene);
    for (const route of ['archiveItem', 'deleteItem'] as const) {
      const { status, body } = await scene.owner.attempt(route, on(scene.item));
      expect([status, body.message]).toEqual([409, expect.stringContaining('that loan first')]);
    }
  }
);

test('loans keep their own copy of an item that is changed and then deleted', async () => {
  const scene = await street(world);
  const { owner, borrower, item } = scene;
  const past = await loanAt('returned', scene);
  const pending = await loanAt('requested', scene);

  const body = { name: 'Renamed', photoPath: await uploadPhoto(owner) };
  await owner.call('updateItem', { ...on(item), body });
  await owner.call('deleteItem', on(item));
  await world.runJobs(/sweep|photo/);

  const copy = { itemName: 'Drill', itemPhotoPath: item.photoPath, foldName: 'Maple Street' };
  expect(await borrower.call('getLoan', on(past))).toMatchObject({ ...copy, state: 'returned' });
  expect(await borrower.call('getLoan', on(pending))).toMatchObject({
    ...copy,
    state: 'cancelled',
  });
  expect(await alertKinds(borrower)).toContain('loan_out_of_sight');
  expect((await fetchPhoto(borrower, item.photoPath)).status).toBe(200);
  expect((await owner.attempt('getItem', on(item))).status).toBe(404);
});

test('sharing several items is all or nothing, and can be repeated', async () => {
  const { owner, borrower, fold, item } = await street(world);
  const family = await foldOf(owner, [borrower], { name: 'Family' });
  const ladder = await itemIn(owner, [fold], 'Ladder');
  const bens = await itemIn(borrower, [fold], 'Tent');
  const share = (...items) =>
    owner.attempt('shareItems', { ...on(family), body: { itemIds: items.map(({ id }) => id) } });

  expect((await share(item, bens)).status).toBe(403);
  expect((await share(item, bens, { id: crypto.randomUUID() })).status).toBe(404);
  expect((await owner.call('getFold', on(family))).itemCount).toBe(0);

  expect((await share(item, item)).body.itemCount).toBe(1);
  expect((await share(item, ladder)).body.itemCount).toBe(2);
  expect((await owner.call('getItem', on(item))).foldIds).toEqual([family.id, fold.id]);
});
