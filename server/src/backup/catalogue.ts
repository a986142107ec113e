import { sql } from 'kysely';

import type { Db } from '../platform/database/kysely';

export interface Table {
  name: string;
  /** Generated columns are left out, since the database works them out again. */
  columns: string[];
  types: string[];
}

const OURS = sql`(select oid from pg_namespace where nspname = current_schema())`;

/** Every table that holds lasting data. Unlogged ones hold nothing worth keeping. */
export async function listTables(db: Db): Promise<Table[]> {
  const { rows } = await sql<Table>`
    select relname as name,
      json_agg(attname order by attname) as columns,
      json_agg(format_type(atttypid, atttypmod) order by attname) as types
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = ${OURS} and relkind = 'r' and relpersistence = 'p'
      and relname not in ('schema_migrations', 'schema_migrations_lock')
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export const columnsByTable = (tables: Table[]) =>
  Object.fromEntries(tables.map(({ name, columns }) => [name, columns]));

export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; value: string }>`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, value }) => [name, value]));
}

/** In the order of their making, which is also the order in which they cascade. */
export async function listForeignKeys(db: Db) {
  const { rows } = await sql<{ drop: string; add: string }>`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s',
        conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where connamespace = ${OURS} and contype = 'f' order by oid`.execute(db);
  return rows;
}

/**
 * Values travel as PostgreSQL's own text, which loses nothing, in forms that no setting changes.
 * With row security off, an account that does not own the tables gets an error, not empty tables.
 */
export const useExactText = (db: Db) =>
  sql`
    set local time zone 'UTC'; set local datestyle = 'ISO'; set local intervalstyle = 'postgres';
    set local extra_float_digits = 3; set local row_security = off; set local statement_timeout = 0
  `.execute(db);
