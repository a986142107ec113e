import fc from 'fast-check';
import { expect, test } from 'vitest';

import { admit, dayIn, foldOf, itemIn, on } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { HOUR } from '../../platform/clock';

const world = await startWorld();
world.clock.set('2027-03-01T12:00:00Z');
const admin = await world.person('Admin');
const people = [await world.person('Ada'), await world.person('Ben'), await world.person('Cleo')];

const pick = (list, index) => list[index % list.length];
const isActive = ({ state }) => ['accepted', 'handed_off', 'returning'].includes(state);
const partiesOf = (loan) => people.filter(({ id }) => [loan.ownerId, loan.borrowerId].includes(id));
const loansIn = (fold) =>
  world.db
    .selectFrom('loans')
    .selectAll()
    .where('foldId', '=', fold.id)
    .orderBy('createdAt')
    .execute();

async function take(person, loan, action) {
  const { statusCode, body } = await person.inject({
    method: 'POST',
    url: `/loans/${loan.id}/${action}`,
    payload: { untilDate: dayIn(world, 2), outcome: 'back' },
  });
  // The only thing that can be wrong with a listed step is the date that is asked for.
  expect(action === 'ask-extension' ? [200, 400] : [200], body).toContain(statusCode);
}

/** Each takes two arbitrary numbers, from which it picks who acts and on what. */
const moves = {
  ask: ({ fold, items }, a, b) =>
    pick(people, a).attempt('requestLoan', {
      body: {
        itemId: pick(items, b).id,
        foldId: fold.id,
        fromDate: dayIn(world, 1),
        untilDate: dayIn(world, 1 + (a % 4)),
      },
    }),

  async step({ fold }, a, b, wanted = /^(?!incidents)/) {
    const loan = pick(
      (await loansIn(fold)).filter(({ isOpen }) => isOpen),
      a
    );
    const choices = [];
    for (const person of loan ? partiesOf(loan) : []) {
      const { actions } = await person.call('getLoan', on(loan));
      choices.push(...actions.filter((one) => wanted.test(one)).map((one) => [person, loan, one]));
    }
    if (choices.length > 0) await take(...pick(choices, b));
  },

  // Left to chance alone, few loans would get as far as being overdue.
  advance: (scene, a, b) => moves.step(scene, a, b, /^(accept|confirm-handoff)$/),

  leave: ({ fold }, a) => pick(people, a).attempt('leaveFold', on(fold)),
  remove: ({ fold }, a) =>
    admin.attempt('removeMember', { params: { id: fold.id, userId: pick(people, a).id } }),
  async rejoin({ fold, items }) {
    await admit(admin, fold, ...people);
    for (const [index, { id }] of items.entries()) {
      await people[index].attempt('shareItems', { ...on(fold), body: { itemIds: [id] } });
    }
  },
  archive: ({ items }, a, b) =>
    people[a % items.length].attempt(pick(['archiveItem', 'restoreItem'], b), on(pick(items, a))),
  travel: (_, a, b) =>
    pick(people, a).call('updateMe', {
      body: { timeZone: pick(['Pacific/Auckland', 'Asia/Kolkata', 'America/Los_Angeles'], b) },
    }),

  async wait(_, a) {
    for (let turns = 1 + (a % 8); turns > 0; turns--) {
      world.clock.advance(17 * HOUR);
      await world.runJobs(/expire requests|send reminders/);
    }
  },
};

const weights = {
  ask: 5,
  advance: 10,
  step: 4,
  wait: 4,
  leave: 1,
  remove: 1,
  rejoin: 2,
  archive: 1,
  travel: 1,
};
const move = fc.tuple(
  fc.constantFrom(...Object.entries(weights).flatMap(([name, times]) => Array(times).fill(name))),
  fc.nat(23),
  fc.nat(23)
);

const overdueReminders = async (loan) =>
  (
    await world.db
      .selectFrom('notifications')
      .select('id')
      .where('loanId', '=', loan.id)
      .where('kind', '=', 'loan_overdue')
      .execute()
  ).length;

async function expectSound({ fold, items }, seen) {
  const loans = await loansIn(fold);
  for (const [index, item] of items.entries()) {
    const active = loans.filter((loan) => loan.itemId === item.id && isActive(loan));
    expect(active.length).toBeLessThanOrEqual(1);
    const { status, availability, dueDate } = await people[index].call('getItem', on(item));
    const [loan] = active;
    const lent = loan?.state === 'accepted' ? 'available reserved' : 'on_loan on_loan';
    expect(loan ? [lent] : ['available available', 'archived archived']).toContain(
      `${status} ${availability}`
    );
    expect(dueDate).toBe(loan?.untilDate ?? null);
  }
  for (const loan of loans) {
    seen.add(loan.state);
    if (loan.state === 'requested') {
      const asker = people.find(({ id }) => id === loan.borrowerId);
      await asker.call('getItem', { params: { id: loan.itemId } });
    }
  }
}

test('any run of steps, departures and passing days leaves every loan sound', async () => {
  const seen = new Set();
  const history = fc.array(move, { minLength: 40, maxLength: 50 });

  const property = fc.asyncProperty(fc.noBias(history), async (script) => {
    const fold = await foldOf(admin, people);
    const scene = {
      fold,
      items: [await itemIn(people[0], [fold]), await itemIn(people[1], [fold])],
    };
    for (const [name, a, b] of script) {
      expect((await moves[name](scene, a, b))?.status ?? 200).toBeLessThan(500);
      await expectSound(scene, seen);
    }

    for (const loan of await loansIn(fold)) {
      const reminders = await overdueReminders(loan);
      expect(reminders).toBeLessThanOrEqual(3);
      seen.add(`${reminders} reminders`);
      for (const party of partiesOf(loan)) {
        const { status } = await party.attempt('getItem', { params: { id: loan.itemId } });
        expect((await party.call('getLoan', on(loan))).canSeeItem).toBe(status === 200);
      }
      // The owner needs nobody's help to finish a loan.
      const owner = people.find(({ id }) => id === loan.ownerId);
      if (isActive(loan)) await take(owner, loan, loan.state === 'accepted' ? 'cancel' : 'close');
    }
    expect((await loansIn(fold)).filter(isActive)).toEqual([]);
    await expectSound(scene, seen);
  });
  await fc.assert(property, { seed: 2027, numRuns: 12, endOnFailure: true });

  expect([...seen]).toEqual(
    expect.arrayContaining(['declined', 'cancelled', 'returning', 'returned', '3 reminders'])
  );
});
