import type { Migration } from 'kysely/migration';
import * as members from './001-members.ts';
import * as photos from './002-photos.ts';
import * as items from './003-items.ts';
import * as swaps from './004-swaps.ts';

export const migrations: Record<string, Migration> = {
  '001-members': members,
  '002-photos': photos,
  '003-items': items,
  '004-swaps': swaps,
};
