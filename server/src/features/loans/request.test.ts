import { expect, test } from 'vitest';

import { admit, alertKinds, dayIn, foldOf, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();

const ask = (person, { item, fold }, changes = {}) =>
  person.attempt('requestLoan', {
    body: {
      itemId: item.id,
      foldId: fold.id,
      fromDate: dayIn(world, 0),
      untilDate: dayIn(world, 3),
      ...changes,
    },
  });

test('a request keeps its message, and only its two parties can read it', async () => {
  const scene = await street(world);
  const neighbour = await world.person('Dev');
  await admit(scene.owner, scene.fold, neighbour);

  const { status, body } = await ask(scene.borrower, scene, { message: '  For <b>shelves</b> ' });
  expect(status).toBe(201);
  expect(await scene.owner.call('getLoan', on(body))).toMatchObject({
    state: 'requested',
    role: 'owner',
    message: 'For <b>shelves</b>',
    itemName: 'Drill',
    foldName: 'Maple Street',
    events: [{ kind: 'requested', actorId: scene.borrower.id }],
  });
  expect((await neighbour.attempt('getLoan', on(body))).status).toBe(404);
  expect((await neighbour.call('listLoans')).data).toEqual([]);
});

test('a bad request is refused with its cause, and leaves nothing behind', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const badFields = async (changes) =>
    Object.keys((await ask(borrower, scene, changes)).body.fields);

  expect(await badFields({ fromDate: dayIn(world, -1) })).toEqual(['fromDate']);
  expect(await badFields({ fromDate: dayIn(world, 4) })).toEqual(['untilDate']);
  expect(await badFields({ untilDate: '2099-02-30' })).toEqual(['untilDate']);
  expect(await badFields({ message: 'x'.repeat(301) })).toEqual(['message']);
  expect((await ask(owner, scene)).status).toBe(403);
  expect((await ask(await world.person(), scene)).status).toBe(404);

  const unticked = await foldOf(owner, [borrower]);
  expect((await ask(borrower, scene, { foldId: unticked.id })).status).toBe(404);
  expect((await owner.call('listLoans')).data).toEqual([]);
});

test('a person has one pending request an item, and may ask again while they have it', async () => {
  const scene = await street(world);
  await loanAt('handed_off', scene);
  expect((await ask(scene.borrower, scene)).status).toBe(201);
  expect(await ask(scene.borrower, scene)).toMatchObject({
    status: 409,
    body: { message: 'You have already asked for this item.' },
  });
});

test('a past loan offers to ask again for as long as the item can be asked for', async () => {
  const scene = await street(world);
  const loan = await loanAt('returned', scene);
  expect(loan.canAskAgain).toBe(true);
  expect((await scene.owner.call('getLoan', on(loan))).canAskAgain).toBe(false);
  await scene.owner.call('archiveItem', on(scene.item));
  expect((await scene.borrower.call('getLoan', on(loan))).canAskAgain).toBe(false);
});

test('deleting an item cancels its requests, which stay readable', async () => {
  const scene = await street(world);
  const loan = await loanAt('requested', scene);
  await scene.owner.call('deleteItem', on(scene.item));
  expect(await scene.borrower.call('getLoan', on(loan))).toMatchObject({
    state: 'cancelled',
    itemId: null,
    itemName: 'Drill',
  });
  expect(await alertKinds(scene.borrower)).toEqual(['loan_out_of_sight']);
});

test('a request can be accepted after its first day, and an accepted loan never expires', async () => {
  const scene = await street(world);
  const loan = await loanAt('requested', scene);
  world.clock.advance(2 * DAY);
  await world.runJobs(/expire requests/);
  await scene.owner.call('acceptLoan', on(loan));
  world.clock.advance(10 * DAY);
  await world.runJobs(/expire requests/);
  expect(await scene.owner.call('getLoan', on(loan))).toMatchObject({
    state: 'accepted',
    overdue: false,
  });
});

test('the borrower’s zone says what today is, and when a request expires', async () => {
  world.clock.set('2027-03-02T03:00:00Z');
  const scene = await street(world);
  const { owner, borrower } = scene;
  await borrower.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
  await owner.call('updateMe', { body: { timeZone: 'Pacific/Auckland' } });
  const dates = { fromDate: '2027-03-01', untilDate: '2027-03-01' };

  expect((await ask(borrower, scene, { ...dates, fromDate: '2027-02-28' })).status).toBe(400);
  const { body: loan } = await ask(borrower, scene, dates);
  expect(await owner.call('getLoan', on(loan))).toMatchObject(dates);

  world.clock.set('2027-03-02T07:58:00Z');
  await world.runJobs(/expire requests/);
  expect((await owner.call('getLoan', on(loan))).state).toBe('requested');

  world.clock.set('2027-03-02T08:00:00Z');
  await world.runJobs(/expire requests/);
  await world.runJobs(/expire requests/);
  expect(await owner.call('getLoan', on(loan))).toMatchObject({
    state: 'cancelled',
    events: [{ kind: 'requested' }, { kind: 'expired', actorId: null }],
  });
  expect(await alertKinds(borrower)).toEqual(['loan_expired']);
});
