import { expect, test } from 'vitest';

import { dayIn, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY, MINUTE } from '../../platform/clock';

const world = await startWorld();
const scene = await street(world);
const { owner: ada, borrower: ben, fold } = scene;

async function lend(name, state, days, { owner, borrower } = scene) {
  world.clock.advance(MINUTE);
  const item = await itemIn(owner, [fold], name);
  return loanAt(state, { ...scene, owner, borrower, item }, { untilDate: dayIn(world, days) });
}

const benToAda = { ...scene, owner: ben, borrower: ada };
await lend('Due later', 'handed_off', 20);
await lend('Never collected', 'accepted', 0);
await lend('Overdue', 'handed_off', 2);
await lend('Long overdue', 'handed_off', 1);
await lend('Asked for', 'requested', 10);
await lend('Ben’s own', 'returning', 8, benToAda);
await lend('First back', 'returned', 1);
await lend('Second back', 'returned', 1, benToAda);
await ada.call('declineLoan', on(await lend('Declined', 'requested', 1)));
world.clock.advance(4 * DAY);

async function everyPage(person, route, { query, ...request }) {
  const rows = [];
  let cursor;
  do {
    const page = await person.call(route, { ...request, query: { ...query, ...cursor } });
    expect(page.data.length).toBeLessThanOrEqual(query.limit);
    rows.push(...page.data);
    cursor = page.next && { cursor: page.next };
  } while (cursor);
  return rows;
}

const adaLends = ['Long overdue', 'Overdue', 'Never collected', 'Asked for', 'Due later'];

test.each([
  ['Ada', 'lending', ada, adaLends],
  ['Ben', 'borrowing', ben, adaLends],
  ['Ada', 'borrowing', ada, ['Ben’s own']],
  ['Ada', 'history', ada, ['Declined', 'Second back', 'First back']],
  ['Ben', 'history', ben, ['Declined', 'Second back', 'First back']],
])('%s’s %s tab keeps its order whatever the size of a page', async (_, tab, person, names) => {
  for (const limit of [1, 2, 50]) {
    const loans = await everyPage(person, 'listLoans', { query: { tab, limit } });
    expect(loans.map(({ itemName }) => itemName)).toEqual(names);
  }
});

test('without a tab, the open loans of both roles are listed', async () => {
  expect(await everyPage(ada, 'listLoans', { query: { limit: 4 } })).toHaveLength(6);
});

test('a cursor from another list is refused', async () => {
  const { next } = await ada.call('listLoans', { query: { tab: 'history', limit: 1 } });
  const answer = await ada.attempt('listLoans', { query: { tab: 'lending', cursor: next! } });
  expect(answer.body.fields).toHaveProperty('cursor');
});

test('an item’s loans are for its owner, newest first', async () => {
  const ids = [];
  for (const state of ['returned', 'handed_off', 'requested'] as const) {
    world.clock.advance(MINUTE);
    ids.unshift((await loanAt(state, scene)).id);
  }
  const loans = await everyPage(ada, 'listItemLoans', { ...on(scene.item), query: { limit: 2 } });
  expect(loans.map(({ id }) => id)).toEqual(ids);
  expect((await ben.attempt('listItemLoans', on(scene.item))).status).toBe(403);
});
