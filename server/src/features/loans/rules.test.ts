import { describe, expect, test } from 'vitest';

import { loanAction } from '@folds/contract';

import { dayIn, itemIn, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();
const home = await street(world);
const { owner, borrower, fold } = home;
const stranger = await world.person('Cleo');

const routes = {
  accept: 'acceptLoan',
  decline: 'declineLoan',
  cancel: 'cancelLoan',
  'confirm-handoff': 'confirmHandoff',
  'start-return': 'startReturn',
  'confirm-return': 'confirmReturn',
  'ask-extension': 'askExtension',
  'accept-extension': 'acceptExtension',
  'decline-extension': 'declineExtension',
  'ask-back': 'askBack',
  close: 'closeLoan',
  incidents: 'openIncident',
} as const;

const incident = { type: 'damaged', description: 'The chuck is stuck.', proposal: 'repair' };
const take = (person, action, loan) =>
  person.attempt(routes[action], {
    ...on(loan),
    body: { untilDate: dayIn(world, 30), outcome: 'back', ...incident },
  });

/** A loan at `state`, after which one of its parties took one more step. */
const after = (state, person, action) => async (scene) => {
  const loan = await loanAt(state, scene);
  expect((await take(person, action, loan)).status).toBeLessThan(300);
  return loan;
};
const aged = (state, days) => async (scene) => {
  const loan = await loanAt(state, scene);
  world.clock.advance(days * DAY);
  return loan;
};
const at = (state) => aged(state, 0);
const behindAnother = async (scene) => {
  await loanAt('accepted', scene);
  return loanAt('requested', scene);
};

/** Each situation, with all that its owner and its borrower may do. */
// prettier-ignore
const table = [
  ['requested',                    at('requested'),                                'accept decline',                                              'cancel'],
  ['requested, item promised',     behindAnother,                                  'decline',                                                     'cancel'],
  ['requested, dates over',        aged('requested', 5),                           'decline',                                                     'cancel'],
  ['declined',                     after('requested', owner, 'decline'),           '',                                                            ''],
  ['cancelled',                    after('requested', borrower, 'cancel'),         '',                                                            ''],
  ['accepted',                     at('accepted'),                                 'cancel confirm-handoff',                                      'cancel confirm-handoff ask-extension'],
  ['accepted, owner confirmed',    after('accepted', owner, 'confirm-handoff'),    'cancel',                                                      'cancel confirm-handoff ask-extension'],
  ['accepted, borrower confirmed', after('accepted', borrower, 'confirm-handoff'), 'cancel confirm-handoff',                                      'cancel ask-extension'],
  ['accepted, extension asked',    after('accepted', borrower, 'ask-extension'),   'cancel confirm-handoff accept-extension decline-extension',   'cancel confirm-handoff'],
  ['handed off',                   at('handed_off'),                               'ask-back close incidents',                                    'start-return ask-extension incidents'],
  ['handed off, overdue',          aged('handed_off', 5),                          'ask-back close incidents',                                    'start-return ask-extension incidents'],
  ['handed off, extension asked',  after('handed_off', borrower, 'ask-extension'), 'accept-extension decline-extension ask-back close incidents', 'start-return incidents'],
  ['handed off, asked back',       after('handed_off', owner, 'ask-back'),         'close incidents',                                             'start-return ask-extension incidents'],
  ['handed off, incident open',    after('handed_off', owner, 'incidents'),        'ask-back close',                                              'start-return ask-extension'],
  ['returning',                    at('returning'),                                'confirm-return close incidents',                              'incidents'],
  ['returned',                     at('returned'),                                 'incidents',                                                   'incidents'],
  ['returned over a week ago',     aged('returned', 8),                            '',                                                            ''],
] as const;

describe.each(table)('%s', (situation, arrange, forOwner, forBorrower) => {
  const fresh = async () => arrange({ ...home, item: await itemIn(owner, [fold]) });

  test.each([
    ['owner', owner, forOwner],
    ['borrower', borrower, forBorrower],
  ])('`actions` lists exactly what the server takes from the %s', async (role, person, listed) => {
    const allowed = listed.split(' ').filter(Boolean);
    const loan = await fresh();
    const before = await person.call('getLoan', on(loan));
    expect(before.actions).toEqual(allowed);

    for (const action of loanAction.options.filter((other) => !allowed.includes(other))) {
      const repeated = action === 'confirm-handoff' && situation.includes(`${role} confirmed`);
      const { status } = await take(person, action, loan);
      expect(repeated ? [200] : [403, 409], action).toContain(status);
    }
    expect(await person.call('getLoan', on(loan))).toEqual(before);

    for (const [index, action] of allowed.entries()) {
      const { status } = await take(person, action, index === 0 ? loan : await fresh());
      expect(status, action).toBe(action === 'incidents' ? 201 : 200);
    }
  });
});

test('the wrong role gets 403, the wrong moment 409, and anyone else 404', async () => {
  const loan = await loanAt('requested', home);
  expect(await take(borrower, 'accept', loan)).toMatchObject({
    status: 403,
    body: { message: 'Only the owner can do that.' },
  });
  expect(await take(owner, 'confirm-return', loan)).toMatchObject({
    status: 409,
    body: { message: 'This request has not been accepted yet.' },
  });
  for (const action of loanAction.options) {
    expect((await take(stranger, action, loan)).status, action).toBe(404);
  }
});
