import { invalidInput, PAGE_SIZE, type Page } from '@puzzle-swap/domain/core';
import { type SelectQueryBuilder, type SqlBool, type StringReference, sql } from 'kysely';

/** Where a page stopped. */
export interface Position {
  time: number;
  id: string;
}

export function readCursor(cursor: string, pattern: RegExp): string[] {
  const match = pattern.exec(cursor);
  if (!match) throw invalidInput({ cursor: { code: 'invalid' } });
  return match.slice(1);
}

export function readPosition(cursor: string): Position {
  const [time, id = ''] = readCursor(cursor, /^(\d{1,15})\.(\w{1,40})$/);
  return { time: Number(time), id };
}

/** Orders and limits a query to the page after `cursor`, plus one row to tell if there is more. */
export function newestFirst<DB, TB extends keyof DB, O>(
  query: SelectQueryBuilder<DB, TB, O>,
  [timeColumn, idColumn]: [StringReference<DB, TB>, StringReference<DB, TB>],
  cursor: string | Position | undefined,
  size = PAGE_SIZE,
): SelectQueryBuilder<DB, TB, O> {
  const [time, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const page = query
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(sql.lit(size + 1));
  if (!cursor) return page;
  const last = typeof cursor === 'string' ? readPosition(cursor) : cursor;
  return page.where(sql<SqlBool>`(${time}, ${id}) < (${last.time}, ${last.id})`);
}

/** Cuts the rows of `newestFirst` to a page. */
export function toPage<R>(
  rows: R[],
  positionOf: (row: R) => (string | number | null)[],
  size = PAGE_SIZE,
): Page<R> {
  const items = rows.slice(0, size);
  const last = rows.length > size ? items.at(-1) : undefined;
  return { items, nextCursor: last === undefined ? null : positionOf(last).join('.') };
}

export function mapPage<R, V>({ items, nextCursor }: Page<R>, view: (row: R) => V): Page<V> {
  return { items: items.map(view), nextCursor };
}
