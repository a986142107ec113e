import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { uploadPhoto } from '../photos';
import { dayIn, on } from '../scenes';
import { startWorld } from '../world';

import { oneOfEverything, twoOutsiders } from './scene';

const world = await startWorld();
const { people, fold, item, tent, loan, incident, trip, device } = await oneOfEverything(world);
const { owner, member, admin } = people;
let outsiders = await twoOutsiders(world, admin, fold);

const { avatarPath } = await owner.call('updateMe', {
  body: { avatarPath: await uploadPhoto(owner) },
});
const { alerts } = await member.call('pollAlerts', on(device));
const cursorAt = (id) => Buffer.from(JSON.stringify([item.createdAt, id])).toString('base64url');

/** Each kind of thing that a request can name, with real ones that no outsider may see. */
const hidden = {
  fold: [fold.id],
  person: [member.id, owner.id],
  item: [item.id, tent.id],
  loan: [loan.id],
  incident: [incident.id],
  trip: [trip.id],
  device: [device.id],
  alert: [alerts[0].id],
  photo: [item.photoPath, incident.photoPaths[0], avatarPath, await uploadPhoto(owner)],
  search: [tent.name],
  cursor: [cursorAt(item.id)],
};
const firstHidden = Object.fromEntries(
  Object.entries(hidden).map(([kind, [first]]) => [kind, kind === 'cursor' ? undefined : first])
);
const missing = (kind) =>
  ({ photo: `/media/${randomUUID()}`, cursor: cursorAt(randomUUID()) })[kind] ?? randomUUID();

/** The kind that each field names. A path's `{id}` goes by the word before it. */
const kinds = {
  ...{ folds: 'fold', foldId: 'fold', foldIds: 'fold', userId: 'person', claimantId: 'person' },
  ...{ items: 'item', itemId: 'item', itemIds: 'item', loans: 'loan', loanId: 'loan' },
  ...{ incidents: 'incident', incidentId: 'incident', trips: 'trip', devices: 'device' },
  ...{ media: 'photo', photoPath: 'photo', photoPaths: 'photo', avatarPath: 'photo' },
  ...{ ids: 'alert', q: 'search', cursor: 'cursor' },
};

/** The fields that name nothing, each with a value that passes validation. */
const [soon, later] = [dayIn(world, 1), dayIn(world, 9)];
const fillers = {
  ...{ name: 'Name', displayName: 'Name', kind: 'other', timeZone: 'UTC', code: 'AB23CD45' },
  ...{ careNote: 'Text', message: 'Text', note: 'Text', description: 'Text', body: 'Text' },
  ...{ fromDate: soon, untilDate: later, startDate: soon, endDate: later, packed: true },
  ...{ type: 'lost', outcome: 'back', proposal: 'repair', proposalVersion: 1 },
  ...{ requests: true, returns: true, incidents: true, token: 'b', platform: 'ios' },
  ...{ limit: '50', available: 'false', archived: 'false', tab: 'history', size: 'thumb' },
};
const reportFillers = { kind: 'crash', platform: 'ios', appVersion: '1.0.0' };

/** Every field that an operation takes, wherever it travels. */
function fieldsOf(path, { parameters = [], requestBody }) {
  const body = requestBody?.content['application/json'].schema;
  const inBody = (body ? (body.oneOf ?? body.anyOf ?? [body]) : []).flatMap(({ properties }) =>
    Object.entries(properties).map(([name, schema]) => ({ name, in: 'body', schema }))
  );
  return [...parameters, ...inBody].map(({ name, in: place, schema }) => {
    const word = name === 'id' ? /(\w+)\/\{id\}/.exec(path)[1] : name;
    // A field of closed values, numbers or flags has no room for an id.
    const isClosed = 'enum' in schema || 'const' in schema || /bool|int/.test(schema.type);
    const kind = place === 'path' || !isClosed ? kinds[word] : undefined;
    const isKnown = Boolean(kind) || isClosed || name in { ...fillers, ...reportFillers };
    return { name, place, kind, isKnown, isList: schema.type === 'array' };
  });
}

