import { expect, test } from 'vitest';

import { admit, alertKinds, dayIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY, HOUR } from '../../platform/clock';

const world = await startWorld();

const kinds = (loan) => loan.events.map(({ kind }) => kind);
const sending = (loan, body) => ({ ...on(loan), body });

test('each step records who took it, moves the item along and alerts the other party', async () => {
  const scene = await street(world);
  const { owner, borrower, item } = scene;
  const loan = await loanAt('requested', scene);

  const steps = [
    [owner, 'acceptLoan', 'accepted', 'available', 'reserved'],
    [borrower, 'confirmHandoff', 'accepted', 'available', 'reserved'],
    [owner, 'confirmHandoff', 'handed_off', 'on_loan', 'on_loan'],
    [borrower, 'startReturn', 'returning', 'on_loan', 'on_loan'],
    [owner, 'confirmReturn', 'returned', 'available', 'available'],
  ] as const;
  for (const [person, route, state, status, availability] of steps) {
    const moved = await person.call(route, sending(loan, { note: ` ${route} ` }));
    expect(moved.state).toBe(state);
    expect(moved.events.at(-1)).toMatchObject({ actorId: person.id, note: route });
    const dueDate = state === 'returned' ? null : loan.untilDate;
    expect(await borrower.call('getItem', on(item))).toMatchObject({
      status,
      availability,
      dueDate,
    });
  }

  expect(await alertKinds(owner)).toEqual([
    'fold_joined',
    'loan_requested',
    'loan_handoff_confirmed',
    'loan_returning',
  ]);
  expect(await alertKinds(borrower)).toEqual(['loan_accepted', 'loan_handed_off', 'loan_returned']);
});

test('a note over 300 characters is refused, and the step is not taken', async () => {
  const scene = await street(world);
  const loan = await loanAt('requested', scene);
  const accept = (note) => scene.owner.attempt('acceptLoan', sending(loan, { note }));
  expect((await accept('x'.repeat(301))).body.fields).toHaveProperty('note');
  expect((await accept('👨‍👩‍👧‍👦'.repeat(300))).body.state).toBe('accepted');
});

test('"On its way back" tapped twice makes one event and one alert', async () => {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  const tap = (key) =>
    scene.borrower.attempt('startReturn', { ...on(loan), headers: { 'idempotency-key': key } });

  const first = await tap('one');
  expect(await tap('one')).toEqual(first);
  expect((await tap('two')).status).toBe(409);
  expect(kinds(await scene.owner.call('getLoan', on(loan)))).toEqual(kinds(first.body));
  expect((await alertKinds(scene.owner)).filter((kind) => kind === 'loan_returning')).toHaveLength(
    1
  );
});

test('a request waits, with the reason, for as long as the item is out', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const dev = await world.person('Dev');
  await admit(owner, scene.fold, dev);
  const dates = { fromDate: dayIn(world, 5), untilDate: dayIn(world, 9) };
  const waiting = await loanAt('requested', { ...scene, borrower: dev }, dates);
  const out = await loanAt('handed_off', scene);
  world.clock.advance(6 * DAY);

  const { state, acceptBlocked } = await owner.call('getLoan', on(waiting));
  expect([state, acceptBlocked]).toEqual(['requested', expect.stringContaining('on loan')]);
  expect(await owner.attempt('acceptLoan', on(waiting))).toMatchObject({
    status: 409,
    body: { message: acceptBlocked },
  });

  await borrower.call('startReturn', on(out));
  expect((await owner.attempt('acceptLoan', on(waiting))).status).toBe(409);
  await owner.call('confirmReturn', on(out));
  expect((await owner.call('acceptLoan', on(waiting))).state).toBe('accepted');
});

test('a loan that is handed off after its last day is overdue at once, for both', async () => {
  const scene = await street(world);
  const loan = await loanAt('accepted', scene);
  world.clock.advance(5 * DAY);
  await scene.owner.call('confirmHandoff', on(loan));
  expect((await scene.borrower.call('confirmHandoff', on(loan))).overdue).toBe(true);
  expect((await scene.owner.call('getLoan', on(loan))).overdue).toBe(true);
  expect((await scene.borrower.call('startReturn', on(loan))).overdue).toBe(false);
});

test('an active loan runs to its end after its Fold is gone', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('accepted', scene);
  await owner.call('deleteFold', on(scene.fold));

  await owner.call('confirmHandoff', on(loan));
  await borrower.call('confirmHandoff', on(loan));
  await borrower.call('startReturn', on(loan));
  await owner.call('confirmReturn', on(loan));
  expect(await borrower.call('getLoan', on(loan))).toMatchObject({
    state: 'returned',
    itemName: 'Drill',
    foldName: 'Maple Street',
    owner: { displayName: 'Ada' },
    canAskAgain: false,
  });
});

