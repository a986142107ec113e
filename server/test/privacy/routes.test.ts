import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { dayIn } from '../scenes';
import { startWorld } from '../world';

import { oneOfEverything } from './scene';

const world = await startWorld();
const { people, fold, item, tent, loan, incident, trip, device } = await oneOfEverything(world);

const real = {
  folds: fold.id,
  members: people.member.id,
  items: item.id,
  loans: loan.id,
  incidents: incident.id,
  trips: trip.id,
  devices: device.id,
  media: item.photoPath.split('/').at(-1),
};
const madeUp = Object.fromEntries(Object.keys(real).map((kind) => [kind, randomUUID()]));

/** Every field that any route takes, so that no request stops at validation. */
const bodyWith = (ids) => ({
  ...{ userId: ids.members, claimantId: ids.members, itemId: ids.items, itemIds: [ids.items] },
  ...{ foldId: ids.folds, foldIds: [ids.folds], photoPath: `/media/${ids.media}`, ids: [] },
  ...{ name: 'Name', description: 'Text', body: 'Text', type: 'lost', outcome: 'back' },
  ...{ proposal: 'repair', proposalVersion: 1 },
  ...{ fromDate: dayIn(world, 1), untilDate: dayIn(world, 9) },
});

const { paths } = (await world.server.app.inject('/openapi.json')).json();
const routesThatTakeIds = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations)
    .filter(
      ([, { requestBody }]) => path.includes('{') || /Ids?"/.test(JSON.stringify(requestBody))
    )
    .map(([method]) => [method.toUpperCase(), path])
    // It marks the caller's own alerts about a loan, so it has nothing to hide or to refuse.
    .filter(() => path !== '/notifications/read')
);

async function answerTo(person, method, path, ids) {
  const url = path
    .replace('{loanId}', ids.loans)
    .replace(/(\w+)\/\{\w+\}/g, (_, kind) => `${kind}/${ids[kind]}`);
  expect(url, 'Give this test a real id for the new kind of record').not.toContain('undefined');
  const payload = ['GET', 'DELETE'].includes(method) ? undefined : bodyWith(ids);
  const { statusCode, body } = await person.inject({ method, url, payload });
  return { statusCode, body };
}

test.each(routesThatTakeIds)('%s %s treats hidden and missing alike', async (method, path) => {
  for (const outsider of [people.stranger, people.removed]) {
    const missing = await answerTo(outsider, method, path, madeUp);
    expect(missing.statusCode).toBe(404);
    expect(await answerTo(outsider, method, path, real)).toEqual(missing);
    expect(await answerTo(outsider, method, path, { ...real, items: tent.id })).toEqual(missing);
  }
});
