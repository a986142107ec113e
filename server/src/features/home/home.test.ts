import { expect, test } from 'vitest';

import { loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();

const needed = async (person) =>
  (await person.call('getHome')).actionNeeded.map(({ kind }) => kind);

test('a new account has nothing on Home', async () => {
  expect(await (await world.person()).call('getHome')).toEqual({
    folds: [],
    actionNeeded: [],
    counts: { lentOut: 0, borrowed: 0, waiting: 0, waitingToLend: 0, unread: 0 },
  });
});

test('"Action needed" follows whose turn it is', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const turns = async () => [await needed(owner), await needed(borrower)];

  const loan = await loanAt('requested', scene);
  expect(await turns()).toEqual([['request'], []]);
  await owner.call('acceptLoan', on(loan));
  expect(await turns()).toEqual([['handoff'], ['handoff']]);
  await borrower.call('confirmHandoff', on(loan));
  expect(await turns()).toEqual([['handoff'], []]);
  await owner.call('confirmHandoff', on(loan));
  expect(await turns()).toEqual([[], []]);

  world.clock.advance(5 * DAY);
  expect(await turns()).toEqual([['overdue'], ['overdue']]);
  await borrower.call('askExtension', { ...on(loan), body: { untilDate: '2099-01-01' } });
  expect(await turns()).toEqual([['extension'], ['overdue']]);
  await borrower.call('startReturn', on(loan));
  expect(await turns()).toEqual([['return'], []]);
  await owner.call('confirmReturn', on(loan));
  expect(await turns()).toEqual([[], []]);
});

test('a call for the item waits for its borrower, until a later date is agreed or it sets off', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const loan = await loanAt('handed_off', scene);
  const askForTime = () =>
    borrower.call('askExtension', { ...on(loan), body: { untilDate: '2099-01-01' } });

  await owner.call('askBack', on(loan));
  expect([await needed(owner), await needed(borrower)]).toEqual([[], ['wanted_back']]);
  await askForTime();
  expect(await needed(borrower)).toEqual([]);
  await owner.call('declineExtension', on(loan));
  expect(await needed(borrower)).toEqual(['wanted_back']);
  await askForTime();
  await owner.call('acceptExtension', on(loan));
  expect(await needed(borrower)).toEqual([]);

  world.clock.advance(DAY);
  expect(await owner.call('askBack', on(loan))).toMatchObject({ wantedBack: true });
  expect(await borrower.call('startReturn', on(loan))).toMatchObject({ wantedBack: false });
});

test('Home counts loans, unread alerts, members and items', async () => {
  const scene = await street(world);
  await loanAt('handed_off', scene);
  await loanAt('requested', scene);

  const home = await scene.owner.call('getHome');
  expect(home.counts).toEqual({ lentOut: 1, borrowed: 0, waiting: 1, waitingToLend: 1, unread: 4 });
  expect(home.folds).toMatchObject([{ role: 'admin', memberCount: 2, itemCount: 1 }]);
  expect(home.actionNeeded).toMatchObject([{ itemName: 'Drill', person: { displayName: 'Ben' } }]);
  expect((await scene.borrower.call('getHome')).counts).toMatchObject({
    borrowed: 1,
    waiting: 1,
    waitingToLend: 0,
  });
});
