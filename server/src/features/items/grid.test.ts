import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { itemCard, limits } from '@folds/contract';

import { uploadPhoto } from '../../../test/photos';
import { dayIn, foldOf, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

const namesIn = async (person, fold, query = {}) =>
  (await person.call('listFoldItems', { ...on(fold), query })).data.map(({ name }) => name);

describe('search', async () => {
  const finds = {
    Échelle: ['echelle', 'ÉCHELLE', 'e\u0301chel', '  chelle '],
    Дрель: ['дрель', 'ДРЕЛЬ'],
    Ёлка: ['елка'],
    Σκάλας: ['σκαλας', 'ΣΚΑΛΑΣ', 'σκαλασ'],
    Straßenbesen: ['strassen', 'STRAẞEN'],
    'Işık İpi': ['isik ipi', 'IŞIK'],
    'Łopata i øks': ['lopata oks'],
    'Đèn pin': ['den pin'],
    أَرِيكَة: ['أريكة', 'اريكة'],
    סֻלָּם: ['סלם'],
    電動ドリル: ['ドリル', 'ﾄﾞﾘﾙ'],
    사다리: ['다리'],
    सीढ़ी: ['सीढी'],
    'Kid’s go–kart': ["kid's", 'kids', 'kid´s', 'go-kart', 'gokart', 'kart kid'],
    'Wi-Fi router': ['wifi', 'wi fi', 'router.', '"router"', '«router»,', '(router)'],
    'Mens step ladder': ['men’s', 'step-ladder', 'ladder - step'],
    Мʼяч: ["м'яч", 'м’яч'],
    '3×3 gazebo, 80″': ['3x3', '80"', "80''"],
    کیف: ['كيف'],
    '100% wool': ['%', '100%'],
    '1000 W heater': ['heater ?', 'heater ,', 'heater,1000', '¿heater?'],
    'D.I.Y. in C#': ['diy', 'd.i.y', 'c#'],
    'TV mount :)': ['t.v.', ':)'],
    '2–3 person tent': ['2-3', '2—3 tent'],
    '23 mm socket': ['23'],
    '1,5 m rule': ['1.5', '1,5'],
    '12" saw & <b>case</b>': ['12"', '<b>'],
    'a_b\\c': ['_', '\\'],
    '🏕️ kit': ['🏕'],
  };
  const { owner, borrower, fold } = await street(world);
  for (const name of Object.keys(finds)) await itemIn(owner, [fold], name);

  test.each(Object.entries(finds))('finds %s, and nothing else', async (name, searches) => {
    for (const q of searches) expect(await namesIn(borrower, fold, { q }), q).toEqual([name]);
  });

  test('it follows a change of name, even one made while the item is archived', async () => {
    const item = await itemIn(owner, [fold], 'Spade');
    await owner.call('updateItem', { ...on(item), body: { name: 'Shovel' } });
    expect(await namesIn(borrower, fold, { q: 'shov' })).toEqual(['Shovel']);
    await owner.call('archiveItem', on(item));
    await owner.call('updateItem', { ...on(item), body: { name: 'Trowel' } });
    await owner.call('restoreItem', on(item));
    expect(await namesIn(borrower, fold, { q: 'shov' })).toEqual([]);
    expect(await namesIn(borrower, fold, { q: 'trow' })).toEqual(['Trowel']);
  });

  test('a blank search or filter is none, and an overlong one is refused', async () => {
    expect(await namesIn(borrower, fold, { q: '  ' })).toEqual(await namesIn(borrower, fold));
    const blanks = { q: '', available: '', cursor: '', limit: '' };
    expect(await namesIn(borrower, fold, blanks)).toEqual(await namesIn(borrower, fold));
    await expect(namesIn(borrower, fold, { q: 'x'.repeat(61) })).rejects.toThrow('at most 60');
  });

  test('it stays inside one Fold', async () => {
    const family = await foldOf(owner, [borrower]);
    expect(await namesIn(borrower, family, { q: 'drill' })).toEqual([]);
    expect((await borrower.call('listMyItems', { query: { q: 'drill' } })).data).toEqual([]);
  });
});

test('"available now" leaves out what is reserved or out, but not what is only asked for', async () => {
  const scene = await street(world);
  for (const state of ['requested', 'accepted', 'handed_off', 'returning', 'returned'] as const) {
    await loanAt(state, { ...scene, item: await itemIn(scene.owner, [scene.fold], state) });
  }
  const available = (q = '') => namesIn(scene.borrower, scene.fold, { available: 'true', q });
  expect(await available()).toEqual(['returned', 'requested', 'Drill']);
  expect(await available('return')).toEqual(['returned']);
});

test('through every kind of change, each Fold’s grid shows the card that the item itself does', async () => {
  const scene = await street(world);
  const { owner, borrower, fold, item } = scene;
  const cousin = await world.person('Cousin');
  const family = await foldOf(owner, [cousin]);
  const edit = (body) => owner.call('updateItem', { ...on(item), body });
  let loan;
  const changes = {
    share: () => edit({ foldIds: [fold.id, family.id] }),
    rename: () => edit({ name: 'Hammer "drill"' }),
    photograph: async () => edit({ photoPath: await uploadPhoto(owner) }),
    ask: async () => (loan = await loanAt('requested', scene)),
    accept: () => owner.call('acceptLoan', on(loan)),
    handOff: () =>
      Promise.all([owner, borrower].map((one) => one.call('confirmHandoff', on(loan)))),
    async extend() {
      await borrower.call('askExtension', { ...on(loan), body: { untilDate: dayIn(world, 30) } });
      await owner.call('acceptExtension', on(loan));
    },
    close: () => owner.call('closeLoan', { ...on(loan), body: { outcome: 'back' } }),
    offer: () => owner.call('startPassAlong', { ...on(item), body: { foldId: fold.id } }),
    async archiveAndRestore() {
      await owner.call('archiveItem', on(item));
      await owner.call('restoreItem', on(item));
    },
  };
  for (const [name, change] of Object.entries(changes)) {
    await change();
    for (const [person, where] of [
      [owner, family],
      [borrower, fold],
      [cousin, family],
    ]) {
      const card = itemCard.parse(await person.call('getItem', on(item)));
      expect((await person.call('listFoldItems', on(where))).data, name).toEqual([card]);
    }
  }
});

test('a name of as many bytes as are allowed is listed whole, and found', async () => {
  const { owner, borrower, fold } = await street(world);
  // Vowel signs stay in the searched name too, and in random order they do not compress.
  const sign = fc.integer({ min: 0x93e, max: 0x94c }).map((code) => String.fromCodePoint(code));
  const signs = Math.floor(limits.bytesPerCharacter / 3);
  const letter = fc
    .array(sign, { minLength: signs, maxLength: signs })
    .map((all) => `x${all.join('')}`);
  const name = fc.sample(fc.noBias(letter), { seed: 1, numRuns: limits.itemName }).join('');
  expect(Buffer.byteLength(name)).toBe(limits.itemName * limits.bytesPerCharacter);
  await loanAt('accepted', {
    world,
    owner,
    borrower,
    fold,
    item: await itemIn(owner, [fold], name),
  });
  expect(await namesIn(borrower, fold, { q: name.slice(0, 5) })).toEqual([name]);
});

describe('paging', () => {
  async function walk(read, betweenPages = async () => {}) {
    const ids: string[] = [];
    for (
      let page = await read({ limit: 2 });
      ;
      page = await read({ limit: 2, cursor: page.next })
    ) {
      ids.push(...page.data.map(({ id }) => id));
      if (!page.next) return ids;
      await betweenPages();
    }
  }

  test('each item comes once, though all were shared in one instant and more keep arriving', async () => {
    const { owner, borrower, fold, item } = await street(world);
    const itemIds = [item.id];
    while (itemIds.length < 6) itemIds.unshift((await itemIn(owner, [fold])).id);
    expect(await walk((query) => owner.call('listMyItems', { query }))).toEqual(itemIds);

    const family = await foldOf(owner, [borrower]);
    await owner.call('shareItems', { ...on(family), body: { itemIds } });
    const seen = await walk(
      (query) => borrower.call('listFoldItems', { ...on(family), query }),
      async () => void (await itemIn(owner, [family]))
    );
    expect(seen.toSorted()).toEqual(itemIds.toSorted());
  });

  test('a bad limit or cursor is refused by name', async () => {
    const { borrower, fold } = await street(world);
    for (const query of [{ limit: 0 }, { limit: 101 }, { cursor: 'nonsense' }]) {
      const { status, body } = await borrower.attempt('listFoldItems', { ...on(fold), query });
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(query)]);
    }
  });
});
