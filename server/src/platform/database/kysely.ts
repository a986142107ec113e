import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type { PostgresPool } from 'kysely';

import type { Tables } from './tables';

export type Db = Kysely<Tables>;

const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export const kyselyOver = (pool: PostgresPool): Db =>
  new Kysely({ dialect: new PostgresDialect({ pool }), plugins });
