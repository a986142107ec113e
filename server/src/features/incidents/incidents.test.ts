import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { limits } from '@folds/contract';

import { asMember } from '../../../test/as-member';
import { fetchPhoto, uploadPhoto } from '../../../test/photos';
import { admit, alertKinds, loanAt, on, street } from '../../../test/scenes';
import { startWorld } from '../../../test/world';
import { DAY, MINUTE } from '../../platform/clock';

const world = await startWorld();

const report = { type: 'damaged', description: 'The chuck is bent.', proposal: 'repair' } as const;

const open = (person, loan, changes = {}) =>
  person.attempt('openIncident', { ...on(loan), body: { ...report, ...changes } });
const accept = (person, incident, proposalVersion = 1) =>
  person.attempt('acceptResolution', { ...on(incident), body: { proposalVersion } });
const propose = (person, incident, proposal = 'replace') =>
  person.attempt('proposeResolution', { ...on(incident), body: { proposal } });
const say = (person, incident, body = 'Sorry about that.') =>
  person.attempt('commentOnIncident', { ...on(incident), body: { body } });

const news = async (person) =>
  (await alertKinds(person)).filter((kind) => kind.startsWith('incident_'));
const needed = async (person) =>
  (await person.call('getHome')).actionNeeded.map(({ kind }) => kind);

async function damaged() {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  return { ...scene, loan, incident: (await open(scene.borrower, loan)).body };
}

async function agreed() {
  const scene = await damaged();
  await accept(scene.owner, scene.incident);
  return { ...scene, incident: (await accept(scene.borrower, scene.incident)).body };
}

test('opening proposes without accepting, and tells the other party', async () => {
  const { owner, borrower, loan, incident } = await damaged();
  expect(incident).toMatchObject({
    ...report,
    state: 'open',
    openedBy: borrower.id,
    itemName: 'Drill',
    ownerAccepted: false,
    borrowerAccepted: false,
    actions: ['comments', 'propose', 'accept'],
  });
  expect((await owner.call('listNotifications')).data[0]).toMatchObject({
    message: 'Ben opened an incident about Drill.',
    loanId: loan.id,
    incidentId: incident.id,
  });
  expect(await news(borrower)).toEqual([]);
  expect([await needed(owner), await needed(borrower)]).toEqual([['incident'], ['incident']]);
});

test('two accepts agree it, and it closes by itself a minute later', async () => {
  const { owner, borrower, incident } = await agreed();
  expect(incident).toMatchObject({ state: 'agreed', actions: ['comments', 'propose', 'close'] });
  await world.runJobs(/incidents/);
  expect((await owner.call('getIncident', on(incident))).state).toBe('agreed');

  world.clock.advance(MINUTE);
  expect(await owner.call('getIncident', on(incident))).toMatchObject({
    state: 'closed',
    actions: [],
  });
  expect((await propose(owner, incident)).status).toBe(409);
  expect((await say(owner, incident)).status).toBe(409);

  await world.runJobs(/incidents/);
  await world.runJobs(/incidents/);
  expect(await news(owner)).toEqual(['incident_opened', 'incident_agreed', 'incident_closed']);
  expect(await news(borrower)).toEqual(['incident_accepted', 'incident_closed']);
  expect(await needed(owner)).toEqual([]);
});

test('either party can close it sooner, but only once it is agreed', async () => {
  const { owner, borrower, incident } = await damaged();
  await accept(owner, incident);
  expect((await accept(owner, incident)).body).toMatchObject({
    state: 'open',
    ownerAccepted: true,
  });
  expect((await owner.attempt('closeIncident', on(incident))).status).toBe(409);

  await accept(borrower, incident);
  expect(await owner.call('closeIncident', on(incident))).toMatchObject({
    state: 'closed',
    closesAt: null,
  });
  expect((await borrower.call('closeIncident', on(incident))).state).toBe('closed');
  expect(await news(borrower)).toEqual(['incident_accepted', 'incident_closed']);
});

test('a new proposal resets both accepts, stops the closing, and outdates the old one', async () => {
  const { owner, borrower, incident } = await agreed();
  await propose(owner, incident);
  world.clock.advance(MINUTE);
  await world.runJobs(/incidents/);

  expect((await accept(borrower, incident, 1)).status).toBe(409);
  expect(await borrower.call('getIncident', on(incident))).toMatchObject({
    state: 'open',
    proposal: 'replace',
    proposedBy: owner.id,
    proposalVersion: 2,
    ownerAccepted: false,
    borrowerAccepted: false,
  });
  expect(await news(borrower)).toEqual(['incident_accepted', 'incident_proposed']);
});

test('an accept racing a new proposal never counts for the new one', async () => {
  const { owner, borrower, incident } = await damaged();
  for (let version = 1; version <= 10; version++) {
    await accept(owner, incident, version);
    const [accepted, proposed] = await Promise.all([
      accept(borrower, incident, version),
      propose(owner, incident),
    ]);
    expect([200, 409]).toContain(accepted.status);
    expect(proposed.status).toBe(200);
    expect(await owner.call('getIncident', on(incident))).toMatchObject({
      state: 'open',
      proposalVersion: version + 1,
      ownerAccepted: false,
      borrowerAccepted: false,
    });
  }
});