const { paths } = (await world.server.app.inject('/openapi.json')).json();
const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, about]) => ({ method: method.toUpperCase(), path, about }))
);
const guarded = operations.filter(({ about }) => about.security);

/** Sends `named[kind]` in each field that names a record. */
async function answerTo(person, { method, path, about }, named) {
  const parts = { path: {}, query: {}, body: path === '/diagnostics' ? reportFillers : {} };
  for (const { name, place, kind, isList } of fieldsOf(path, about)) {
    const value = kind ? named[kind] : (parts[place][name] ?? fillers[name]);
    if (value !== undefined) parts[place][name] = isList ? [value] : value;
  }
  const url = path.replace(/\{(\w+)\}/g, (_, name) => parts.path[name].replace('/media/', ''));
  const payload = about.requestBody && parts.body;
  const { statusCode, body } = await person.inject({ method, url, query: parts.query, payload });
  return { statusCode, body };
}

const secrets = ['person', 'item', 'loan', 'incident', 'trip', 'device', 'alert', 'photo'].flatMap(
  (kind) => hidden[kind]
);

const membersView = () =>
  Promise.all([
    member.call('getHome'),
    member.call('listFoldItems', on(fold)),
    member.call('getLoan', on(loan)),
    member.call('getIncident', on(incident)),
    member.call('getTrip', on(trip)),
    member.call('pollAlerts', on(device)),
  ]);
const before = await membersView();

test('only the sign-in routes and the health check answer without a token', async () => {
  const open = operations.filter(({ about }) => !about.security).map(({ path }) => path);
  const signIn = ['authorize', 'session', 'revoke', 'password', 'reset'].map((at) => `/auth/${at}`);
  expect(new Set(open)).toEqual(new Set([...signIn, '/health']));
  for (const { method, path } of guarded) {
    const url = path.replace(/\{\w+\}/g, item.id);
    expect((await world.server.app.inject({ method, url })).statusCode, path).toBe(401);
  }
});

test.each(guarded.map((operation) => [operation.method, operation.path, operation]))(
  '%s %s treats hidden and missing alike',
  async (_method, _path, operation) => {
    const fields = fieldsOf(operation.path, operation.about);
    const unknown = fields.filter(({ isKnown }) => !isKnown).map(({ name }) => name);
    expect(unknown, 'Add each new field to `kinds` or to `fillers`').toEqual([]);
    const kindsNamed = [...new Set(fields.flatMap(({ kind }) => kind ?? []))];

    for (const { person, own } of outsiders) {
      if (kindsNamed.length === 0) {
        const { statusCode, body } = await answerTo(person, operation, {});
        expect(statusCode, body).toBeLessThan(500);
        expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);
      }
      // The other fields name the outsider's own records, so that each one's check is reached,
      // and then the hidden records that go with it.
      const others = kindsNamed.length > 1 ? [own, firstHidden] : [own];
      for (const [kind, rest] of kindsNamed.flatMap((kind) => others.map((rest) => [kind, rest]))) {
        const send = (value) => answerTo(person, operation, { ...rest, [kind]: value });
        const expected = await send(missing(kind));
        if (kind !== 'cursor') expect(expected.body, 'It fails validation').not.toMatch('fields');
        if (fields.some((field) => field.name === 'id' && field.kind === kind)) {
          expect(expected.statusCode).toBe(404);
        }
        expect(secrets.filter((secret) => expected.body.includes(secret))).toEqual([]);
        for (const value of hidden[kind]) expect(await send(value), kind).toEqual(expected);
      }
    }

    const hasLeft = (await outsiders[0].person.attempt('getMe')).status === 401;
    if (hasLeft) outsiders = await twoOutsiders(world, admin, fold);
  }
);

test('nothing that the outsiders sent changed anything for a member', async () => {
  expect(await membersView()).toEqual(before);
});
