import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { asMember } from '../../../test/as-member';
import { fetchPhoto } from '../../../test/photos';
import { admit, alertKinds, foldOf, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const offer = (person, item, fold) =>
  person.attempt('startPassAlong', { ...on(item), body: { foldId: fold.id } });
const choose = (person, item, claimant) =>
  person.attempt('chooseClaimant', { ...on(item), body: { claimantId: claimant.id } });
const confirm = (person, item, ...folds) =>
  person.attempt('confirmPassAlong', {
    ...on(item),
    body: folds.length > 0 ? { foldIds: folds.map(({ id }) => id) } : {},
  });

const news = async (person) =>
  (await alertKinds(person)).filter((kind) => kind.startsWith('pass_'));
const latestAlert = async (person, kind) =>
  (await person.call('listNotifications')).data.find((alert) => alert.kind === kind);
const needed = async (person) =>
  (await person.call('getHome')).actionNeeded.map(({ kind }) => kind);
const claimants = async (person, item) =>
  (await person.call('listClaims', on(item))).data.map(({ claimant }) => claimant.displayName);

/** In Dee's Fold, Ada offers her drill and both Ben and Cy would like it. */
async function claimed() {
  const [admin, owner, ben, cy] = await Promise.all(
    ['Dee', 'Ada', 'Ben', 'Cy'].map((name) => world.person(name))
  );
  const fold = await foldOf(admin!, [owner!, ben!, cy!]);
  const item = await itemIn(owner!, [fold]);
  await offer(owner, item, fold);
  await ben!.call('claimItem', on(item));
  await cy!.call('claimItem', on(item));
  return { admin: admin!, owner: owner!, ben: ben!, cy: cy!, fold, item };
}

test('ownership moves only when the chosen claimant confirms, after the owner', async () => {
  const { owner, ben, cy, fold, item } = await claimed();
  const home = await foldOf(ben, [], { name: 'Home' });
  const turns = () => Promise.all([owner, ben, cy].map(needed));
  expect(await turns()).toEqual([['pass_choose'], [], []]);
  expect((await confirm(owner, item)).status).toBe(409);
  expect((await choose(ben, item, ben)).status).toBe(403);

  await choose(owner, item, ben);
  expect(await turns()).toEqual([['pass_handoff'], [], []]);
  expect((await confirm(ben, item, home)).status).toBe(409);

  expect((await confirm(owner, item)).body.ownerId).toBe(owner.id);
  expect(await turns()).toEqual([[], ['pass_receive'], []]);
  expect((await confirm(cy, item, fold)).status).toBe(409);
  expect((await confirm(ben, item)).body.fields).toEqual({ foldIds: 'Tick at least one Fold.' });
  expect((await confirm(ben, item, await foldOf(owner))).status).toBe(404);

  expect((await confirm(ben, item, home)).body).toMatchObject({
    ownerId: ben.id,
    status: 'available',
    foldIds: [home.id],
    passAlong: null,
  });
  expect(await turns()).toEqual([[], [], []]);
  expect((await owner.call('listMyItems')).data).toEqual([]);
  expect((await owner.attempt('getItem', on(item))).status).toBe(404);
  expect(await news(owner)).toEqual(['pass_claimed', 'pass_claimed', 'pass_received']);
  expect(await news(ben)).toEqual(['pass_chosen', 'pass_handed_off']);
  expect(await news(cy)).toEqual(['pass_ended']);
  expect((await latestAlert(cy, 'pass_ended')).actor.id).toBe(owner.id);
});

test('the photo goes with the item, and its loans stay with the old owner', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  const loan = await loanAt('returned', scene);
  const heir = await world.person('Cy');
  await admit(owner, fold, heir);
  await offer(owner, item, fold);
  await heir.call('claimItem', on(item));
  await choose(owner, item, heir);
  await confirm(owner, item);
  await confirm(heir, item, await foldOf(heir));

  expect((await heir.call('listItemLoans', on(item))).data).toEqual([]);
  expect(await owner.call('getLoan', on(loan))).toMatchObject({ itemName: 'Drill', role: 'owner' });
  expect((await fetchPhoto(borrower, item.photoPath)).status).toBe(200);
  const photo = world.db
    .selectFrom('media')
    .select('uploaderId')
    .where('path', '=', item.photoPath);
  expect(await photo.execute()).toEqual([{ uploaderId: heir.id }]);
});

test('an offer waits for an active loan, declines requests, and stops new ones', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  const active = await loanAt('accepted', scene);
  expect((await offer(owner, item, fold)).status).toBe(409);
  await owner.call('cancelLoan', on(active));
  const pending = await loanAt('requested', scene);
  expect((await offer(borrower, item, fold)).status).toBe(403);

  expect((await offer(owner, item, fold)).body.status).toBe('passing_along');
  const { state, events } = await borrower.call('getLoan', on(pending));
  expect(state).toBe('declined');
  expect(events.at(-1)).toMatchObject({ kind: 'declined', actorId: owner.id });
  expect((await alertKinds(borrower)).at(-1)).toBe('loan_declined');
  await expect(loanAt('requested', scene)).rejects.toThrow('409');
});

