import { describe, expect, test } from 'vitest';

import { crowd, dayIn, foldOf, itemIn, on, onMember, rolesIn } from '../../../test/scenes';
import { onPostgres } from '../../../test/storage';
import { startWorld } from '../../../test/world';

// The embedded database has one connection, so nothing can race on it.
describe.runIf(onPostgres)('at the same moment', async () => {
  if (!onPostgres) return;
  const world = await startWorld();
  const people = await crowd(world, 65);
  const [ada, ben, cy, dee] = people;

  const statuses = async (...attempts: Promise<{ status: number }>[]) =>
    (await Promise.all(attempts)).map(({ status }) => status);
  const codeOf = async (fold) => ({ body: (await ada.call('getInvite', on(fold)))! });
  const rowsOf = (table: 'memberships' | 'invites' | 'itemVisibility', { id }) =>
    world.db.selectFrom(table).select('foldId').where('foldId', '=', id).execute();

  /** A race is run several times, as it can fall out either way. */
  const race = (name: string, run: () => Promise<void>) => test(name, { repeats: 5 }, run);

  test('twenty people joining a Fold of 45 leave exactly 50', async () => {
    const fold = await foldOf(ada, people.slice(1, 45));
    const entry = await codeOf(fold);
    const answers = await statuses(
      ...people.slice(45).map((one) => one.attempt('joinFold', entry))
    );
    expect(answers.sort()).toEqual([...Array(5).fill(200), ...Array(15).fill(409)]);
    expect(await rowsOf('memberships', fold)).toHaveLength(50);
  });

  race('the admin and the successor leaving leave exactly one admin', async () => {
    const fold = await foldOf(ada, [ben, cy, dee]);
    const leaving = [ada, ben].map((one) => one.attempt('leaveFold', on(fold)));
    expect(await statuses(...leaving)).toEqual([204, 204]);
    expect(await rolesIn(dee, fold)).toEqual([
      `${cy.displayName} admin`,
      `${dee.displayName} member`,
    ]);
  });

  race('everyone leaving deletes the Fold', async () => {
    const fold = await foldOf(ada, [ben, cy, dee]);
    const leaving = [ada, ben, cy, dee].map((one) => one.attempt('leaveFold', on(fold)));
    expect(await statuses(...leaving)).toEqual([204, 204, 204, 204]);
    expect(
      await world.db.selectFrom('folds').select('id').where('id', '=', fold.id).execute()
    ).toEqual([]);
  });

  race('joining while the Fold is deleted leaves nothing behind', async () => {
    const fold = await foldOf(ada);
    const entry = await codeOf(fold);
    const joining = people.slice(10, 16).map((one) => one.attempt('joinFold', entry));
    const [deleted, ...joined] = await statuses(ada.attempt('deleteFold', on(fold)), ...joining);
    expect(deleted).toBe(204);
    for (const status of joined) expect([200, 404]).toContain(status);
    expect([...(await rowsOf('memberships', fold)), ...(await rowsOf('invites', fold))]).toEqual(
      []
    );
  });

  race('handing over to someone who is leaving leaves an admin who is a member', async () => {
    const fold = await foldOf(ada, [ben]);
    const [handed, left] = await statuses(
      ada.attempt('handOverFold', { ...on(fold), body: { userId: ben.id } }),
      ben.attempt('leaveFold', on(fold))
    );
    expect([200, 404]).toContain(handed);
    expect(left).toBe(204);
    expect(await rolesIn(ada, fold)).toEqual([`${ada.displayName} admin`]);
  });

  race('two new codes leave one that works', async () => {
    const fold = await foldOf(ada);
    const made = await Promise.all([1, 2].map(() => ada.call('createInvite', on(fold))));
    const tried = await statuses(...made.map((body) => people[20].attempt('joinFold', { body })));
    expect(tried.sort()).toEqual([200, 410]);
  });

  race('sharing and asking while being removed leave neither behind', async () => {
    const [fold, own] = [await foldOf(ada, [ben]), await foldOf(ben)];
    const [drill, tent] = [await itemIn(ada, [fold]), await itemIn(ben, [own])];
    const dates = { fromDate: dayIn(world, 1), untilDate: dayIn(world, 2) };
    const answers = await statuses(
      ben.attempt('shareItems', { ...on(fold), body: { itemIds: [tent.id] } }),
      ben.attempt('requestLoan', { body: { itemId: drill.id, foldId: fold.id, ...dates } }),
      ada.attempt('removeMember', onMember(fold, ben))
    );
    expect(Math.max(...answers)).toBeLessThan(500);
    expect((await ada.attempt('getItem', on(tent))).status).toBe(404);
    expect((await ada.call('getHome')).actionNeeded).toEqual([]);
  });
});
