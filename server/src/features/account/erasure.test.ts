import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { fetchPhoto, uploadPhoto } from '../../../test/photos';
import { admit, dayIn, foldOf, itemIn, on } from '../../../test/scenes';
import { startWorld } from '../../../test/world';

const world = await startWorld();

/** Every row of every table, as text. The catalogue names them, so a new table is never missed. */
async function dump() {
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(world.db);
  const lines: string[] = [];
  for (const { name } of tables) {
    const { rows } = await sql<{ line: string }>`
      select whole::text as line from ${sql.table(name)} whole`.execute(world.db);
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines;
}

async function storedPhotos() {
  const files = await readdir(path.join(world.config.dataDir, 'photos'), { recursive: true });
  const ids = files.flatMap((file) => /[\da-f-]{36}/.exec(file) ?? []);
  return new Set(ids.map((id) => `/media/${id}`));
}

/** Someone who sends an Idempotency-Key with each change, as the app does. */
async function appUser(name, timeZone?) {
  const person = await world.person(name, timeZone);
  const call: typeof person.call = (route, request) =>
    person.call(route, { ...request, headers: { 'idempotency-key': randomUUID() } } as never);
  return { ...person, call };
}

// All that Zed types starts with "gone" or "kept", and all that Ben types with "bens".
const zed = await appUser('gone-name', 'Pacific/Chatham');
const ben = await appUser('bens-name');
const photos = { gone: [] as string[], kept: [] as string[] };

async function upload(fate: keyof typeof photos) {
  const photo = await uploadPhoto(zed);
  photos[fate].push(photo);
  return photo;
}

async function zedLists(fold, fate: keyof typeof photos, what) {
  const text = { name: `${fate}-${what}`, careNote: `${fate}-care` };
  const body = { ...text, photoPath: await upload(fate), foldIds: [fold.id] };
  return zed.call('createItem', { body });
}

const noteBy = (person) => `${person === zed ? 'gone' : 'bens'}-note`;

async function lend(item, fold, owner, borrower) {
  const dates = { fromDate: dayIn(world, 2), untilDate: dayIn(world, 3) };
  const body = { itemId: item.id, foldId: fold.id, ...dates, message: `${noteBy(borrower)}-ask` };
  const loan = await borrower.call('requestLoan', { body });
  for (const [person, step] of [
    [owner, 'acceptLoan'],
    [owner, 'confirmHandoff'],
    [borrower, 'confirmHandoff'],
    [borrower, 'startReturn'],
    [owner, 'confirmReturn'],
  ]) {
    await person.call(step, { ...on(loan), body: { note: noteBy(person) } });
  }
  return loan;
}

async function offerToBen(item, fold) {
  await zed.call('startPassAlong', { ...on(item), body: { foldId: fold.id } });
  await ben.call('claimItem', on(item));
  await zed.call('chooseClaimant', { ...on(item), body: { claimantId: ben.id } });
  await zed.call('confirmPassAlong', on(item));
}

await zed.call('updateMe', { body: { avatarPath: await upload('gone') } });
await zed.call('registerDevice', { body: { token: 'gone-device', platform: 'ios' } });
await zed.call('putNotificationPrefs', {
  body: { requests: false, returns: true, incidents: true },
});
await upload('gone');

// A Fold that is renamed and lives on, with loans both ways, an incident and a trip.
const street = await foldOf(zed, [ben], { name: 'gone-first-name' });
const ladder = await itemIn(ben, [street], 'bens-ladder');
const borrowed = await lend(ladder, street, ben, zed);
await zed.call('updateFold', { ...on(street), body: { name: 'kept-street' } });
const lent = await lend(await zedLists(street, 'gone', 'saw'), street, zed, ben);
const incident = await zed.call('openIncident', {
  ...on(borrowed),
  body: {
    type: 'damaged',
    description: 'kept-description',
    photoPaths: [await upload('gone')],
    proposal: 'repair',
  },
});
await zed.call('commentOnIncident', { ...on(incident), body: { body: 'kept-comment' } });
await ben.call('commentOnIncident', { ...on(incident), body: { body: 'bens-comment' } });
const trip = await zed.call('createTrip', {
  body: { name: 'gone-trip', startDate: dayIn(world, 2), endDate: dayIn(world, 3) },
});
await zed.call('putTripItem', { params: { id: trip.id, loanId: borrowed.id } });

// One item passed along, one still on offer, and one deleted in the middle of its offer.
const tent = await zedLists(street, 'kept', 'tent');
await offerToBen(tent, street);
await ben.call('confirmPassAlong', { ...on(tent), body: { foldIds: [street.id] } });
await offerToBen(await zedLists(street, 'gone', 'pram'), street);
const cot = await zedLists(street, 'gone', 'cot');
await lend(cot, street, zed, ben);
await offerToBen(cot, street);
await zed.call('deleteItem', on(cot));

// One Fold that ends with the account, and one that its next admin deleted.
const club = await foldOf(zed, [ben], { name: 'gone-club' });
await lend(await itemIn(ben, [club], 'bens-oars'), club, ben, zed);
await zed.call('removeMember', { params: { id: club.id, userId: ben.id } });
const choir = await foldOf(zed, [ben], { name: 'gone-choir' });
await zed.call('leaveFold', on(choir));
await admit(ben, choir, await appUser('Cy'));
await ben.call('deleteFold', on(choir));

const before = await dump();
const photosBefore = await storedPhotos();
await zed.call('deleteMe');
const after = await dump();

const wordsIn = (lines: string[], prefix) =>
  new Set(lines.join().match(new RegExp(`${prefix}-[a-z-]+`, 'g')));

test('no table holds anything that the person typed, beyond what others still need', () => {
  const typed = new RegExp(`gone-|${zed.username}|Pacific/Chatham`);
  expect(wordsIn(before, 'gone').size).toBe(12);
  expect(after.filter((line) => typed.test(line))).toEqual([]);
  expect(wordsIn(after, 'kept')).toEqual(wordsIn(before, 'kept'));
});

test('their id is left only in shared history', () => {
  const tables = after.filter((line) => line.includes(zed.id)).map((line) => line.split(' ')[0]);
  expect([...new Set(tables)].sort()).toEqual([
    ...['incident_comments', 'incidents', 'invites', 'loan_events', 'loans'],
    ...['notifications', 'users'],
  ]);
});

test('their photos are gone from the store, but for the one that was passed along', async () => {
  expect([...photosBefore]).toEqual(expect.arrayContaining(photos.gone));
  const expected = [...photosBefore].filter((photo) => !photos.gone.includes(photo));
  expect(await storedPhotos()).toEqual(new Set(expected));
  expect(await fetchPhoto(ben, tent.photoPath)).toMatchObject({ status: 200 });
});

test('the other person loses none of their own words, and every screen still reads', async () => {
  expect(wordsIn(after, 'bens')).toEqual(wordsIn(before, 'bens'));
  expect(await ben.call('getLoan', on(lent))).toMatchObject({
    itemName: 'Removed item',
    itemPhotoPath: null,
    foldName: 'kept-street',
    message: 'bens-note-ask',
  });
  expect(await ben.call('getIncident', on(incident))).toMatchObject({
    photoPaths: [],
    comments: [{ body: 'kept-comment', author: { displayName: 'Former member' } }, {}],
  });
  const { data: inbox } = await ben.call('listNotifications');
  expect(inbox.map(({ message }) => message)).toContain('You were removed from a Fold.');
});
