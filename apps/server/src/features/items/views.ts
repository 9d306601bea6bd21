import { errors, toTimestamp } from '@puzzle-swap/domain/core';
import type { Item, ItemCard, ItemDetails } from '@puzzle-swap/domain/items';
import { distanceBand, type Point } from '@puzzle-swap/domain/places';
import type { Row } from '../../db/tables/index.ts';
import type { Read } from '../../kernel/context.ts';
import { getUser, type User } from '../members/queries.ts';
import { memberCard } from '../members/views.ts';
import { loadPhotoIds } from '../photos/attachments.ts';
import { publicPhoto, signedPhoto } from '../photos/links.ts';
import { visibleTo } from './visibility.ts';

export const CARD_COLUMNS = [
  'id',
  'ownerId',
  'title',
  'category',
  'pieceCount',
  'condition',
  'status',
  'coverId',
  'city',
  'x',
  'y',
  'z',
] as const;

type CardRow = Pick<Row<'items'>, (typeof CARD_COLUMNS)[number]>;

/** A hidden item's plain addresses are dead, yet its owner still sees it. */
function itemPhoto(read: Read, item: CardRow, publicId: string) {
  return item.status === 'hidden' ? signedPhoto(read, publicId) : publicPhoto(publicId);
}

/** The part of a card that is the same for everyone. */
export function cardContent(read: Read, item: CardRow): Omit<ItemCard, 'distanceBand'> {
  return {
    id: item.id,
    ownerId: item.ownerId,
    title: item.title,
    category: item.category,
    pieceCount: item.pieceCount,
    condition: item.condition,
    status: item.status,
    photos: item.coverId ? [itemPhoto(read, item, item.coverId)] : [],
    city: item.city,
  };
}

export function itemCard(read: Read, item: CardRow, viewer: Point): ItemCard {
  return { ...cardContent(read, item), distanceBand: distanceBand(viewer, item) };
}

export function detailsOf(item: Row<'items'>): ItemDetails {
  const { brand, setNumber, barcode, gameLanguage, delivery } = item;
  const home = { smokeFree: item.smokeFree === 1, petFree: item.petFree === 1 };
  return { brand, setNumber, barcode, gameLanguage, ...home, delivery };
}

/** Nobody has counted the pieces of a sealed box, so its holder is not among those who checked. */
export function historyOf({ earlierHomes, earlierComplete, condition }: Row<'items'>) {
  const checked = condition === 'like_new' || condition === 'complete_used';
  return { homes: earlierHomes + 1, foundComplete: earlierComplete + Number(checked) };
}

/** Whole views of several items of one owner. */
export async function itemViews(
  read: Read,
  viewer: User,
  owner: User,
  items: Row<'items'>[],
): Promise<Item[]> {
  const withPhotos = items.filter((item) => item.coverId).map((item) => item.id);
  const photoIdsOf = await loadPhotoIds(read.db, withPhotos);
  return items.map((item) => ({
    ...itemCard(read, item, viewer),
    photos: photoIdsOf(item.id).map((publicId) => itemPhoto(read, item, publicId)),
    missingNote: item.missingNote,
    description: item.description,
    ...detailsOf(item),
    ...historyOf(item),
    owner: memberCard(owner),
    listedAt: toTimestamp(item.listedAt),
    createdAt: toTimestamp(item.createdAt),
    updatedAt: toTimestamp(item.updatedAt),
  }));
}

export async function itemView(read: Read, viewer: User, id: string): Promise<Item> {
  const item = await read.db
    .selectFrom('items')
    .selectAll()
    .where('id', '=', id)
    .where((eb) => eb.or([eb('ownerId', '=', viewer.id), visibleTo(viewer.id, 'opened')]))
    .executeTakeFirstOrThrow(() => errors.not_found());
  const [view] = await itemViews(read, viewer, await getUser(read.db, item.ownerId), [item]);
  return view as Item;
}
