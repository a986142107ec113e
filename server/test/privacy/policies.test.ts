import { sql } from 'kysely';
import { expect, test } from 'vitest';

import {
  foldKind,
  incidentType,
  loanEventKind,
  loanState,
  notification,
  resolution,
} from '@folds/contract';

import { codeOf } from '../../src/platform/errors';
import { startWorld } from '../world';

import { oneOfEverything } from './scene';

const world = await startWorld();
const { people, fold, item, tent, loan, incident, trip } = await oneOfEverything(world);

const NOT_ALLOWED = ['42501'];
/** An insert may also be stopped by a trigger, a foreign key or a check. */
const NOT_ADDED = [...NOT_ALLOWED, 'FOLDS', '23503', '23514'];

/** How many rows a statement reaches for one person. `first` sets its scene, and both are rolled back. */
const reach = (userId: string, statement: string, { first = '', refusals = NOT_ALLOWED }) =>
  world.db.connection().execute(async (db) => {
    await sql`begin`.execute(db);
    try {
      if (first) await sql.raw(first).execute(db);
      await sql`select set_config('folds.user_id', ${userId}, true), set_config('role', 'folds_member', true)`.execute(
        db
      );
      return (await sql.raw(statement).execute(db)).rows.length;
    } catch (error) {
      if (refusals.includes(codeOf(error)!)) return 0;
      throw error;
    } finally {
      await sql`rollback`.execute(db);
    }
  });

/** One digit each for the owner, member, admin, removed member, stranger and nobody. */
async function reachOfAll(statement: string, options = {}) {
  let digits = '';
  for (const id of [...Object.values(people).map(({ id }) => id), ''])
    digits += await reach(id, statement, options);
  return digits;
}

const none = '000000';

/** Rows read, updated and deleted. A table that is not listed must be closed to everyone. */
const expected = {
  users: ['333110', '111110', none],
  credentials: ['111110', none, none],
  sessions: ['111110', none, '111110'],
  idempotency_keys: ['010000', '010000', none],
  media: ['332000', none, none],
  notifications: ['433100', '433100', none],
  notification_prefs: ['010000', '010000', none],
  device_tokens: ['010000', '010000', '010000'],
  deliveries: ['010000', none, '010000'],
  folds: ['111000', '001000', '001000'],
  memberships: ['333000', none, '113000'],
  invites: ['001000', '001000', none],
  items: ['222000', '200000', '100000'],
  item_visibility: ['222000', none, '200000'],
  loans: ['110000', '110000', none],
  loan_events: ['440000', none, none],
  incidents: ['110000', '110000', none],
  incident_photos: ['110000', none, none],
  incident_comments: ['110000', none, none],
  trips: ['010000', '010000', '010000'],
  trip_items: ['010000', '010000', '010000'],
  pass_offers: ['111000', none, '100000'],
  pass_claims: ['110000', '100000', '010000'],
};

const { rows: tables } = await sql<{
  name: string;
  secured: boolean;
  addable: boolean;
  writable: string | null;
}>`
  select relname as name, relrowsecurity as secured,
    has_any_column_privilege('folds_member', oid, 'insert') as addable,
    (select min(attname::text) from pg_attribute where attrelid = pg_class.oid and attnum > 0
      and has_column_privilege('folds_member', attrelid, attnum, 'update')) as writable
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace`.execute(world.db);

test('every table has row security', () => {
  expect(tables.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(expected)));
  expect(tables.filter(({ secured }) => !secured)).toEqual([]);
});

/** It reads no column, or the policy for reading would hide one that lets too many write. */
async function blindUpdate(table: string, column: string) {
  const { rows } = await sql
    .raw<{ value: string }>(`select quote_nullable(${column}) as value from ${table} limit 1`)
    .execute(world.db);
  return `update ${table} set ${column} = ${rows[0].value} returning 1`;
}

test.each(tables)(
  'each person reaches only their own share of $name',
  async ({ name, writable }) => {
    expect([
      await reachOfAll(`select 1 from ${name}`),
      writable ? await reachOfAll(await blindUpdate(name, writable)) : none,
      await reachOfAll(`delete from ${name} returning 1`),
    ]).toEqual(expected[name] ?? [none, none, none]);
  }
);

const anyone = '111110';
const { sessionId } = await world.db
  .selectFrom('deviceTokens')
  .select('sessionId')
  .executeTakeFirstOrThrow();
const inFold = ({ id }) => `'${id}', '${fold.id}'`;
const request = [
  'loans (item_id, fold_id, from_date, until_date)',
  `${inFold(item)}, now(), now()`,
];
const sharing = ['item_visibility (item_id, fold_id)', inFold(item)];
const evidence = (path) => ['incident_photos', `'${incident.id}', 2, '${path}'`];

