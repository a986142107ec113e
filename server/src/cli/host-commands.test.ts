import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { alertKinds, itemIn, loanAt, on, street } from '../../test/scenes';
import { startWorld } from '../../test/world';

import { runCommand } from './host-commands';

const world = await startWorld();

async function folds(...words) {
  for await (const { content } of runCommand(world.server.context, words)) return String(content);
}

test.each([
  ['accepted', 'cancelled', ['closed_by_host']],
  ['handed_off', 'returned', ['returning', 'closed_by_host']],
  ['returning', 'returned', ['closed_by_host']],
])('close-loan takes a loan from %s to %s, and tells both', async (from, to, kinds) => {
  const scene = await street(world);
  const { owner, borrower, item } = scene;
  const before = await loanAt(from, scene);
  const told = await alertKinds(owner);
  expect(await folds('close-loan', ` ${before.id.toUpperCase()}`)).toBe(
    `The loan of Drill is now ${to}.`
  );

  const loan = await borrower.call('getLoan', on(before));
  expect(loan.state).toBe(to);
  expect(loan.events.slice(before.events.length)).toMatchObject(
    kinds.map((kind) => ({ kind, actorId: null }))
  );
  expect(await alertKinds(owner)).toEqual([...told, 'loan_closed_by_host']);
  expect((await alertKinds(borrower)).at(-1)).toBe('loan_closed_by_host');
  expect(await owner.call('getItem', on(item))).toMatchObject({ status: 'available' });
  await expect(folds('close-loan', loan.id)).rejects.toThrow(`not active: it is ${to}`);
});

test('set-admin hands a Fold to a member, and to nobody else', async () => {
  const { borrower, fold } = await street(world);
  const stranger = await world.person('Sam');
  await expect(folds('set-admin', fold.id, stranger.username)).rejects.toThrow('is not a member');
  await folds('set-admin', fold.id, borrower.username.toUpperCase());
  expect(await borrower.call('getFold', on(fold))).toMatchObject({ adminId: borrower.id });
  expect(await alertKinds(borrower)).toEqual(['fold_admin']);
});

test('show lists ids, and what people typed cannot steer the terminal', async () => {
  const scene = await street(world);
  const item = await itemIn(scene.owner, [scene.fold], 'Saw\u001b[2J\u009b\u202e');
  const loan = await loanAt('handed_off', { ...scene, item });
  const request = await loanAt('requested', scene);
  const shown = await folds('show', scene.borrower.username);
  expect(shown).toContain(`${scene.fold.id}  member  Maple Street`);
  expect(shown).toContain(`${loan.id}  borrowing  handed_off  until ${loan.untilDate}  Saw�[2J��`);
  expect(shown).not.toContain(request.id);
});

test('show alone lists every username beside its name', async () => {
  const { username } = await world.person('Priya');
  expect(await folds('show')).toMatch(new RegExp(`^${username} +Priya$`, 'm'));
});

test('diagnostics lists what the apps have reported', async () => {
  expect(await folds('diagnostics')).toContain('No crash');
  const body = { kind: 'crash', platform: 'ios', appVersion: '1.0.0', errorType: 'TypeError' };
  await (await world.person()).call('sendReport', { body });
  expect(await folds('diagnostics')).toMatch(/crash +ios +1\.0\.0 +TypeError$/);
});

test('an id or a username that names nothing is said to', async () => {
  const { username } = await world.person();
  await expect(folds('close-loan', 'the drill')).rejects.toThrow('No loan has the id');
  await expect(folds('set-admin', randomUUID(), username)).rejects.toThrow('No Fold has the id');
  await expect(folds('show', 'nobody')).rejects.toThrow('No account has the username "nobody"');
});
