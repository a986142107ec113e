import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { limits } from '@folds/contract';

import { asMember } from '../../../test/as-member';
import { dayIn, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();

const camping = { name: 'Camping', startDate: '2027-06-01', endDate: '2027-06-04' };

const plan = (person, changes = {}) =>
  person.call('createTrip', { body: { ...camping, ...changes } });
const entry = (trip, loan) => ({ params: { id: trip.id, loanId: loan.id } });
const put = (person, trip, loan, packed = false) =>
  person.attempt('putTripItem', { ...entry(trip, loan), body: { packed } });
const checklist = async (person, trip) =>
  (await person.call('getTrip', on(trip))).items.map(({ loan, packed }) => [loan.itemName, packed]);

test('a trip keeps its dates however often it is saved', async () => {
  const person = await world.person('Ada', 'Pacific/Auckland');
  let trip = await plan(person);
  for (let saves = 0; saves < 3; saves++) {
    trip = await person.call('updateTrip', { ...on(trip), body: trip });
  }
  expect(trip).toMatchObject({ ...camping, items: [] });
  expect(await person.call('updateTrip', on(trip))).toEqual(trip);
});

test('a trip cannot end before it starts', async () => {
  const person = await world.person();
  const trip = await plan(person, { endDate: camping.startDate });
  for (const { body } of [
    await person.attempt('createTrip', { body: { ...camping, endDate: '2027-05-31' } }),
    await person.attempt('updateTrip', { ...on(trip), body: { startDate: '2027-06-02' } }),
  ]) {
    expect(body.fields).toEqual({ endDate: 'The trip cannot end before it starts.' });
  }
});

test('trips are listed latest first, a page at a time', async () => {
  const person = await world.person();
  for (const day of ['02', '03', '01'])
    await plan(person, { name: day, startDate: `2027-06-${day}` });
  const first = await person.call('listTrips', { query: { limit: 2 } });
  const second = await person.call('listTrips', { query: { cursor: first.next! } });
  expect([...first.data, ...second.data].map(({ name }) => name)).toEqual(['03', '02', '01']);
  expect(second.next).toBeNull();
});

test('an account holds only so many trips, even if they come at once', async () => {
  const person = await world.person();
  const trip = await plan(person);
  await sql`
    insert into trips (user_id, name, start_date, end_date)
    select user_id, name, start_date, end_date from trips, generate_series(3, ${limits.tripsPerAccount})
    where id = ${trip.id}`.execute(world.db);

  const answers = await Promise.all(
    [1, 2, 3].map(() => person.attempt('createTrip', { body: camping }))
  );
  expect(answers.flatMap(({ body }) => body.code ?? [])).toEqual(Array(2).fill('limit_reached'));
  await person.call('deleteTrip', on(trip));
  await plan(person);
});

test('the checklist keeps its order and what is packed, and its loans outlive it', async () => {
  const scene = await street(world);
  const { owner, borrower, fold } = scene;
  const drill = await loanAt('handed_off', scene);
  const tent = await loanAt('requested', { ...scene, item: await itemIn(owner, [fold], 'Tent') });
  const trip = await plan(borrower);
  await put(borrower, trip, drill);
  await put(borrower, trip, tent);
  await put(borrower, trip, drill, true);
  expect(await checklist(borrower, trip)).toEqual([
    ['Drill', true],
    ['Tent', false],
  ]);
  expect((await borrower.call('listTrips')).data).toMatchObject([{ itemCount: 2, packedCount: 1 }]);

  await borrower.call('removeTripItem', entry(trip, tent));
  expect(await checklist(borrower, trip)).toEqual([['Drill', true]]);
  await borrower.call('deleteTrip', on(trip));
  expect((await borrower.call('listTrips')).data).toEqual([]);
  expect((await borrower.call('listLoans')).data).toHaveLength(2);
});

test('a trip is private, and holds only what its owner borrows', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('accepted', scene);
  const trip = await plan(borrower);
  const stranger = await world.person();

  expect((await owner.call('listTrips')).data).toEqual([]);
  for (const route of [
    'getTrip',
    'updateTrip',
    'deleteTrip',
    'putTripItem',
    'removeTripItem',
  ] as const) {
    expect((await owner.attempt(route, entry(trip, loan))).status).toBe(404);
  }
  expect((await put(owner, await plan(owner), loan)).status).toBe(403);
  expect((await put(stranger, await plan(stranger), loan)).status).toBe(404);
});

test.each([
  ['declined', ({ owner }, loan) => owner.call('declineLoan', on(loan))],
  ['cancelled', ({ borrower }, loan) => borrower.call('cancelLoan', on(loan))],
  ['out of sight', ({ owner, item }) => owner.call('archiveItem', on(item))],
  [
    'expired',
    () => {
      world.clock.advance(DAY);
      return world.runJobs(/expire requests/);
    },
  ],
])('a request that is %s drops out and cannot come back', async (_, end) => {
  const scene = await street(world);
  const loan = await loanAt('requested', scene, { untilDate: dayIn(world, 0) });
  const trip = await plan(scene.borrower);
  expect((await put(scene.borrower, trip, loan)).body.itemCount).toBe(1);

  await end(scene, loan);
  expect((await put(scene.borrower, trip, loan)).status).toBe(409);
  expect(await checklist(scene.borrower, trip)).toEqual([]);
});

test('a loan that is declined while it is being added never stays on the trip', async () => {
  const scene = await street(world);
  const trip = await plan(scene.borrower);
  for (let round = 0; round < 10; round++) {
    const loan = await loanAt('requested', scene);
    const [added] = await Promise.all([
      put(scene.borrower, trip, loan),
      scene.owner.call('declineLoan', on(loan)),
    ]);
    expect([200, 409]).toContain(added.status);
  }
  expect(await checklist(scene.borrower, trip)).toEqual([]);
});

test('the database itself admits only a trip owner’s own borrowings', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('requested', scene);
  const [owners, borrowers] = [await plan(owner), await plan(borrower)];
  const insert = (person, trip) =>
    asMember(
      world,
      person,
      sql`insert into trip_items (trip_id, loan_id) values (${trip.id}, ${loan.id})`
    );

  await expect(insert(owner, owners)).rejects.toThrow('row-level security');
  await expect(insert(borrower, owners)).rejects.toThrow('row-level security');
  await owner.call('declineLoan', on(loan));
  await expect(insert(borrower, borrowers)).rejects.toThrow('row-level security');
});
