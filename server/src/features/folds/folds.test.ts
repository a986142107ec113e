import { describe, expect, test } from 'vitest';

import { foldKind, limits } from '@folds/contract';

import { admit, alertKinds, foldOf, itemIn, on, onMember, rolesIn } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();
const cast = () => Promise.all(['Ada', 'Ben', 'Cy'].map((name) => world.person(name)));

test.each(foldKind.options)('a Fold of the kind %s lives its whole life', async (kind) => {
  const [ada, ben, cy] = await cast();
  const fold = await ada.call('createFold', { body: { name: 'Ours', kind } });
  expect(fold).toMatchObject({
    kind,
    adminId: ada.id,
    role: 'admin',
    memberCount: 1,
    itemCount: 0,
  });

  await admit(ada, fold, ben, cy);
  const tent = await itemIn(ben, [fold], 'Tent');
  await ada.call('updateFold', { ...on(fold), body: { name: 'Still ours' } });
  expect((await cy.call('listFolds')).data).toMatchObject([
    { name: 'Still ours', kind, role: 'member', memberCount: 3, itemCount: 1 },
  ]);

  await ada.call('handOverFold', { ...on(fold), body: { userId: ben.id } });
  await ben.call('removeMember', onMember(fold, cy));
  expect(await rolesIn(ada, fold)).toEqual(['Ada member', 'Ben admin']);
  await ben.call('leaveFold', on(fold));
  expect(await rolesIn(ada, fold)).toEqual(['Ada admin']);
  await admit(ada, fold, cy);
  await ada.call('deleteFold', on(fold));

  for (const person of [ada, ben, cy]) expect((await person.call('listFolds')).data).toEqual([]);
  expect((await ben.call('getItem', on(tent))).name).toBe('Tent');
  expect(await alertKinds(ada)).toEqual([
    'fold_joined',
    'fold_joined',
    'fold_admin',
    'fold_joined',
  ]);
  expect(await alertKinds(ben)).toEqual(['fold_admin']);
  expect(await alertKinds(cy)).toEqual(['fold_removed', 'fold_deleted']);
});

describe('who may do what', async () => {
  const [admin, member, stranger] = await cast();
  const fold = await foldOf(admin, [member]);
  const request = {
    params: { id: fold.id, userId: admin.id },
    body: { name: 'Mine now', userId: member.id },
  };
  const adminOnly = [
    'updateFold',
    'deleteFold',
    'handOverFold',
    'removeMember',
    'getInvite',
    'createInvite',
    'revokeInvite',
  ] as const;
  const membersOnly = ['getFold', 'listMembers', 'previewDeparture', 'leaveFold'] as const;

  test.each(adminOnly)('%s is refused to a member, and changes nothing', async (name) => {
    const state = () =>
      Promise.all([admin.call('getFold', on(fold)), admin.call('getInvite', on(fold))]);
    const before = await state();
    expect(await member.attempt(name, request)).toMatchObject({ status: 403 });
    expect(await state()).toEqual(before);
  });

  test.each([...adminOnly, ...membersOnly])(
    '%s tells a stranger no more than it says of a missing Fold',
    async (name) => {
      const missing = { ...request, params: { ...request.params, id: crypto.randomUUID() } };
      const answer = await stranger.attempt(name, request);
      expect(answer.status).toBe(404);
      expect(answer).toEqual(await stranger.attempt(name, missing));
    }
  );

  test('an outsider can be neither removed nor made admin', async () => {
    const outsider = { ...onMember(fold, stranger), body: { userId: stranger.id } };
    for (const name of ['removeMember', 'handOverFold', 'previewDeparture'] as const) {
      expect(await admin.attempt(name, outsider)).toMatchObject({ status: 404 });
    }
    expect(await rolesIn(admin, fold)).toEqual(['Ada admin', 'Ben member']);
  });
});

describe('names', async () => {
  const ada = await world.person();
  const create = (name, kind = 'family') =>
    ada.attempt('createFold', { body: { name, kind: kind as 'family' } });

  test.each([
    ['  Maple Street ', 'Maple Street'],
    ['Cafe\u0301\nclub', 'Café club'],
    ['12" <b>Fold</b> & co', '12" <b>Fold</b> & co'],
    ['👨‍👩‍👧‍👦'.repeat(40), '👨‍👩‍👧‍👦'.repeat(40)],
  ])('%j is kept tidily', async (typed, kept) => {
    expect((await create(typed)).body.name).toBe(kept);
  });

  test.each(['', ' \u200b ', 'x'.repeat(41), 'a\0b', undefined])('%j is refused', async (name) => {
    const { status, body } = await create(name);
    expect([status, Object.keys(body.fields)]).toEqual([400, ['name']]);
  });

  test('an unknown kind is refused', async () => {
    expect((await create('Ours', 'club')).body.fields).toEqual({ kind: 'Pick a kind.' });
  });

  test('an edit changes only the name and the kind that it gives', async () => {
    const fold = await foldOf(ada);
    const edit = (body) => ada.call('updateFold', { ...on(fold), body });
    expect(await edit({ adminId: crypto.randomUUID() })).toEqual(fold);
    expect(await edit({ kind: 'other' })).toEqual({ ...fold, kind: 'other' });
  });
});

test('a repeated create makes one Fold', async () => {
  const ada = await world.person();
  const request = {
    body: { name: 'Ours', kind: 'other' as const },
    headers: { 'idempotency-key': 'once' },
  };
  const first = await ada.call('createFold', request);
  expect(await ada.call('createFold', request)).toEqual(first);
  expect((await ada.call('listFolds')).data).toEqual([first]);
});

test('a person’s Folds are limited, even when they are made at once, and page in order', async () => {
  const [ada, ben] = await cast();
  const create = () => ada.attempt('createFold', { body: { name: 'Ours', kind: 'other' } });
  const early: string[] = [];
  while (early.length < limits.foldsPerAccount - 1) early.push((await create()).body.id);
  const late = await Promise.all(Array.from({ length: 6 }, create));
  expect(late.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409, 409]);

  const bens = await foldOf(ben);
  const { code } = (await ben.call('getInvite', on(bens)))!;
  expect((await ada.attempt('joinFold', { body: { code } })).body.code).toBe('limit_reached');
  expect(await alertKinds(ben)).toEqual([]);

  const first = await ada.call('listFolds', { query: { limit: 30 } });
  const second = await ada.call('listFolds', { query: { limit: 30, cursor: first.next! } });
  const ids = [...first.data, ...second.data].map(({ id }) => id);
  expect([ids.slice(0, -1), second.next]).toEqual([early, null]);
});
