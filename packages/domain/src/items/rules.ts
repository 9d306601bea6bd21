import { z } from 'zod';
import { DAY, optionalText, rule, text } from '../core/index.ts';
import { photoRefSchema } from '../photos/index.ts';
import { itemDetailsSchema } from './details.ts';

export const CATEGORIES = ['puzzle', 'brick_set', 'board_game'] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const CONDITIONS = ['new_sealed', 'like_new', 'complete_used', 'missing_pieces'] as const;
export const conditionSchema = z.enum(CONDITIONS);
export type Condition = z.infer<typeof conditionSchema>;

/** In the order in which the Box groups them. */
export const ITEM_STATUSES = ['swappable', 'kept', 'in_swap', 'swapped', 'hidden'] as const;
export const itemStatusSchema = z.enum(ITEM_STATUSES);
export type ItemStatus = z.infer<typeof itemStatusSchema>;

export const ITEM_LIMITS = {
  title: { min: 3, max: 80 },
  pieces: { min: 1, max: 100_000 },
  photos: { min: 1, max: 6 },
  missingNote: { max: 300 },
  description: { max: 1000 },
};

export const pieceCountSchema = z.int().min(ITEM_LIMITS.pieces.min).max(ITEM_LIMITS.pieces.max);

/** Each field on its own. `itemInputSchema` adds the defaults and the rules between fields. */
export const itemFieldsSchema = z.object({
  photos: z
    .array(photoRefSchema)
    .min(ITEM_LIMITS.photos.min)
    .max(ITEM_LIMITS.photos.max)
    .refine(
      (photos) => new Set(photos.map((photo) => photo.publicId)).size === photos.length,
      rule('invalid'),
    ),
  title: text(ITEM_LIMITS.title),
  category: categorySchema,
  pieceCount: pieceCountSchema.nullable(),
  condition: conditionSchema,
  missingNote: optionalText({ ...ITEM_LIMITS.missingNote, multiline: true }),
  description: text({ ...ITEM_LIMITS.description, multiline: true }),
  status: z.enum(['swappable', 'kept']),
  ...itemDetailsSchema.shape,
});

const { shape } = itemFieldsSchema;

// Checked even when other fields are wrong, so that a form shows all its problems at once.
const whenObject = ({ value }: { value: unknown }) => typeof value === 'object' && value !== null;

/** Every Item Editor rule. Only an item that meets them can be swappable. */
export const itemInputSchema = itemFieldsSchema
  .extend({
    pieceCount: shape.pieceCount.default(null),
    missingNote: shape.missingNote.default(null),
    description: shape.description.default(''),
    status: shape.status.default('kept'),
    brand: shape.brand.default(null),
    setNumber: shape.setNumber.default(null),
    barcode: shape.barcode.default(null),
    gameLanguage: shape.gameLanguage.default(null),
    smokeFree: shape.smokeFree.default(false),
    petFree: shape.petFree.default(false),
    delivery: shape.delivery.default(null),
  })
  .refine((item) => item.category === 'board_game' || item.pieceCount !== null, {
    ...rule('required', 'pieceCount'),
    when: whenObject,
  })
  .refine((item) => item.condition !== 'missing_pieces' || item.missingNote !== null, {
    ...rule('missing_note_required', 'missingNote'),
    when: whenObject,
  });
export type ItemInput = z.output<typeof itemInputSchema>;

/** An imported or received item that still lacks something which the editor asks for. */
export function isDraft(item: {
  photos: unknown[];
  category: Category;
  pieceCount: number | null;
  condition: Condition | null;
  missingNote?: string | null;
}): boolean {
  const lacksPieces = item.pieceCount === null && item.category !== 'board_game';
  const lacksNote = item.condition === 'missing_pieces' && item.missingNote === null;
  return item.photos.length === 0 || item.condition === null || lacksPieces || lacksNote;
}

const RELIST_INTERVAL = 7 * DAY;

/** An item's place in "newest first". It moves at most once a week, so toggling is no bump. */
export function nextListedAt(listedAt: number | null, now: number): number {
  return listedAt !== null && now - listedAt < RELIST_INTERVAL ? listedAt : now;
}

export function isEditable(status: ItemStatus): boolean {
  return status === 'swappable' || status === 'kept';
}
