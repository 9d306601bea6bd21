import type { Compilable, CompiledQuery } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isPostgres } from './migrations/schema.ts';
import type { Db } from './tables/index.ts';

/** Stands for a value while a query is built. */
class Slot {
  readonly name: string;
  constructor(name: string) {
    this.name = name;
  }
}

const MAX_SHAPES = 500;

/**
 * For a query that runs so often that building it would cost more than running it. `build` runs
 * once for each `shape`, and must only pass its `values` on as parameters, never look at them.
 */
export function compiledOnce<Values extends Record<keyof Values, string | number>, R, Shape = void>(
  build: (db: Db, values: Values, shape: Shape) => Compilable<R>,
) {
  const slots = new Proxy({} as Values, { get: (_, name) => new Slot(String(name)) });
  const byDialect = new WeakMap<object, LRUCache<string, CompiledQuery<R>>>();

  function compile(db: Db, shape: Shape): CompiledQuery<R> {
    const { adapter } = db.getExecutor();
    const known = byDialect.get(adapter) ?? new LRUCache({ max: MAX_SHAPES });
    const key = JSON.stringify(shape ?? null);
    const found = known.get(key);
    if (found) return found;
    const query = build(db, slots, shape).compile();
    // SQLite plans again on every call if it could use a parameter's value. A sign hides that.
    const compiled = isPostgres(db) ? query : { ...query, sql: query.sql.replaceAll('?', '+?') };
    byDialect.set(adapter, known.set(key, compiled));
    return compiled;
  }

  return async (db: Db, values: Values, shape: Shape): Promise<R[]> => {
    const compiled = compile(db, shape);
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name as keyof Values] : value,
    );
    return (await db.executeQuery<R>({ ...compiled, parameters })).rows;
  };
}