/** The table, a row, who may add it, and what is done first. */
const inserts = [
  ['idempotency_keys (key, fingerprint)', `'a', 'b'`, anyone],
  ['diagnostics (kind, platform, app_version)', `'crash', 'ios', '1'`, '111111'],
  ['media (path, bytes)', `'/media/' || gen_random_uuid(), 1`, anyone],
  ['notification_prefs (requests, returns, incidents)', 'true, true, true', anyone],
  ['device_tokens (session_id, token, platform)', `'${sessionId}', 'b', 'ios'`, '010000'],
  ['folds (id, name, kind)', `gen_random_uuid(), 'Club', 'other'`, anyone],
  ['invites (code, fold_id, expires_at)', `'AB23CD45', '${fold.id}', now()`, '001000'],
  ['items (name, search_name, photo_path)', `'Saw', 'saw', '${item.photoPath}'`, '100000'],
  [...sharing, '100000', 'delete from item_visibility'],
  [...sharing, none, `delete from memberships where user_id = '${people.owner.id}'`],
  [...request, '011000'],
  [...request, none, 'update item_visibility set hidden = true'],
  ['loan_events (loan_id, kind)', `'${loan.id}', 'asked_back'`, '110000'],
  [
    'incidents (loan_id, type, description, proposal)',
    `'${loan.id}', 'lost', 'Gone', 'other'`,
    '110000',
  ],
  [...evidence(incident.photoPaths[0]), '010000'],
  [...evidence(item.photoPath), none],
  ['incident_comments (incident_id, body)', `'${incident.id}', 'Hello'`, '110000'],
  ['trips (name, start_date, end_date)', `'Hills', now(), now()`, anyone],
  ['trip_items (trip_id, loan_id)', `'${trip.id}', '${loan.id}'`, '010000'],
  ['pass_offers (item_id, fold_id)', inFold(tent), '100000'],
  ['pass_claims (item_id, fold_id)', inFold(tent), '011000'],
];

test('no other table can be added to', () => {
  const addable = tables.filter((table) => table.addable).map(({ name }) => name);
  expect(new Set(addable)).toEqual(new Set(inserts.map(([target]) => target.split(' ')[0])));
});

test.each(inserts)('only the right people add to %s', async (target, values, allowed, first) => {
  // A row that is already there has still passed the policy.
  const insert = `insert into ${target} values (${values}) on conflict do nothing`;
  const options = { first, refusals: NOT_ADDED };
  expect(await reachOfAll(`with added as (${insert}) select 1`, options)).toBe(allowed);
});

test.each([
  'select fold_ids from items',
  'select password_hash from credentials',
  'update items set owner_id = me() returning 1',
  `update items set lending = null where id = '${item.id}' returning 1`,
  'update loans set borrower_id = me() returning 1',
])('nobody may %s', async (statement) => {
  expect(await reachOfAll(statement)).toBe(none);
});

test('a member says only which item a listing shares, and with which Fold', async () => {
  const { rows } = await sql`
    select attname as name from pg_attribute where attrelid = 'item_visibility'::regclass
      and has_column_privilege('folds_member', attrelid, attnum, 'insert, update')
    order by attnum`.execute(world.db);
  expect(rows).toEqual([{ name: 'item_id' }, { name: 'fold_id' }]);
});

const { rows: functions } = await sql<Record<string, unknown>>`
  select proname as name, prosecdef as "isDefiner", proconfig as settings,
    has_function_privilege('public', oid, 'execute') as "forAnyone",
    has_function_privilege('folds_member', oid, 'execute') as "forMembers"
  from pg_proc where pronamespace = 'public'::regnamespace order by proname`.execute(world.db);

test('every function that passes the policies pins its path, and members can call only a few', () => {
  expect(functions.filter(({ forAnyone }) => forAnyone)).toEqual([]);
  const definers = functions.filter(({ isDefiner }) => isDefiner);
  for (const { name, settings } of definers) {
    expect(settings, String(name)).toContain('search_path=public, pg_temp');
  }
  expect(new Set(definers.filter((one) => one.forMembers).map(({ name }) => name))).toEqual(
    new Set([
      ...['my_folds', 'my_photo_bytes', 'hold_my_folds', 'lock_fold', 'lock_item', 'lock_loan'],
      ...['join_fold', 'receive_item', 'delete_account'],
    ])
  );
});

test.each([
  ['folds_kind', foldKind],
  ['loans_state', loanState],
  ['loan_events_kind', loanEventKind],
  ['notifications_kind', notification.shape.kind],
  ['incidents_type', incidentType],
  ['incidents_proposal', resolution],
])('the database and the contract allow the same values in %s', async (column, { options }) => {
  const { rows } = await sql<{ rule: string }>`
    select pg_get_constraintdef(oid) as rule from pg_constraint where conname = ${`${column}_check`}
  `.execute(world.db);
  expect(rows[0].rule.match(/(?<=')\w+(?=')/g)).toEqual(options);
});
