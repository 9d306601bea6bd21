import { ITEM_LIMITS, itemInputSchema } from '@puzzle-swap/domain/items';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { ItemContent } from '@/features/items/save-item';
import type { PhotoSource } from '@/features/photos/launch';
import { choosePhotos, copyPhotos } from '@/features/photos/pick';
import { type AnyPhoto, isUnusable, uploadOf } from '@/features/photos/uploads';
import { useSchemaForm } from '@/ui/use-schema-form';
import { type Draft, toItemInput } from './draft';

const MOST_PHOTOS = ITEM_LIMITS.photos.max;

/** The editor's rules and state, for any screen that shows some or all of its fields. */
export function useItemForm(initial: Draft, onSave: (item: ItemContent) => Promise<unknown>) {
  const client = useQueryClient();
  const [preparingCount, setPreparingCount] = useState(0);
  const isSaved = useRef(false);
  const prepared = useRef<Promise<unknown>>(undefined);

  // A photo that waits for its upload is checked under a stand-in id. One that was refused has none.
  function asUploaded(photo: AnyPhoto, position: number) {
    if (typeof photo !== 'string') return photo;
    const isRefused = isUnusable(client.getQueryState(uploadOf(photo).queryKey)?.error);
    return isRefused ? {} : { publicId: String(position).padStart(26, '0') };
  }

  const form = useSchemaForm({
    defaultValues: initial,
    schema: itemInputSchema,
    toInput: (draft) => ({ ...toItemInput(draft), photos: draft.photos.map(asUploaded) }),
    async onSubmit(input, { photos }) {
      // A second tap can land before the form has gone.
      if (isSaved.current) return;
      await onSave({ ...input, photos });
      isSaved.current = true;
    },
  });

  async function addPhotos(source: PhotoSource): Promise<void> {
    const assets = await choosePhotos(source, MOST_PHOTOS - form.values.photos.length);
    setPreparingCount((count) => count + assets.length);
    const adding = copyPhotos(assets).then((copies) => {
      setPreparingCount((count) => count - assets.length);
      form.set('photos', (photos) => [...photos, ...copies].slice(0, MOST_PHOTOS));
    });
    prepared.current = Promise.all([prepared.current, adding]);
  }

  return {
    ...form,
    isSaved: isSaved.current,
    addPhotos,
    /** Photos that have been chosen and are still being shrunk. Saving waits for them. */
    preparingCount,
    submit: () => void Promise.resolve(prepared.current).then(form.submit),
  };
}

export type ItemFormState = ReturnType<typeof useItemForm>;
