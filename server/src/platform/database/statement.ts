import { sql } from 'kysely';
import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';

import type { Caller } from './gateway';
import type { Db } from './kysely';

/** Stands for a value that is given each time the statement runs. */
export type Param<Value> = RawBuilder<Value>;

type ValueOf<P> = P extends Param<infer Value> ? Value : P;
export type ValuesOf<Params> = { [Name in keyof Params]: ValueOf<Params[Name]> };

class Slot {
  constructor(readonly name: string) {}
}

const isSwitch = (value: unknown) => value === undefined || typeof value === 'boolean';

/**
 * A query that is built once, for the busy paths: building one costs more than running it.
 * `build` gets a `Param` for each value. Booleans and missing values reach it as they are, so
 * they can switch clauses on and off, and it runs once for each mix of them.
 */
export function statement<Params extends object, Row>(
  build: (db: Db, params: Params) => Compilable<Row>
) {
  const variants = new Map<string, CompiledQuery<Row>>();

  function compile(caller: Caller, values: Record<string, unknown>) {
    let mix = '';
    for (const name in values) mix += `${name}=${isSwitch(values[name]) ? values[name] : '?'} `;
    let query = variants.get(mix);
    if (!query) {
      const params = Object.entries(values).map(([name, value]) => [
        name,
        isSwitch(value) ? value : sql.val(new Slot(name)),
      ]);
      query = build(caller.db, Object.fromEntries(params) as Params).compile();
      variants.set(mix, query);
    }
    return query;
  }

  return async (caller: Caller, given: ValuesOf<Params>): Promise<Row[]> => {
    const values: Record<string, unknown> = given;
    const query = compile(caller, values);
    const parameters = query.parameters.map((p) => (p instanceof Slot ? values[p.name] : p));
    return caller.send(query, parameters);
  };
}
