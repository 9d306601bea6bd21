import type { Condition, ItemInput } from '@puzzle-swap/domain/items';
import { flag } from '../../db/tables/index.ts';
import { newId } from '../../platform/ids.ts';
import type { User } from '../members/queries.ts';
import { ownerColumns } from './owner.ts';
import { wordColumns } from './words.ts';

/** What an item says. Until the editor has saved it, it may lack a condition or a piece count. */
export type Draft = Omit<ItemInput, 'photos' | 'status' | 'condition'> & {
  condition: Condition | null;
};

export function contentColumns(content: Draft) {
  return {
    ...content,
    ...wordColumns(content),
    missingNote: content.condition === 'missing_pieces' ? content.missingNote : null,
    gameLanguage: content.category === 'board_game' ? content.gameLanguage : null,
    smokeFree: flag(content.smokeFree),
    petFree: flag(content.petFree),
  };
}

/** A new kept item, without photos. */
export function draftRow(owner: User, content: Draft, createdAt: number) {
  return {
    id: newId('it'),
    ownerId: owner.id,
    ...contentColumns(content),
    ...ownerColumns(owner),
    status: 'kept' as const,
    createdAt,
    updatedAt: createdAt,
  };
}
