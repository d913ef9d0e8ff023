// Building a query's text costs more than running it, so the busiest ones are built once, with slots for their values.
import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db } from './tables';

const MAX_VARIANTS = 500;

class Slot {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }

  [Symbol.toPrimitive](): never {
    throw new Error(`${this.name} has no value while the query is built. Work with it in the caller.`);
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(String(name)) });

type Prepared<Values, Result, Variant = void> = (db: Db, values: Values, variant: Variant) => Promise<Result>;

/**
 * `build` may only pass `values` on to the query. Whatever decides the query's shape goes in `variant`, which is
 * plain data and costs one build for each different value.
 */
export function prepared<Values extends object, Row, Variant = void>(
  build: (db: Db, values: Values, variant: Variant) => Compilable<Row>,
): Prepared<Values, Row[], Variant> {
  const built = new LRUCache<string, CompiledQuery<Row>>({ max: MAX_VARIANTS });
  return async (db, values, variant) => {
    const dialect = db.getExecutor().adapter.constructor.name;
    const key = variant === undefined ? dialect : dialect + JSON.stringify(variant);
    let query = built.get(key);
    if (!query) {
      query = build(db, slots as Values, variant).compile();
      built.set(key, query);
    }
    const parameters = query.parameters.map((part) =>
      part instanceof Slot ? (values[part.name as keyof Values] ?? null) : part,
    );
    const { sql, query: tree, queryId } = query;
    return (await db.executeQuery<Row>({ sql, query: tree, queryId, parameters })).rows;
  };
}

/** For a query that gives one row. */
export function preparedOne<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
  whenMissing = (): Error => new Error('The query gave no row.'),
): Prepared<Values, Row> {
  const query = prepared<Values, Row>(build);
  return async (db, values) => {
    const [row] = await query(db, values);
    if (!row) throw whenMissing();
    return row;
  };
}
