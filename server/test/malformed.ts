import fc from 'fast-check';

import { photos } from './photos';
import { dayFromNow, on, remotePair } from './remote';

const cursorOf = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const NO_ID = '00000000-0000-0000-0000-000000000000';

const badValue = fc.oneof(
  fc.constantFrom(
    ...[null, true, -1, 0, 1.5, 2 ** 31, 1e308, '', ' ', [], {}, [null], [[]], { toString: 1 }],
    ...['a\0b', '\0', '\ud800', 'a\udfffb', '%', '%00', '\\', "'; --", 'x'.repeat(5000), NO_ID],
    ...['2027-02-30', '0000-00-00', '0001-01-01', '9999-12-31', '2027-13-01T25:00:00Z', 'infinity'],
    ...[
      ['0000-01-01T00:00:00.000Z', NO_ID],
      ['2027-02-30T00:00:00.000Z', NO_ID],
    ].map(cursorOf),
    ...[['\0', NO_ID], ['\ud800', NO_ID], [1e30, NO_ID], -1, 1e30, 2 ** 53 - 1, {}].map(cursorOf)
  ),
  fc.jsonValue({ maxDepth: 2 })
);
const badBodies = [
  '{',
  'null',
  '[]',
  '\0',
  '{"__proto__":{}}',
  '['.repeat(50_000),
  'x'.repeat(300_000),
];
const types = [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data; boundary=x',
];
const badTypes = [...types, 'multipart/form-data', 'text/plain', ';'];

/** Real records, so that a request with one bad part gets past everything else. */
async function setScene(origin) {
  const { owner, borrower, fold } = await remotePair(origin);
  const photoPath = await owner.upload(await photos.jpeg());
  const item = await owner.call('createItem', {
    body: { name: 'Drill', photoPath, foldIds: [fold.id] },
  });
  const [from, until] = [dayFromNow(1), dayFromNow(3)];
  const ask = { itemId: item.id, foldId: fold.id, fromDate: from, untilDate: until };
  const loan = await borrower.call('requestLoan', { body: ask });
  await owner.call('acceptLoan', on(loan));
  for (const party of [owner, borrower]) await party.call('confirmHandoff', on(loan));
  const report = { type: 'damaged', description: 'Cracked', proposal: 'repair' };
  const incident = await borrower.call('openIncident', { ...on(loan), body: report });
  const dates = { startDate: from, endDate: until };
  const trip = await borrower.call('createTrip', { body: { name: 'Wales', ...dates } });

  const records = { folds: fold, items: item, loans: loan, incidents: incident, trips: trip };
  const known = {
    ...{ ...ask, ...dates, photoPath, foldIds: [fold.id], itemIds: [item.id], loanId: loan.id },
    ...{ userId: loan.borrower.id, timeZone: 'UTC', appVersion: '1.0.0', limit: 10 },
  };
  return { people: [owner, borrower], records, known };
}

function plausible(name, schema, known) {
  if (name in known) return known[name];
  if (schema.anyOf) return plausible(name, schema.anyOf[0], known);
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return NO_ID;
  return { array: [], boolean: true, integer: 1, number: 1 }[schema.type] ?? 'text';
}

const textOf = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
/** A lone surrogate goes as the bytes that a careless client would send. */
const escaped = (value) =>
  [...textOf(value)].map((c) => (c.isWellFormed() ? encodeURIComponent(c) : '%ED%A0%80')).join('');
const encoded = (fields) =>
  Object.entries(fields)
    .map(([name, value]) => `${name}=${escaped(value)}`)
    .join('&');

/** A request for one operation that is plausible in all but one part. */
function spoil({ method, path, parameters = [], requestBody }, { records, known }, dice) {
  const parts = { path: {}, query: {}, body: {} };
  const slots = [];
  const [type = types[0], content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const schema = content?.schema.oneOf?.[0] ?? content?.schema.anyOf?.[0] ?? content?.schema;
  const fields = Object.entries(schema?.properties ?? {}).map(([name, field]) => {
    return { in: 'body', name, schema: field, required: schema.required?.includes(name) };
  });
  for (const { in: part, name, schema, required } of [...parameters, ...fields]) {
    if (!parts[part]) continue;
    slots.push([part, name]);
    if (required) parts[part][name] = plausible(name, schema, known);
  }
  parts.path.id &&= records[path.split('/')[1]]?.id ?? NO_ID;

  const [part, name] = slots[dice.slot % (slots.length + 1)] ?? [];
  if (part) parts[part][name] = dice.inList ? [dice.value] : dice.value;
  const body = type === types[1] ? encoded(parts.body) : JSON.stringify(parts.body);
  return {
    method,
    url: `${path.replace(/{(\w+)}/g, (_, key) => escaped(parts.path[key]))}?${encoded(parts.query)}`,
    headers: { 'content-type': part ? type : dice.type },
    body: method === 'GET' ? undefined : part ? body : dice.body,
  };
}

/**
 * Sends requests made from the server's own OpenAPI document until `count` have been refused. One
 * that is accepted was not malformed after all: odd text makes a fine name.
 */
export async function sendMalformed(origin: string, count: number) {
  const { paths } = await (await fetch(`${origin}/openapi.json`)).json();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, rest]) => ({ ...rest, path, method: verb.toUpperCase() }))
  );
  const dice = fc.record({
    person: fc.nat(1),
    slot: fc.nat(839),
    value: badValue,
    inList: fc.nat(9).map((roll) => roll === 5),
    type: fc.constantFrom(...badTypes),
    body: fc.constantFrom(...badBodies),
  });

  const statuses: Record<number, number> = {};
  const faults = [];
  let refused = 0;
  let scene = await setScene(origin);
  for (const [turn, roll] of fc
    .sample(dice, { seed: 1, numRuns: 2 * count, unbiased: true })
    .entries()) {
    const { url, headers, ...request } = spoil(operations[turn % operations.length], scene, roll);
    const { authorization } = scene.people[roll.person];
    const init = { ...request, headers: { ...headers, authorization }, redirect: 'manual' };
    const response = await fetch(origin + url, init);
    await response.arrayBuffer();
    const { status } = response;
    statuses[status] = (statuses[status] ?? 0) + 1;
    if (status >= 500) faults.push(`${request.method} ${url} ${request.body}`.slice(0, 300));
    if (status >= 400 && ++refused === count) break;
    // A request that happened to be sound may have ended a session or removed a record.
    if (status === 204 && !url.startsWith('/diagnostics')) scene = await setScene(origin);
  }
  return { operations: operations.length, refused, statuses, faults };
}
