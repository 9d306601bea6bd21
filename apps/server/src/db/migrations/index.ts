import type { Migration } from 'kysely/migration';
import * as members from './001-members.ts';
import * as photos from './002-photos.ts';
import * as items from './003-items.ts';
import * as swaps from './004-swaps.ts';
import * as safety from './005-safety.ts';
import * as catalogue from './006-catalogue.ts';
import * as hosting from './007-hosting.ts';
import * as wishes from './008-wishes.ts';

export const migrations: Record<string, Migration> = {
  '001-members': members,
  '002-photos': photos,
  '003-items': items,
  '004-swaps': swaps,
  '005-safety': safety,
  '006-catalogue': catalogue,
  '007-hosting': hosting,
  '008-wishes': wishes,
};
