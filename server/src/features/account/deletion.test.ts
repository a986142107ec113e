import { expect, test } from 'vitest';

import { deletionRefusal } from '@folds/contract';

import { alertKinds, foldOf, itemIn, loanAt, on, street } from '../../../test/scenes';
import { injected, PASSWORD, signInAgain, signUp } from '../../../test/sign-in';
import { refreshTokens, signInOnPages } from '../../../test/sign-in-pages';
import { startWorld } from '../../../test/world';
import { DAY, MINUTE } from '../../platform/clock';

const world = await startWorld();

const formerMember = { displayName: 'Former member', avatarPath: null };
const damage = { type: 'damaged', description: 'The chuck is bent.', proposal: 'repair' } as const;

test.each(['handed_off', 'returning'] as const)(
  'a loan that is %s stops both parties, is listed, and nothing changes',
  async (state) => {
    const scene = await street(world);
    const out = await loanAt(state, scene);
    const asked = await loanAt('requested', scene);

    for (const person of [scene.owner, scene.borrower]) {
      const { status, body } = await person.attempt('deleteMe');
      expect(status).toBe(409);
      expect(deletionRefusal.parse(body)).toMatchObject({
        code: 'loans_open',
        loans: [{ id: out.id, itemName: 'Drill', state }],
      });
      expect(await person.call('getLoan', on(asked))).toMatchObject({ state: 'requested' });
    }
  }
);

test.each([
  ['requested', 'owner', 'borrower'],
  ['accepted', 'owner', 'borrower'],
  ['requested', 'borrower', 'owner'],
  ['accepted', 'borrower', 'owner'],
] as const)('a loan that is %s is cancelled when its %s goes', async (state, going, staying) => {
  const scene = await street(world);
  const loan = await loanAt(state, scene);
  await scene[going].call('deleteMe');

  expect(await scene[staying].call('getLoan', on(loan))).toMatchObject({
    state: 'cancelled',
    [going]: formerMember,
    itemName: going === 'owner' ? 'Removed item' : 'Drill',
    actions: [],
  });
  const alerts = await alertKinds(scene[staying]);
  expect(alerts.filter((kind) => kind === 'loan_cancelled')).toHaveLength(1);
  const { data: grid } = await scene[staying].call('listFoldItems', on(scene.fold));
  expect(grid).toMatchObject(going === 'owner' ? [] : [{ availability: 'available' }]);
});

test('a past borrower reads "Former member" in the owner’s history and old alerts', async () => {
  const scene = await street(world);
  await loanAt('returned', scene);
  await scene.borrower.call('deleteMe');

  const history = await scene.owner.call('listItemLoans', on(scene.item));
  expect(history.data).toMatchObject([
    { state: 'returned', borrower: formerMember, itemName: 'Drill', foldName: 'Maple Street' },
  ]);
  const { data: inbox } = await scene.owner.call('listNotifications');
  expect(inbox.map(({ message }) => message)).toContain('Former member asked to borrow Drill.');
});

test('the longest-standing member takes over a Fold whose admin goes', async () => {
  const [ada, ben, cy] = [await world.person(), await world.person(), await world.person()];
  const fold = await foldOf(ada, [ben, cy]);
  await ada.call('deleteMe');
  expect((await cy.call('listMembers', on(fold))).data).toMatchObject([
    { userId: ben.id, role: 'admin' },
    { userId: cy.id, role: 'member' },
  ]);
});

test('every device is signed out at once, and the username makes a new, empty account', async () => {
  const ada = await world.person();
  await itemIn(ada, [await foldOf(ada)]);
  const tablet = await signInOnPages(injected(world), {
    username: ada.username,
    password: PASSWORD,
  });
  await ada.call('deleteMe', { headers: { 'idempotency-key': 'goodbye' } });

  expect(await ada.attempt('getMe')).toMatchObject({ status: 401 });
  expect(await ada.attempt('deleteMe')).toMatchObject({ status: 401 });
  const headers = { authorization: `Bearer ${tablet.access_token}` };
  expect((await world.server.app.inject({ url: '/home', headers })).statusCode).toBe(401);
  expect((await refreshTokens(injected(world), tablet.refresh_token)).status).toBe(400);
  await expect(signInAgain(world, ada.username)).rejects.toThrow('do not match');

  const newcomer = await signUp(world, ada.username);
  const me = (await newcomer({ url: '/me' })).json();
  expect(me).toMatchObject({ username: ada.username, displayName: null });
  expect(me.id).not.toBe(ada.id);
  expect((await newcomer({ url: '/items' })).json().data).toEqual([]);
});

test('an offer ends with its owner, and a claim with its claimant', async () => {
  const { owner, borrower, fold, item } = await street(world);
  const cy = await world.person('Cy');
  await cy.call('joinFold', { body: await owner.call('createInvite', on(fold)) });
  await owner.call('startPassAlong', { ...on(item), body: { foldId: fold.id } });
  for (const claimant of [borrower, cy]) await claimant.call('claimItem', on(item));

  await borrower.call('deleteMe');
  expect((await owner.call('listClaims', on(item))).data).toMatchObject([{ claimantId: cy.id }]);
  await owner.call('deleteMe');
  expect((await alertKinds(cy)).filter((kind) => kind === 'pass_ended')).toHaveLength(1);
});

async function incidentAgreedBy(...roles) {
  const scene = await street(world);
  const loan = await loanAt('returned', scene);
  const incident = await scene.borrower.call('openIncident', { ...on(loan), body: damage });
  for (const role of roles) {
    await scene[role].call('acceptResolution', { ...on(incident), body: { proposalVersion: 1 } });
  }
  return { ...scene, incident };
}

test.each([[[]], [['borrower']], [['owner', 'borrower']]])(
  'an unresolved incident accepted by %j turns read-only and never closes',
  async (roles) => {
    const { owner, borrower, incident } = await incidentAgreedBy(...roles);
    await borrower.call('deleteMe');
    world.clock.advance(DAY);
    await world.runJobs(/incident/);

    expect(await owner.call('getIncident', on(incident))).toMatchObject({
      state: 'open',
      memberLeft: true,
      description: damage.description,
      borrower: formerMember,
      actions: [],
    });
    expect(JSON.stringify(await owner.call('getHome'))).not.toContain(incident.id);
  }
);

test('an incident that was agreed over a minute ago stays closed', async () => {
  const { owner, borrower, incident } = await incidentAgreedBy('owner', 'borrower');
  world.clock.advance(2 * MINUTE);
  await borrower.call('deleteMe');
  expect(await owner.call('getIncident', on(incident))).toMatchObject({
    state: 'closed',
    memberLeft: false,
  });
});
