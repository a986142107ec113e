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

const NOT_ALLOWED = '42501';

/** How many rows a statement reaches for one person. It is always rolled back. */
const reach = (userId: string, statement: string) =>
  world.db.connection().execute(async (db) => {
    await sql`begin`.execute(db);
    try {
      await sql`select set_config('folds.user_id', ${userId}, true), set_config('role', 'folds_member', true)`.execute(
        db
      );
      return (await sql.raw(statement).execute(db)).rows.length;
    } catch (error) {
      if (codeOf(error) === NOT_ALLOWED) return 0;
      throw error;
    } finally {
      await sql`rollback`.execute(db);
    }
  });

/** One digit each for the owner, member, admin, removed member, stranger and nobody. */
async function reachOfAll(statement: string) {
  let digits = '';
  for (const id of [...Object.values(people).map(({ id }) => id), ''])
    digits += await reach(id, statement);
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

const { rows: tables } = await sql<{ name: string; secured: boolean; writable: string | null }>`
  select relname as name, relrowsecurity as secured,
    (select min(attname::text) from pg_attribute where attrelid = pg_class.oid and attnum > 0
      and has_column_privilege('folds_member', attrelid, attnum, 'update')) as writable
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace`.execute(world.db);

test('every table has row security', () => {
  expect(tables.map(({ name }) => name)).toEqual(expect.arrayContaining(Object.keys(expected)));
  expect(tables.filter(({ secured }) => !secured)).toEqual([]);
});

test.each(tables)(
  'each person reaches only their own share of $name',
  async ({ name, writable }) => {
    expect([
      await reachOfAll(`select 1 from ${name}`),
      writable
        ? await reachOfAll(`update ${name} set ${writable} = ${writable} returning 1`)
        : none,
      await reachOfAll(`delete from ${name} returning 1`),
    ]).toEqual(expected[name] ?? [none, none, none]);
  }
);

test.each([
  ['memberships (fold_id, user_id)', `'${fold.id}', me()`, none],
  ['notifications (user_id, kind)', `me(), 'fold_admin'`, none],
  ['invites (code, fold_id, expires_at)', `'AB23CD45', '${fold.id}', now()`, '001000'],
  ['loan_events (loan_id, kind)', `'${loan.id}', 'asked_back'`, '110000'],
  ['incident_comments (incident_id, body)', `'${incident.id}', 'Hello'`, '110000'],
  ['trip_items (trip_id, loan_id)', `'${trip.id}', '${loan.id}'`, '010000'],
  ['pass_claims (item_id, fold_id)', `'${tent.id}', '${fold.id}'`, '011000'],
])('only the right people add to %s', async (target, values, allowed) => {
  // A row that is already there has still passed the policy.
  const insert = `insert into ${target} values (${values}) on conflict do nothing`;
  expect(await reachOfAll(`with added as (${insert}) select 1`)).toBe(allowed);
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
