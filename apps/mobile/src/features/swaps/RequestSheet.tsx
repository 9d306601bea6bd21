import type { ItemCard } from '@puzzle-swap/domain/items';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useContactWarning } from '@/features/chat/use-contact-warning';
import { useMe } from '@/platform/account';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { ItemPicker } from './ItemPicker';
import { SWAP_VIEWS } from './views';

interface RequestSheetProps {
  item: Pick<ItemCard, 'id' | 'title'>;
  /** The items to start with, from a match. */
  offering?: string[];
  onClose(): void;
}

export function RequestSheet({ item, offering = [], onClose }: RequestSheetProps) {
  const { t } = useTranslation();
  const [me, contact] = [useMe(), useContactWarning()];
  const request = useApiMutation(swapsApi.request, {
    invalidates: [...SWAP_VIEWS, wishesApi.matches],
  });
  const wanted = useApiQuery(wishesApi.wantedInReturn, { params: { id: item.id } }).data?.items;
  const form = useSchemaForm({
    defaultValues: { offeredItemIds: offering, message: '' },
    schema: swapsApi.request.body,
    toInput: (values) => ({ ...values, requestedItemIds: [item.id] }),
    async onSubmit(body) {
      const swap = await request.mutateAsync({ body });
      onClose();
      router.push(`/swaps/${swap.id}`);
    },
  });
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button
        label={t('swaps.sendRequest')}
        busy={form.isSubmitting}
        onPress={() => contact.guard(form.values.message, form.submit)}
      />
    </>
  );
  return (
    <Sheet
      title={t('swaps.requestTitle', { title: item.title })}
      dirty={form.values.message !== ''}
      onClose={onClose}
      footer={footer}
    >
      <ItemPicker
        {...form.control('offeredItemIds')}
        ownerId={me.id}
        wanted={wanted}
        label={t('swaps.give')}
        hint={t('swaps.offerHint')}
      />
      <TextField
        {...form.text('message')}
        label={t('chat.message')}
        hint={t('editor.optional')}
        multiline
      />
      {contact.dialog}
    </Sheet>
  );
}
