import { hash } from 'node:crypto';
import { fold } from '@puzzle-swap/domain/core';
import type { TableFilters } from '@puzzle-swap/domain/items';
import type { Row } from '../../db/tables/index.ts';

export type WishContent = Pick<Row<'wishes'>, 'key' | 'itemId' | 'filtersJson' | 'title'>;

export function looseContent(filters: TableFilters, title = filters.q ?? ''): WishContent {
  const asked = fold(JSON.stringify(Object.entries(filters).sort()));
  const key = hash('sha256', asked, 'base64url').slice(0, 22);
  return { key, itemId: null, filtersJson: JSON.stringify(filters), title };
}
