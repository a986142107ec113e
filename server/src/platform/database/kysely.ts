import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { CompiledQuery, PostgresPool, UnknownRow } from 'kysely';

import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const camelCase = new CamelCasePlugin({ maintainNestedObjectKeys: true });

export const kyselyOver = (pool: PostgresPool): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [camelCase] });

/** The rows of a query that was sent without Kysely, as Kysely would have named them. */
export async function namedRows<Row>({ queryId }: CompiledQuery<Row>, rows: UnknownRow[]) {
  const named = await camelCase.transformResult({ queryId, result: { rows } });
  return named.rows as Row[];
}
