import {
  type Condition,
  ITEM_LIMITS,
  type Item,
  type ItemInput,
  itemsApi,
} from '@puzzle-swap/domain/items';
import type { QueryClient } from '@tanstack/react-query';
import { type AnyPhoto, knownIdOf, uploaded } from '@/features/photos/uploads';
import { call } from '@/platform/api';
import type { Queued, WriteKind } from '@/platform/outbox';
import { keyOf } from '@/platform/queries';
import { addToBox, changeBox } from './box';
import { OWN_ITEM_VIEWS } from './views';

/** What the owner decides about an item. */
export interface ItemContent extends Omit<ItemInput, 'photos' | 'condition' | 'status'> {
  photos: AnyPhoto[];
  condition: Condition | null;
  status: Item['status'];
}

export type ItemField = keyof ItemContent;

export interface ItemEdit {
  id: string;
  /** Only these are sent, so edits from another device stand. */
  fields: ItemField[];
  /** So do the photos that it has added: only these are taken away. */
  removedPhotos?: AnyPhoto[];
}

export interface ItemWrite {
  /** The whole item as the member left it, so that nothing is lost if the write is refused. */
  item: ItemContent;
  /** Absent for a new item. */
  edit?: ItemEdit;
}

function changesOf({ item, edit }: ItemWrite): Partial<ItemContent> {
  return edit ? Object.fromEntries(edit.fields.map((field) => [field, item[field]])) : item;
}

async function photosToSave(client: QueryClient, photos: AnyPhoto[], edit: ItemEdit | undefined) {
  const chosen = await Promise.all(photos.map((photo) => uploaded(client, photo)));
  if (!edit) return chosen;
  const seen = [...photos, ...(edit.removedPhotos ?? [])].map((photo) => knownIdOf(client, photo));
  const stored = await call(itemsApi.get, { params: { id: edit.id } });
  const addedElsewhere = stored.photos
    .filter(({ publicId }) => !seen.includes(publicId))
    .map(({ publicId }) => ({ publicId }));
  return [...chosen, ...addedElsewhere].slice(0, ITEM_LIMITS.photos.max);
}

export const saveItem: WriteKind<ItemWrite, Item> = {
  name: 'item',
  laneOf: ({ edit }) => edit?.id ?? 'new items',
  async send(client, { input }, once) {
    const { photos, ...fields } = changesOf(input);
    const ids = photos && (await photosToSave(client, photos, input.edit));
    const body = { ...fields, photos: ids } as ItemInput;
    return input.edit
      ? call(itemsApi.update, { params: { id: input.edit.id }, body }, once())
      : call(itemsApi.create, { body }, once());
  },
  show(client, saved, { input }) {
    client.setQueryData(keyOf(itemsApi.get, { params: { id: saved.id } }), saved);
    changeBox(client, (items) => items.map((item) => (item.id === saved.id ? saved : item)));
    if (!input.edit) addToBox(client, saved);
  },
  leftAfter(refused, arrived) {
    if (!refused.edit) return refused;
    const fields = refused.edit.fields.filter((field) => !arrived.edit?.fields.includes(field));
    if (fields.length === 0) return undefined;
    return { item: { ...refused.item, ...changesOf(arrived) }, edit: { ...refused.edit, fields } };
  },
  views: OWN_ITEM_VIEWS,
};

export type ShownItem = Omit<Item, 'photos'> & { photos: AnyPhoto[]; isPending: boolean };

/** An item as it will be once the edits that wait have been saved. */
export function withPendingEdits(item: Item, writes: Queued<ItemWrite>[]): ShownItem {
  const pending = writes.filter(({ input, refusal }) => input.edit?.id === item.id && !refusal);
  const changes = pending.map(({ input }) => changesOf(input));
  return Object.assign({ ...item, isPending: pending.length > 0 }, ...changes);
}