test('a later date counts only once the owner agrees to it', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('handed_off', scene);
  const askUntil = (untilDate) => borrower.attempt('askExtension', sending(loan, { untilDate }));
  expect((await askUntil(loan.untilDate)).status).toBe(400);
  world.clock.advance(6 * DAY);
  expect((await askUntil(dayIn(world, -1))).status).toBe(400);

  const later = dayIn(world, 2);
  const unchanged = { untilDate: loan.untilDate, overdue: true };
  expect((await askUntil(later)).body).toMatchObject({ ...unchanged, extensionDate: later });
  expect(await owner.call('declineExtension', on(loan))).toMatchObject({
    ...unchanged,
    extensionDate: null,
  });

  await askUntil(later);
  const agreed = await owner.call('acceptExtension', on(loan));
  expect(agreed).toMatchObject({ state: 'handed_off', untilDate: later, overdue: false });
  expect(agreed.events.at(-1)).toMatchObject({ kind: 'extension_accepted', untilDate: later });
  expect((await borrower.call('getItem', on(scene.item))).dueDate).toBe(later);
});

test('an unanswered extension lapses when the item sets off', async () => {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  await scene.borrower.call('askExtension', sending(loan, { untilDate: dayIn(world, 9) }));
  expect((await scene.borrower.call('startReturn', on(loan))).extensionDate).toBeNull();
});

test('an unanswered extension lapses with its own date, and another can be asked for', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('handed_off', scene);
  const untilDate = dayIn(world, 5);
  await borrower.call('askExtension', sending(loan, { untilDate }));
  world.clock.set(`${untilDate}T23:00Z`);
  expect((await owner.call('getLoan', on(loan))).extensionDate).toBe(untilDate);

  world.clock.advance(2 * HOUR);
  expect((await owner.attempt('acceptExtension', on(loan))).status).toBe(409);
  expect((await owner.call('getHome')).actionNeeded).toMatchObject([{ kind: 'overdue' }]);
  await borrower.call('askExtension', sending(loan, { untilDate: dayIn(world, 1) }));
  expect((await owner.call('acceptExtension', on(loan))).overdue).toBe(false);
});

test('the owner can ask for the item back once a day', async () => {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  const askBackAfter = async (hours) => {
    world.clock.advance(hours * HOUR);
    return (await scene.owner.attempt('askBack', on(loan))).status;
  };
  expect([await askBackAfter(0), await askBackAfter(23), await askBackAfter(1)]).toEqual([
    200, 409, 200,
  ]);
  expect((await alertKinds(scene.borrower)).slice(2)).toEqual([
    'loan_asked_back',
    'loan_asked_back',
  ]);
});

test('closing as back passes through returning, with one alert', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('handed_off', scene);
  const before = await alertKinds(borrower);

  const closed = await owner.call('closeLoan', sending(loan, { outcome: 'back', note: 'Porch' }));
  expect(closed).toMatchObject({ state: 'returned', lost: false });
  expect(closed.events.slice(-2)).toMatchObject([
    { kind: 'returning', actorId: owner.id },
    { kind: 'closed_back', actorId: owner.id, note: 'Porch' },
  ]);
  expect(await alertKinds(borrower)).toEqual([...before, 'loan_closed_back']);
  expect((await owner.call('getItem', on(scene.item))).status).toBe('available');
});

test('closing as lost needs a lost incident, archives the item and ends its requests', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('handed_off', scene);
  const next = await loanAt('requested', scene);
  const close = () => owner.attempt('closeLoan', sending(loan, { outcome: 'lost' }));
  expect((await close()).status).toBe(409);

  const incident = { type: 'lost', description: 'Left on the bus.', proposal: 'replace' };
  await borrower.call('openIncident', sending(loan, incident));
  expect((await borrower.call('getLoan', on(loan))).canCloseAsLost).toBe(false);
  expect((await owner.call('getLoan', on(loan))).canCloseAsLost).toBe(true);

  expect((await close()).body).toMatchObject({ state: 'returned', lost: true });
  expect((await borrower.call('getLoan', on(loan))).events.slice(-3)).toMatchObject([
    { kind: 'handed_off' },
    { kind: 'returning', actorId: owner.id },
    { kind: 'closed_lost', actorId: owner.id },
  ]);
  expect((await alertKinds(borrower)).slice(2)).toEqual(['loan_closed_lost', 'loan_out_of_sight']);
  expect((await owner.call('getItem', on(scene.item))).status).toBe('archived');
  expect((await borrower.call('getLoan', on(next))).state).toBe('cancelled');
});
