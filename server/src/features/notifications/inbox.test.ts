import { expect, test } from 'vitest';

import { itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const inbox = async (person, query = {}) =>
  (await person.call('listNotifications', { query })).data;
const unreadKinds = async (person) =>
  (await inbox(person)).filter(({ readAt }) => !readAt).map(({ kind }) => kind);

test('an alert names who did what, as typed, and points at its loan', async () => {
  const scene = await street(world);
  const item = await itemIn(scene.owner, [scene.fold], '12" saw & <b>case</b>');
  const loan = await loanAt('requested', { ...scene, item });
  expect((await inbox(scene.owner))[0]).toMatchObject({
    kind: 'loan_requested',
    message: 'Ben asked to borrow 12" saw & <b>case</b>.',
    actor: { id: scene.borrower.id },
    loanId: loan.id,
    readAt: null,
  });
  expect(await inbox(scene.borrower)).toEqual([]);
});

test('the inbox pages newest first, and news that arrives meanwhile shifts nothing', async () => {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  const all = await inbox(scene.owner);
  const first = await scene.owner.call('listNotifications', { query: { limit: 2 } });
  await scene.borrower.call('startReturn', on(loan));

  expect(all.map(({ kind }) => kind)).toEqual(['loan_handed_off', 'loan_requested', 'fold_joined']);
  expect([...first.data, ...(await inbox(scene.owner, { cursor: first.next }))]).toEqual(all);
});

test('alerts are marked read by id, by loan or all at once, and only by their reader', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('returning', scene);
  const read = (person, body) => person.call('readNotifications', { body });
  const ids = [(await inbox(owner))[0].id];

  await read(borrower, { ids });
  expect(await read(owner, { ids: [] })).toEqual({ unread: 4 });
  expect(await read(owner, { ids })).toEqual({ unread: 3 });
  await read(owner, { loanId: loan.id });
  expect(await unreadKinds(owner)).toEqual(['fold_joined']);
  expect(await read(owner, {})).toEqual({ unread: 0 });
  expect(await unreadKinds(borrower)).toHaveLength(2);
});

test('an incident’s alerts, and an offer’s, are marked read apart from the loan’s', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  const loan = await loanAt('returned', scene);
  const before = await unreadKinds(owner);
  const report = { type: 'damaged', description: 'Bent', proposal: 'repair' };
  const incident = await borrower.call('openIncident', { ...on(loan), body: report });
  await owner.call('startPassAlong', { ...on(item), body: { foldId: fold.id } });
  await borrower.call('claimItem', on(item));

  await owner.call('readNotifications', { body: { itemId: item.id } });
  expect(await unreadKinds(owner)).toEqual(['incident_opened', ...before]);
  await owner.call('readNotifications', { body: { incidentId: incident.id } });
  expect(await unreadKinds(owner)).toEqual(before);
});
