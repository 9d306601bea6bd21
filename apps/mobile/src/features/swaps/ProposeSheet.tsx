import { type Swap, swapsApi } from '@puzzle-swap/domain/swaps';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { useSchemaForm } from '@/ui/use-schema-form';
import { ItemPicker } from './ItemPicker';
import { SWAP_VIEWS } from './views';

export function ProposeSheet({ swap, onClose }: { swap: Swap; onClose(): void }) {
  const { t } = useTranslation();
  const act = useApiMutation(swapsApi.act, { invalidates: SWAP_VIEWS });
  const form = useSchemaForm({
    defaultValues: { requestedItemIds: swap.requestedItemIds, offeredItemIds: swap.offeredItemIds },
    schema: swapsApi.act.body,
    toInput: (values) => ({ ...values, action: 'propose', version: swap.version }),
    onSubmit: (body) => act.mutateAsync({ params: { id: swap.id }, body }).then(onClose),
  });
  const side = (ownerId: string) => ({
    ownerId,
    label: t(ownerId === swap.partner.id ? 'swaps.get' : 'swaps.give'),
  });
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t('swaps.sendProposal')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      title={t('swaps.actions.propose')}
      dirty={form.isDirty}
      onClose={onClose}
      footer={footer}
    >
      <ItemPicker {...form.control('requestedItemIds')} {...side(swap.ownerId)} />
      <ItemPicker {...form.control('offeredItemIds')} {...side(swap.requesterId)} />
    </Sheet>
  );
}
