import { describe, expect, test } from 'vitest';

import { inviteAlphabet, inviteMessage } from '@folds/contract';

import { alertKinds, crowd, foldOf, on, onMember, rolesIn } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { HOUR, MINUTE } from '../../platform/clock';

const world = await startWorld();

async function invitation() {
  const [ada, ben, cy] = await Promise.all(['Ada', 'Ben', 'Cy'].map((name) => world.person(name)));
  const fold = await foldOf(ada, [ben]);
  const invite = await ada.call('createInvite', on(fold));
  return { ada, ben, cy, fold, invite, code: invite.code };
}

/** "joined", or the code of the refusal, which must never name the Fold. */
async function outcome(person, code: string, remoteAddress?: string) {
  const request = { method: 'POST', url: '/folds/join', payload: { code }, remoteAddress };
  const answer = await person.inject(request);
  if (answer.statusCode === 200) return 'joined';
  expect(answer.body).not.toContain('Maple');
  return answer.json().code;
}

test('a new Fold has no code, and each one made is new and easy to read', async () => {
  const ada = await world.person();
  const fold = await ada.call('createFold', { body: { name: 'Ours', kind: 'other' } });
  expect(await ada.call('getInvite', on(fold))).toBeNull();

  const codes = new Set<string>();
  for (let made = 0; made < 20; made++) codes.add((await ada.call('createInvite', on(fold))).code);
  expect(codes.size).toBe(20);
  for (const code of codes) expect(code).toMatch(new RegExp(`^[${inviteAlphabet}]{8}$`));
});

test('a code serves many people for 168 hours and no longer', async () => {
  const { ada, cy, fold, invite, code } = await invitation();
  const [dee, eve] = await crowd(world, 2);
  expect(await outcome(cy, code)).toBe('joined');
  world.clock.advance(168 * HOUR - MINUTE);
  expect(await outcome(dee, code)).toBe('joined');
  expect(await ada.call('getInvite', on(fold))).toEqual(invite);

  world.clock.advance(MINUTE);
  expect(await eve.attempt('joinFold', { body: { code } })).toMatchObject({ status: 410 });
  expect(await ada.call('getInvite', on(fold))).toBeNull();
  expect(await outcome(eve, (await ada.call('createInvite', on(fold))).code)).toBe('joined');
});

test.each([
  ['replaced', ({ ada, fold }) => ada.call('createInvite', on(fold)), 'invite_expired'],
  ['revoked', ({ ada, fold }) => ada.call('revokeInvite', on(fold)), 'invite_expired'],
  [
    'outlived by a removal',
    ({ ada, ben, fold }) => ada.call('removeMember', onMember(fold, ben)),
    'invite_expired',
  ],
  [
    'outlived by a handover',
    ({ ada, ben, fold }) => ada.call('handOverFold', { ...on(fold), body: { userId: ben.id } }),
    'invite_expired',
  ],
  [
    'left behind by its admin',
    ({ ada, fold }) => ada.call('leaveFold', on(fold)),
    'invite_expired',
  ],
  ['of a deleted Fold', ({ ada, fold }) => ada.call('deleteFold', on(fold)), 'invite_unknown'],
  ['left behind by a member', ({ ben, fold }) => ben.call('leaveFold', on(fold)), 'joined'],
  [
    'of a renamed Fold',
    ({ ada, fold }) => ada.call('updateFold', { ...on(fold), body: { name: 'New' } }),
    'joined',
  ],
])('a code that is %s', async (_, change, expected) => {
  const scene = await invitation();
  await change(scene);
  expect(await outcome(scene.cy, scene.code)).toBe(expected);
});

test('a code is taken however it was typed or pasted', async () => {
  const { cy, code } = await invitation();
  const loosely = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  expect(await outcome(cy, loosely)).toBe('joined');
  expect(await outcome(cy, inviteMessage('TREE-FARM', 'https://folds.test', code))).toBe('joined');
  expect(await outcome(cy, code.slice(1))).toBe('invalid_input');
  expect(await outcome(cy, 'O0O0I1I1')).toBe('invite_unknown');
});

test('entering the code again changes nothing, for the admin or a member', async () => {
  const { ada, ben, fold, code } = await invitation();
  const before = await ada.call('listMembers', on(fold));
  expect((await ada.call('joinFold', { body: { code } })).role).toBe('admin');
  expect((await ben.call('joinFold', { body: { code } })).role).toBe('member');
  expect(await ada.call('listMembers', on(fold))).toEqual(before);
  expect(await alertKinds(ada)).toEqual(['fold_joined']);
});

test('a Fold holds fifty, its admin included, and a place that is freed can be taken', async () => {
  const [admin, late, ...members] = await crowd(world, 51);
  const fold = await foldOf(admin, members);
  const { code } = (await admin.call('getInvite', on(fold)))!;
  expect(await outcome(late, code)).toBe('fold_full');
  expect(await outcome(members[0], code)).toBe('joined');

  await members[0].call('leaveFold', on(fold));
  expect(await outcome(late, code)).toBe('joined');
  expect(await rolesIn(late, fold)).toHaveLength(50);
});

describe('guessing', () => {
  const guess = (person, times: number, address: (n: number) => string) =>
    Promise.all(Array.from({ length: times }, (_, n) => outcome(person, 'AAAA2222', address(n))));

  test('an account gets ten wrong codes from anywhere, then must wait even with a right one', async () => {
    const { cy, code } = await invitation();
    const answers = await guess(cy, 14, (n) => `192.0.2.${n}`);
    expect(answers.filter((answer) => answer === 'invite_unknown')).toHaveLength(10);
    expect(await outcome(cy, code)).toBe('too_often');
    world.clock.advance(15 * MINUTE);
    expect(await outcome(cy, code)).toBe('joined');
  });

  test('right codes and short ones cost nothing', async () => {
    const { cy, code } = await invitation();
    for (let tries = 0; tries < 12; tries++) {
      expect([await outcome(cy, 'AB'), await outcome(cy, code)]).toEqual([
        'invalid_input',
        'joined',
      ]);
    }
  });

  test.each([
    ['an IPv4 address', () => '198.51.100.7'],
    ['an IPv6 network', (n: number) => `2001:db8:0:1::${n + 1}`],
  ])('%s gets a hundred, whoever makes them', async (_, address) => {
    const { cy, code } = await invitation();
    for (const person of await crowd(world, 10)) await guess(person, 10, address);
    expect(await outcome(cy, code, address(50))).toBe('too_often');
    expect(await outcome(cy, code, '203.0.113.9')).toBe('joined');
  });
});
