import { reviewInputSchema, reviewsApi } from '@puzzle-swap/domain/reviews';
import { type Swap, swapsApi } from '@puzzle-swap/domain/swaps';
import { useTranslation } from 'react-i18next';
import { useContactWarning } from '@/features/chat/use-contact-warning';
import { nameOf } from '@/features/members/labels';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText, Field } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { StarsInput } from './Stars';

export function ReviewSheet({ swap, onClose }: { swap: Swap; onClose(): void }) {
  const { t } = useTranslation();
  const contact = useContactWarning();
  const create = useApiMutation(reviewsApi.create, {
    invalidates: [swapsApi.get, swapsApi.list, reviewsApi.ofMember],
  });
  const form = useSchemaForm({
    defaultValues: { stars: null as number | null, comment: '' },
    schema: reviewInputSchema,
    toInput: (values) => ({ ...values, swapId: swap.id }),
    onSubmit: (body) => create.mutateAsync({ body }).then(onClose),
  });
  const footer = (
    <Button
      label={t('reviews.publish')}
      busy={form.isSubmitting}
      onPress={() => contact.guard(form.values.comment, form.submit)}
    />
  );
  return (
    <Sheet
      title={t('reviews.title', { name: nameOf(t, swap.partner) })}
      dirty={form.values.comment !== ''}
      onClose={onClose}
      footer={footer}
    >
      <Field label={t('reviews.rating')} error={form.errorOf('stars')}>
        <StarsInput {...form.control('stars')} />
      </Field>
      <TextField
        {...form.text('comment')}
        label={t('reviews.comment')}
        hint={t('reviews.hint')}
        multiline
      />
      <ErrorText>{form.failure}</ErrorText>
      {contact.dialog}
    </Sheet>
  );
}
