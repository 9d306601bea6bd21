import type { Migration } from 'kysely/migration';
import * as members from './001-members.ts';
import * as photos from './002-photos.ts';
import * as items from './003-items.ts';
import * as swaps from './004-swaps.ts';
import * as imports from './005-imports.ts';
import * as wishes from './006-wishes.ts';
import * as moderation from './007-moderation.ts';

export const migrations: Record<string, Migration> = {
  '001-members': members,
  '002-photos': photos,
  '003-items': items,
  '004-swaps': swaps,
  '005-imports': imports,
  '006-wishes': wishes,
  '007-moderation': moderation,
};
