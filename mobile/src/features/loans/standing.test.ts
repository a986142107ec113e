import { standingOf } from './standing';
import { stepsOn } from './steps';
import { latestNote, timelineOf } from './timeline';

jest.useFakeTimers({ now: new Date('2027-04-15T12:00') });

const at = '2027-04-14T10:00:00Z';
const event = (kind, actorId, more = {}) => ({ kind, actorId, at, note: null, ...more });

const loanFor = (role, changes) => ({
  role,
  itemName: 'Drill',
  owner: { id: 'ada', displayName: 'Ada' },
  borrower: { id: 'ben', displayName: 'Ben' },
  borrowerId: 'ben',
  fromDate: '2027-04-10',
  untilDate: '2027-04-17',
  actions: [],
  events: [],
  ...changes,
});

function read(role, changes) {
  const {
    turn = 'nobody',
    next = 'none',
    sentence,
  } = standingOf(loanFor(role, changes), '2027-04-15');
  return `${turn}, ${next}: ${sentence}`;
}

const late = { state: 'handed_off', overdue: true, untilDate: '2027-04-14' };

test.each([
  [
    { state: 'requested' },
    'mine, accept: Ben would like to borrow Drill.',
    'theirs, none: You asked Ada for Drill.',
  ],
  [
    { state: 'accepted' },
    'mine, confirm-handoff: Hand Drill to Ben.',
    'mine, confirm-handoff: Ada said yes, so collect Drill.',
  ],
  [
    { state: 'accepted', borrowerConfirmed: true },
    'mine, confirm-handoff: Ben says they now have Drill.',
    'theirs, none: You confirmed the handoff, and Ada needs to as well.',
  ],
  [
    { state: 'handed_off' },
    'nobody, none: Ben has Drill, due back on Sat 17 Apr.',
    'nobody, start-return: You have Drill, due back with Ada on Sat 17 Apr.',
  ],
  [
    { ...late, actions: ['ask-back'] },
    'theirs, ask-back: Ben still has Drill, which was due back yesterday.',
    'mine, start-return: Drill was due back with Ada yesterday.',
  ],
  [
    { ...late, extensionDate: '2027-04-20' },
    'mine, accept-extension: Ben would like to keep Drill until Tue 20 Apr.',
    'theirs, start-return: Drill was due back with Ada yesterday.',
  ],
  [
    { state: 'returning' },
    'mine, confirm-return: Ben is bringing Drill back.',
    'theirs, none: Drill is on its way back to Ada.',
  ],
  [
    { state: 'returned' },
    'nobody, none: Drill is back with you.',
    'nobody, none: Drill is back with Ada.',
  ],
  [
    { state: 'declined' },
    'nobody, none: You declined this request.',
    'nobody, none: Ada declined this request.',
  ],
  [
    { state: 'cancelled', events: [event('cancelled', 'ben')] },
    'nobody, none: Ben cancelled this request.',
    'nobody, none: You cancelled this request.',
  ],
  [
    { state: 'cancelled', events: [event('accepted', 'ada'), event('cancelled', 'ben')] },
    'nobody, none: Ben cancelled this loan.',
    'nobody, none: You cancelled this loan.',
  ],
])('each party is told whose turn it is at %j', (changes, toOwner, toBorrower) => {
  expect([read('owner', changes), read('borrower', changes)]).toEqual([toOwner, toBorrower]);
});

test('an accepted loan says which days it is for', () => {
  const { hint } = standingOf(loanFor('borrower', { state: 'accepted' }), '2027-04-01');
  expect(hint).toBe('For 10–17 Apr. Confirm once you have it.');
});

test('a call for the item makes it the borrower’s turn', () => {
  expect(read('borrower', { state: 'handed_off', wantedBack: true })).toBe(
    'mine, start-return: Ada would like Drill back.'
  );
});

test('closing is offered for each outcome that adds something', () => {
  expect(stepsOn({ actions: ['close', 'incidents'] })).toEqual(['close-back']);
  expect(stepsOn({ actions: ['confirm-return', 'close'], canCloseAsLost: true })).toEqual([
    'confirm-return',
    'close-lost',
  ]);
});

describe('the timeline', () => {
  const begun = [event('requested', 'ben'), event('accepted', 'ada', { note: 'Side gate' })];
  const stages = (changes) =>
    timelineOf(loanFor('borrower', changes)).map(({ progress, lines }) => [
      progress,
      ...lines.map(({ text }) => text),
    ]);

  test('shows both confirmations of the handoff, given or awaited', () => {
    const events = [...begun, event('handoff_confirmed', 'ada')];
    expect(stages({ state: 'accepted', ownerConfirmed: true, events })).toEqual([
      ['done', 'You asked to borrow it'],
      ['done', 'Ada accepted'],
      ['current', 'Ada confirmed the handoff', 'Waiting for you to confirm'],
      ['ahead'],
    ]);
  });

  test('stops where the loan did', () => {
    const events = [...begun, event('cancelled', 'ada')];
    expect(stages({ state: 'cancelled', events }).slice(2)).toEqual([
      ['stopped', 'Ada cancelled'],
      ['ahead'],
    ]);
  });

  test('puts no words in anyone’s mouth when the owner closes the loan', () => {
    const events = [
      ...begun,
      event('handed_off', 'ben'),
      event('returning', 'ada'),
      event('closed_lost', 'ada'),
    ];
    expect(stages({ state: 'returned', lost: true, events })[3]).toEqual([
      'stopped',
      'Ada closed the loan as lost',
    ]);
  });

  test('brings forward the other party’s latest note, never one’s own', () => {
    const events = [...begun, event('handoff_confirmed', 'ada')];
    expect(latestNote(loanFor('borrower', { events }))).toBe('Side gate');
    expect(latestNote(loanFor('owner', { events: begun }))).toBeNull();
  });
});
