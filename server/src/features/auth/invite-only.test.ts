import { expect, test } from 'vitest';

import { formatInviteCode, inviteLink } from '@folds/contract';

import { createClient } from '../../../test/client';
import { injected, PASSWORD, signedInWith } from '../../../test/sign-in';
import { signInOnPages } from '../../../test/sign-in-pages';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld({ FOLDS_SIGNUP: 'invite' });

async function create(username, invite = '') {
  const account = { username, password: PASSWORD, screen: 'create', invite } as const;
  return createClient(signedInWith(world, await signInOnPages(injected(world), account)));
}

const founders = await Promise.allSettled([create('ada'), create('ben'), create('cy')]);
const admitted = founders.filter((founder) => founder.status === 'fulfilled');
const founder = admitted[0].value;
await founder.call('updateMe', { body: { displayName: 'Founder' } });
const { id } = await founder.call('createFold', { body: { name: 'Elm Street', kind: 'other' } });
const newCode = async () => (await founder.call('createInvite', { params: { id } })).code;

test('only one account is first, and the others are asked for a code', async () => {
  expect(admitted).toHaveLength(1);
  await expect(create('dee')).rejects.toThrow('Enter the invite code');
});

test('a live code admits, however it is pasted, and joins nothing', async () => {
  const code = await newCode();
  await create('eve', inviteLink('https://folds.example.org', code));
  const fay = await create('fay', ` ${formatInviteCode(code).toLowerCase()} `);
  expect((await fay.call('listFolds')).data).toEqual([]);
});

test('a wrong, revoked or expired code admits nobody, and hides which names are taken', async () => {
  const { username } = await founder.call('getMe');
  const isRefused = (code) =>
    expect(create(username, code)).rejects.toThrow('wrong or has expired');
  await isRefused('AAAAAAAA');
  const revoked = await newCode();
  await founder.call('revokeInvite', { params: { id } });
  await isRefused(revoked);
  const expired = await newCode();
  world.clock.advance(7 * DAY);
  await isRefused(expired);
});
