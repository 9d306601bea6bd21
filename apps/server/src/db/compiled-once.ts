import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './tables/index.ts';

/** For a query with one parameter that runs on every call: building it costs more than running it. */
export function compiledOnce<R>(build: (db: Db, parameter: string) => Compilable<R>) {
  const byDialect = new WeakMap<object, CompiledQuery<R>>();
  return async (db: Db, parameter: string): Promise<R[]> => {
    const { adapter } = db.getExecutor();
    const compiled = byDialect.get(adapter) ?? build(db, parameter).compile();
    byDialect.set(adapter, compiled);
    return (await db.executeQuery<R>({ ...compiled, parameters: [parameter] })).rows;
  };
}
