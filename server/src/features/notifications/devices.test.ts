import { expect, test } from 'vitest';

import { signIn } from '@folds/contract';

import { createClient } from '../../../test/client';
import { admit, loanAt, on, street } from '../../../test/scenes';
import { signInAgain } from '../../../test/sign-in';
import { startWorld } from '../../../test/world';
import { DAY } from '../../platform/clock';

const world = await startWorld();

async function deviceOf(person, token = 'phone') {
  const device = await person.call('registerDevice', { body: { token, platform: 'android' } });
  return {
    ...device,
    poll: async () => (await person.call('pollAlerts', on(device))).alerts,
    acknowledge: async (ids) =>
      (await person.call('acknowledgeAlerts', { ...on(device), body: { ids } })).ids,
  };
}

test('an alert waits on each device until that device takes it, once', async () => {
  const scene = await street(world);
  const [phone, tablet] = [await deviceOf(scene.owner), await deviceOf(scene.owner, 'tablet')];
  expect(await phone.poll()).toEqual([]);
  await loanAt('requested', scene);

  const alerts = await phone.poll();
  expect(alerts).toMatchObject([{ kind: 'loan_requested', silent: false }]);
  expect(await phone.poll()).toEqual(alerts);

  const ids = [alerts[0].id];
  expect((await Promise.all([phone.acknowledge(ids), phone.acknowledge(ids)])).flat()).toEqual(ids);
  expect(await phone.poll()).toEqual([]);
  expect(await tablet.poll()).toEqual(alerts);
});

test('registering again keeps the id and whatever waits', async () => {
  const scene = await street(world);
  const { id } = await deviceOf(scene.owner);
  await loanAt('requested', scene);
  const again = await deviceOf(scene.owner);
  expect(again.id).toBe(id);
  expect(await again.poll()).toHaveLength(1);
});

test('a toggle silences its own kinds of alert, and the inbox still gets them', async () => {
  const scene = await street(world);
  const { owner } = scene;
  const phone = await deviceOf(owner);
  const ringing = async (off) => {
    const prefs = { requests: true, returns: true, incidents: true, [off]: false };
    await owner.call('putNotificationPrefs', { body: prefs });
    expect(await owner.call('getNotificationPrefs')).toEqual(prefs);
    return (await phone.poll()).filter(({ silent }) => !silent).map(({ kind }) => kind);
  };
  await admit(owner, scene.fold, await world.person('Dev'));
  await loanAt('returning', scene);

  expect(await ringing('requests')).toEqual(['loan_returning']);
  expect(await ringing('returns')).toEqual(['fold_joined', 'loan_handed_off']);
  expect((await owner.call('listNotifications')).data).toHaveLength(5);
  expect((await owner.call('getHome')).actionNeeded).toMatchObject([{ kind: 'return' }]);
});

test('an alert that was read elsewhere does not ring, and a week-old one is dropped', async () => {
  const scene = await street(world);
  const phone = await deviceOf(scene.owner);
  await loanAt('requested', scene);
  await scene.owner.call('readNotifications', { body: {} });
  expect(await phone.poll()).toMatchObject([{ silent: true }]);

  world.clock.advance(8 * DAY);
  await world.runJobs(/stale deliveries/);
  expect(await phone.poll()).toEqual([]);
});

test('an alert does not ring once its reader has taken a later step', async () => {
  const scene = await street(world);
  const phone = await deviceOf(scene.borrower);
  const loan = await loanAt('returning', scene);
  await scene.owner.call('confirmReturn', on(loan));
  expect(await phone.poll()).toMatchObject([
    { kind: 'loan_accepted', silent: true },
    { kind: 'loan_handoff_confirmed', silent: true },
    { kind: 'loan_returned', silent: false },
  ]);
});

test('a device is its owner’s alone, even when the next person brings the same token', async () => {
  const scene = await street(world);
  const { owner, borrower } = scene;
  const adas = await deviceOf(owner);
  const bens = await deviceOf(borrower);
  await loanAt('requested', scene);

  expect(await bens.poll()).toEqual([]);
  expect(await bens.acknowledge([(await adas.poll())[0].id])).toEqual([]);
  for (const route of ['pollAlerts', 'unregisterDevice'] as const) {
    expect((await borrower.attempt(route, on(adas))).status).toBe(404);
  }
  expect(await adas.poll()).toHaveLength(1);
});

test('a device is forgotten when it unregisters or signs out', async () => {
  const ada = await world.person();
  const phone = await deviceOf(ada);
  await ada.call('unregisterDevice', on(phone));
  expect((await ada.attempt('pollAlerts', on(phone))).status).toBe(404);

  const elsewhere = createClient(await signInAgain(world, ada.username));
  const tablet = await deviceOf(elsewhere, 'tablet');
  await elsewhere.inject({ method: 'DELETE', url: signIn.sessionPath });
  expect((await ada.attempt('pollAlerts', on(tablet))).status).toBe(404);
});

test('the twenty-first device pushes out the one that has been idle longest', async () => {
  const ada = await world.person();
  const devices = [];
  for (let number = 0; number < 21; number++) {
    world.clock.advance(1000);
    devices.push(await deviceOf(ada, `device-${number}`));
  }
  expect((await ada.attempt('pollAlerts', on(devices[0]))).status).toBe(404);
  expect(await devices[1].poll()).toEqual([]);

  await Promise.all([...'abcdefghijkl'].map((token) => deviceOf(ada, token)));
  const kept = world.db.selectFrom('deviceTokens').select('id').where('userId', '=', ada.id);
  expect(await kept.execute()).toHaveLength(20);
});
