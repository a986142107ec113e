import fc from 'fast-check';
import { expect, test } from 'vitest';

import { fetchPhoto } from '../../../test/photos';
import { admit, dayIn, foldOf, itemIn, on } from '../../../test/scenes';
import { startWorld, type TestPerson } from '../../../test/world';

const world = await startWorld();
const admin = await world.person('Admin');
const members = [await world.person('Ada'), await world.person('Ben'), await world.person('Cleo')];
const everyone = [admin, ...members];

interface Fold {
  id: string;
  people: Set<TestPerson>;
}
interface Item {
  id: string;
  name: string;
  photoPath: string;
  owner: TestPerson;
  ticked: Set<Fold>;
  archived?: boolean;
  deleted?: boolean;
  /** Whoever has ever asked for it, and so keeps a copy of its photo. */
  askers: Set<TestPerson>;
  pending: Set<TestPerson>;
}
type Model = { folds: Fold[]; items: Item[] };

// The whole of who sees what.
const showsIn = (fold: Fold, item: Item) =>
  item.ticked.has(fold) && !item.archived && !item.deleted;
const seesThrough = (person: TestPerson, item: Item) =>
  [...item.ticked].filter((fold) => showsIn(fold, item) && fold.people.has(person));
const sees = (person: TestPerson, item: Item) =>
  !item.deleted && (item.owner === person || seesThrough(person, item).length > 0);
const seesPhoto = (person: TestPerson, item: Item) =>
  sees(person, item) || item.askers.has(person) || (item.owner === person && item.askers.size > 0);

const idsOf = (rows: Iterable<{ id: string }>) => [...rows].map(({ id }) => id).sort();

async function expectToMatch({ folds, items }: Model, person: TestPerson) {
  const counts = (await person.call('listFolds')).data;
  for (const fold of folds) {
    const shown = fold.people.has(person) ? items.filter((item) => showsIn(fold, item)) : undefined;
    expect(counts.find(({ id }) => id === fold.id)?.itemCount).toBe(shown?.length);
    for (const q of ['', 'tent']) {
      const { status, body } = await person.attempt('listFoldItems', { ...on(fold), query: { q } });
      const wanted = shown ? idsOf(shown.filter(({ name }) => name.includes(q))) : 404;
      expect(status === 200 ? idsOf(body.data) : status).toEqual(wanted);
    }
  }
  for (const item of items) {
    const { status, body } = await person.attempt('getItem', on(item));
    const isOwner = item.owner === person;
    expect(status === 200 ? [body.foldIds.sort(), body.openLoans.length] : status).toEqual(
      sees(person, item)
        ? [
            idsOf(isOwner ? item.ticked : seesThrough(person, item)),
            [...item.pending].filter((asker) => isOwner || asker === person).length,
          ]
        : 404
    );
    const photo = await fetchPhoto(person, item.photoPath, 'thumb');
    expect(photo.status).toBe(seesPhoto(person, item) ? 200 : 404);
  }
}

function depart({ items }: Model, fold: Fold, person: TestPerson) {
  fold.people.delete(person);
  for (const item of items) if (item.owner === person) item.ticked.delete(fold);
}

async function list(model: Model, owner: TestPerson, folds: Fold[]) {
  const name = model.items.length % 2 ? 'tent' : 'drill';
  const { id, photoPath } = await itemIn(owner, folds, name);
  const [ticked, askers, pending] = [new Set(folds), new Set<never>(), new Set<never>()];
  model.items.push({ id, name, photoPath, owner, ticked, askers, pending });
}

const newFold = async (people: TestPerson[]) => ({
  id: (await foldOf(admin, people)).id,
  people: new Set([admin, ...people]),
});

/** Each takes a random person, Fold and item, and does the same to the server and to the model. */
const moves: Record<string, (model: Model, person: TestPerson, fold: Fold, item: Item) => unknown> =
  {
    async joinOrLeave(model, person, fold) {
      if (fold.people.has(person)) {
        await person.call('leaveFold', on(fold));
        return depart(model, fold, person);
      }
      await admit(admin, fold, person);
      fold.people.add(person);
    },
    async remove(model, person, fold) {
      await admin.attempt('removeMember', { params: { id: fold.id, userId: person.id } });
      depart(model, fold, person);
    },
    async replaceFold(model, person, fold) {
      await admin.call('deleteFold', on(fold));
      for (const member of everyone) depart(model, fold, member);
      model.folds[model.folds.indexOf(fold)] = await newFold([person]);
    },
    async tickOnly(_, __, fold, item) {
      await item.owner.attempt('updateItem', { ...on(item), body: { foldIds: [fold.id] } });
      if (fold.people.has(item.owner)) item.ticked = new Set([fold]);
    },
    async share(_, __, fold, item) {
      await item.owner.attempt('shareItems', { ...on(fold), body: { itemIds: [item.id] } });
      if (fold.people.has(item.owner)) item.ticked.add(fold);
    },
    async archiveOrRestore(_, __, ___, item) {
      await item.owner.attempt(item.archived ? 'restoreItem' : 'archiveItem', on(item));
      item.archived = !item.archived;
    },
    async tryToDelete(_, person, __, item) {
      await person.attempt('deleteItem', on(item));
      item.deleted ||= item.owner === person;
    },
    async ask(_, person, fold, item) {
      const [fromDate, untilDate] = [dayIn(world, 1), dayIn(world, 2)];
      const body = { itemId: item.id, foldId: fold.id, fromDate, untilDate };
      await person.attempt('requestLoan', { body });
      if (item.owner === person || !seesThrough(person, item).includes(fold)) return;
      item.askers.add(person);
      item.pending.add(person);
    },
  };

const step = fc.record({
  move: fc.constantFrom(...Object.keys(moves), 'ask', 'ask', 'share', 'joinOrLeave'),
  person: fc.nat(2),
  fold: fc.nat(2),
  item: fc.nat(2),
  watcher: fc.nat(3),
});

test('through any sharing and membership changes, each person gets just what the model allows', async () => {
  const [ada, ben, cleo] = members;
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 25, size: 'max' }),
    async (steps) => {
      const folds = [await newFold([ada, ben]), await newFold([ben, cleo]), await newFold(members)];
      const model: Model = { folds, items: [] };
      try {
        await list(model, ada, [folds[0], folds[2]]);
        await list(model, ben, [folds[0], folds[1]]);
        await list(model, cleo, [folds[1]]);

        for (const { move, person, fold, item, watcher } of steps) {
          await moves[move](model, members[person], folds[fold], model.items[item]);
          for (const each of model.items) {
            each.pending = new Set([...each.pending].filter((asker) => sees(asker, each)));
          }
          await expectToMatch(model, everyone[watcher]);
        }
        for (const person of everyone) await expectToMatch(model, person);
      } finally {
        for (const fold of folds) await admin.call('deleteFold', on(fold));
      }
    }
  );
  await fc.assert(property, { seed: 11, numRuns: 12 });
});