test('both parties comment, in order and as typed', async () => {
  const { owner, borrower, incident } = await damaged();
  await say(owner, incident, '  Is it the 12" <b>bit</b>? ');
  expect((await say(borrower, incident, ' ')).status).toBe(400);
  expect((await say(borrower, incident, 'x'.repeat(1001))).status).toBe(400);
  expect((await say(borrower, incident, 'Yes.')).body.comments).toMatchObject([
    { author: { displayName: 'Ada' }, body: 'Is it the 12" <b>bit</b>?' },
    { author: { displayName: 'Ben' }, body: 'Yes.' },
  ]);
  expect(await news(borrower)).toEqual(['incident_commented']);
});

test('each party has so many comments, even if they are sent at once', async () => {
  const { owner, borrower, incident } = await damaged();
  const allButOne = sql`insert into incident_comments (incident_id, body)
    select ${incident.id}, 'Again' from generate_series(2, ${limits.incidentComments})`;
  await asMember(world, owner, allButOne);
  const answers = await Promise.all([1, 2, 3].map(() => say(owner, incident)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  expect((await say(borrower, incident)).status).toBe(201);
});

test('a loan has one unresolved incident at a time, and can still complete', async () => {
  const { owner, borrower, loan, incident } = await agreed();
  expect((await open(owner, loan)).status).toBe(409);

  world.clock.advance(MINUTE);
  const both = await Promise.all([open(owner, loan), open(borrower, loan)]);
  expect(both.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await owner.call('getIncident', on(incident))).state).toBe('closed');

  await borrower.call('startReturn', on(loan));
  expect(await owner.call('confirmReturn', on(loan))).toMatchObject({
    state: 'returned',
    incident: { state: 'open' },
  });
});

test('it can be opened from the handoff until seven days after the return', async () => {
  const scene = await street(world);
  const early = await loanAt('returned', scene);
  const late = await loanAt('returned', scene);
  expect((await open(scene.owner, await loanAt('accepted', scene))).status).toBe(409);

  world.clock.advance(7 * DAY - MINUTE);
  expect((await open(scene.owner, early)).status).toBe(201);
  world.clock.advance(MINUTE);
  expect((await open(scene.owner, late)).status).toBe(409);
});

test('it holds up to four of the opener’s own photos, which only the two parties see', async () => {
  const scene = await street(world);
  const { owner, borrower, fold } = scene;
  const loan = await loanAt('handed_off', scene);
  const neighbour = await world.person('Cy');
  await admit(owner, fold, neighbour);
  const five = await Promise.all(Array.from({ length: 5 }, () => uploadPhoto(borrower)));
  const photoPaths = five.slice(1);

  expect((await open(borrower, loan, { photoPaths: five })).status).toBe(400);
  expect((await open(owner, loan, { photoPaths })).status).toBe(400);
  const { body: incident } = await open(borrower, loan, { photoPaths });
  expect(incident.photoPaths).toEqual(photoPaths);

  world.clock.advance(2 * DAY);
  await world.runJobs(/photo/);
  expect((await fetchPhoto(owner, photoPaths[0]!)).status).toBe(200);
  const refusals = await Promise.all([
    fetchPhoto(neighbour, photoPaths[0]!),
    neighbour.attempt('getIncident', on(incident)),
    neighbour.attempt('closeIncident', on(incident)),
    open(neighbour, loan),
    say(neighbour, incident),
    propose(neighbour, incident),
    accept(neighbour, incident),
  ]);
  expect(new Set(refusals.map(({ status }) => status))).toEqual(new Set([404]));
});

test('a lost incident lets the owner close the loan, which archives the item', async () => {
  const scene = await street(world);
  const loan = await loanAt('handed_off', scene);
  await open(scene.borrower, loan, { type: 'lost' });
  await scene.owner.call('closeLoan', { ...on(loan), body: { outcome: 'lost' } });
  expect((await scene.owner.call('getItem', on(scene.item))).status).toBe('archived');
});

test('an incident whose other party has left is read-only', async () => {
  const { owner, incident } = await damaged();
  await world.db
    .updateTable('incidents')
    .set({ memberLeft: true })
    .where('id', '=', incident.id)
    .execute();

  expect(await owner.call('getIncident', on(incident))).toMatchObject({
    state: 'open',
    actions: [],
  });
  for (const step of [say, propose, accept]) expect((await step(owner, incident)).status).toBe(409);
  expect(await needed(owner)).toEqual([]);
});

test('the database itself lets no party speak for the other', async () => {
  const { owner, borrower, incident } = await damaged();
  const asOwner = (statement) => asMember(world, owner, statement);
  const update = (changes) =>
    asOwner(sql`update incidents set ${changes} where id = ${incident.id}`);

  await expect(update(sql`borrower_accepted = true`)).rejects.toThrow('only for yourself');
  await expect(update(sql`owner_accepted = true, state = 'closed'`)).rejects.toThrow(
    'row-level security'
  );
  await expect(update(sql`proposed_by = ${borrower.id}`)).rejects.toThrow('permission denied');
  await expect(
    asOwner(sql`insert into incident_comments (incident_id, author_id, body)
      values (${incident.id}, ${borrower.id}, 'My fault.')`)
  ).rejects.toThrow('permission denied');

  await accept(borrower, incident);
  await update(sql`proposal = 'compensate', owner_accepted = true`);
  expect(await owner.call('getIncident', on(incident))).toMatchObject({
    state: 'open',
    borrowerAccepted: false,
  });
});