test('it is offered in one Fold that sees it, and is unavailable in the others', async () => {
  const { owner, fold } = await street(world);
  const cousin = await world.person('Cy');
  const family = await foldOf(owner, [cousin]);
  const item = await itemIn(owner, [fold, family]);
  expect((await offer(owner, item, await foldOf(owner))).status).toBe(409);

  await offer(owner, item, fold);
  expect(await cousin.call('getItem', on(item))).toMatchObject({
    availability: 'unavailable',
    passAlong: null,
    actions: [],
  });
  const seen = [
    await cousin.call('getItem', on(item)),
    await cousin.call('listFoldItems', on(family)),
  ];
  expect(JSON.stringify(seen)).not.toContain('passing_along');
  expect((await cousin.attempt('claimItem', on(item))).status).toBe(409);
  expect((await owner.attempt('claimItem', on(item))).status).toBe(403);
  expect((await (await world.person()).attempt('listClaims', on(item))).status).toBe(404);
});

test('only the owner sees every claim, and can change their choice until the handoff', async () => {
  const { admin, owner, ben, cy, item } = await claimed();
  expect(await Promise.all([owner, ben, admin].map((person) => claimants(person, item)))).toEqual([
    ['Ben', 'Cy'],
    ['Ben'],
    [],
  ]);

  await choose(owner, item, ben);
  await choose(owner, item, cy);
  expect((await choose(owner, item, admin)).status).toBe(409);
  expect((await confirm(owner, item)).body.passAlong).toMatchObject({
    ownerConfirmed: true,
    claims: [{ chosen: false }, { chosen: true }],
  });
  expect((await choose(owner, item, ben)).status).toBe(409);
  expect((await ben.call('getItem', on(item))).passAlong).toMatchObject({
    ownerConfirmed: false,
    claims: [{ claimant: { id: ben.id }, chosen: false }],
  });
});

test('a claim ends when it is withdrawn or its claimant leaves, and the offer stays', async () => {
  const { owner, ben, cy, fold, item } = await claimed();
  await choose(owner, item, ben);
  await confirm(owner, item);
  await ben.call('withdrawClaim', on(item));
  expect(await needed(owner)).toEqual(['pass_choose']);
  await cy.call('leaveFold', on(fold));

  expect((await owner.call('getItem', on(item))).passAlong).toEqual({
    foldId: fold.id,
    ownerConfirmed: false,
    claims: [],
  });
  expect((await news(owner)).slice(2)).toEqual(['pass_claim_withdrawn', 'pass_claim_withdrawn']);
});

test.each([
  ['withdrawing it', ({ owner, item }) => owner.call('endPassAlong', on(item))],
  ['archiving the item', ({ owner, item }) => owner.call('archiveItem', on(item))],
  ['deleting the item', ({ owner, item }) => owner.call('deleteItem', on(item))],
  [
    'unsharing the item',
    async ({ owner, item }) =>
      owner.call('updateItem', { ...on(item), body: { foldIds: [(await foldOf(owner)).id] } }),
  ],
  ['leaving the Fold', ({ owner, fold }) => owner.call('leaveFold', on(fold))],
  [
    'removing the owner',
    ({ admin, owner, fold }) =>
      admin.call('removeMember', { params: { id: fold.id, userId: owner.id } }),
  ],
  ['deleting the Fold', ({ admin, fold }) => admin.call('deleteFold', on(fold))],
])('%s ends the offer and tells each claimant once', async (_, end) => {
  const scene = await claimed();
  const { owner, ben, cy } = scene;
  await end(scene);

  expect([await news(ben), await news(cy)]).toEqual([['pass_ended'], ['pass_ended']]);
  expect(await latestAlert(ben, 'pass_ended')).toMatchObject({
    message: 'Drill is no longer being passed along.',
    actor: { id: owner.id },
  });
  expect(await news(owner)).toEqual(['pass_claimed', 'pass_claimed']);
  expect(await needed(owner)).toEqual([]);
  const { data } = await owner.call('listMyItems');
  expect(data.filter(({ status }) => status === 'passing_along')).toEqual([]);
});

test('a confirmation racing the offer’s withdrawal leaves exactly one owner', async () => {
  const { owner, borrower: heir, fold } = await street(world);
  for (let round = 0; round < 8; round++) {
    const item = await itemIn(owner, [fold]);
    await offer(owner, item, fold);
    await heir.call('claimItem', on(item));
    await choose(owner, item, heir);
    await confirm(owner, item);

    const [confirmed, withdrawn] = await Promise.all([
      confirm(heir, item, fold),
      owner.attempt('endPassAlong', on(item)),
    ]);
    const moved = confirmed.status === 200;
    expect([confirmed.status, withdrawn.status]).toEqual(moved ? [200, 403] : [409, 204]);
    expect(await heir.call('getItem', on(item))).toMatchObject({
      ownerId: moved ? heir.id : owner.id,
      status: 'available',
      passAlong: null,
    });
  }
});

test('the database itself moves an item only to the claimant that it was handed to', async () => {
  const { owner, ben, cy, fold, item } = await claimed();
  const receive = (person, foldIds = [fold.id]) =>
    asMember(world, person, sql`select receive_item(${item.id}, ${foldIds})`);

  const promote = sql`update pass_claims set chosen = true, handed_over = true returning 1`;
  expect(await asMember(world, ben, promote)).toEqual([]);
  await expect(asMember(world, owner, sql`update items set owner_id = ${ben.id}`)).rejects.toThrow(
    'permission denied'
  );

  await choose(owner, item, ben);
  await expect(receive(ben)).rejects.toThrow('not been handed over');
  await confirm(owner, item);
  await expect(receive(cy)).rejects.toThrow('not been handed over');
  await expect(receive(ben, [])).rejects.toThrow('at least one');
});
