import type { Db } from './tables/index.ts';

export interface Database {
  db: Db;
  /** `work` may run more than once, so it must touch nothing but the database. */
  transaction<T>(work: (transaction: Db) => Promise<T>): Promise<T>;
}
