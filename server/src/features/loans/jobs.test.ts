import { expect, test } from 'vitest';

import { loanAt, on, street } from '../../../test/scenes';
import { onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';
import { MINUTE } from '../../platform/clock';
import { createServer } from '../../server';

import { sendReminders } from './jobs';

const world = await startWorld();

/** A loan that is handed off at `now`, to a borrower in `timeZone`. */
async function lentUntil(untilDate, now, timeZone = 'UTC') {
  world.clock.set(now);
  const scene = await street(world);
  await scene.borrower.call('updateMe', { body: { timeZone } });
  const loan = await loanAt('handed_off', scene, { untilDate });

  /** Each reminder so far, with the minute at which it went out. */
  async function reminders(person = scene.borrower) {
    const { data } = await person.call('listNotifications');
    return data
      .filter(({ kind }) => kind === 'loan_overdue' || kind === 'loan_due_tomorrow')
      .map(({ kind, at }) => `${new Date(at).toISOString().slice(5, 16)} ${kind.slice(5)}`)
      .reverse();
  }
  return { ...scene, loan, reminders };
}

async function runAt(...times) {
  for (const time of times) {
    world.clock.set(time);
    await world.runJobs(/send reminders/);
  }
}

/** Runs the job on every half hour from one midnight to another. */
async function runThrough(from, until) {
  for (let time = Date.parse(from); time < Date.parse(until); time += 30 * MINUTE) {
    await runAt(new Date(time).toISOString());
  }
}

test('reminders keep to 09:00 as the clocks go forward, and stop after three', async () => {
  const { reminders, owner } = await lentUntil(
    '2027-03-12',
    '2027-03-09T18:00Z',
    'America/New_York'
  );
  await runThrough('2027-03-11', '2027-03-18');
  expect(await reminders()).toEqual([
    '03-11T14:00 due_tomorrow',
    '03-13T14:00 overdue',
    '03-14T13:00 overdue',
    '03-15T13:00 overdue',
  ]);
  expect(await reminders(owner)).toEqual([]);
});

test('reminders keep to 09:00 in a half-hour zone as its clocks go back', async () => {
  const { reminders } = await lentUntil('2027-04-02', '2027-03-31T01:00Z', 'Australia/Adelaide');
  await runThrough('2027-03-31T02:00Z', '2027-04-05');
  expect(await reminders()).toEqual([
    '03-31T22:30 due_tomorrow',
    '04-02T22:30 overdue',
    '04-03T23:30 overdue',
    '04-04T23:30 overdue',
  ]);
});

test('a restart neither repeats a reminder nor forgets the next', async () => {
  const { reminders } = await lentUntil('2027-05-01', '2027-05-01T12:00Z');
  await runAt('2027-05-02T09:00Z');
  await world.restart();
  await runAt('2027-05-02T09:01Z', '2027-05-03T09:00Z');
  expect(await reminders()).toEqual(['05-02T09:00 overdue', '05-03T09:00 overdue']);
});

test('downtime brings no burst, no stale "due tomorrow" and nothing before 09:00', async () => {
  const { reminders } = await lentUntil('2027-06-04', '2027-06-01T12:00Z');
  await runAt('2027-06-10T03:00Z', '2027-06-10T03:01Z');
  expect(await reminders()).toEqual([]);
  await runAt('2027-06-10T09:00Z', '2027-06-14T15:00Z', '2027-06-14T15:01Z');
  expect(await reminders()).toEqual(['06-10T09:00 overdue', '06-14T15:00 overdue']);
});

test('starting the return stops the reminders', async () => {
  const { reminders, borrower, loan } = await lentUntil('2027-07-01', '2027-07-01T12:00Z');
  await runAt('2027-07-02T09:00Z');
  await borrower.call('startReturn', on(loan));
  await runAt('2027-07-03T09:00Z');
  expect(await reminders()).toEqual(['07-02T09:00 overdue']);
});

test('an extension moves the reminders, and does not reset their cap', async () => {
  const { reminders, owner, borrower, loan } = await lentUntil('2027-08-01', '2027-08-01T12:00Z');
  await runAt('2027-08-02T09:00Z', '2027-08-03T09:00Z');
  await borrower.call('askExtension', { ...on(loan), body: { untilDate: '2027-08-06' } });
  await owner.call('acceptExtension', on(loan));
  await runAt(...[4, 5, 6, 7, 8, 9].map((day) => `2027-08-0${day}T09:00Z`));
  expect((await reminders()).slice(2)).toEqual(['08-05T09:00 due_tomorrow', '08-07T09:00 overdue']);
});

test('reminders follow the borrower to another zone, still one a day', async () => {
  const { reminders, borrower } = await lentUntil('2027-09-01', '2027-09-01T12:00Z');
  await runAt('2027-09-02T09:00Z');
  await borrower.call('updateMe', { body: { timeZone: 'America/Los_Angeles' } });
  await runThrough('2027-09-02T09:30Z', '2027-09-04');
  expect(await reminders()).toEqual(['09-02T09:00 overdue', '09-03T16:00 overdue']);
});

test('a reminder that is due survives a change of zone made before the job runs', async () => {
  const { reminders, borrower } = await lentUntil('2027-10-03', '2027-10-01T12:00Z');
  world.clock.set('2027-10-02T09:00:10Z');
  await borrower.call('updateMe', { body: { timeZone: 'Europe/Berlin' } });
  await runAt('2027-10-02T09:01Z');
  expect(await reminders()).toEqual(['10-02T09:01 due_tomorrow']);
});

test.runIf(onPostgres)('two servers send each reminder once', async () => {
  const { reminders } = await lentUntil('2027-11-01', '2027-11-01T12:00Z');
  const second = await createServer(world.config, world.clock);
  for (const day of [2, 3, 4, 5]) {
    world.clock.set(`2027-11-0${day}T09:00Z`);
    const servers = [world.server, second, world.server, second];
    await Promise.all(servers.map(({ context }) => sendReminders.run(context)));
  }
  await second.app.close();
  expect(await reminders()).toEqual([2, 3, 4].map((day) => `11-0${day}T09:00 overdue`));
});
