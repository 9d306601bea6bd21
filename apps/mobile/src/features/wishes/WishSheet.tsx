import { isApiError } from '@puzzle-swap/domain/core';
import { SCOPES } from '@puzzle-swap/domain/items';
import { looseWishOf, wishesApi } from '@puzzle-swap/domain/wishes';
import { useTranslation } from 'react-i18next';
import { FilterFields, useFilterForm } from '@/features/items/FilterFields';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { WISH_VIEWS } from './views';

export function WishSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const create = useApiMutation(wishesApi.create, { invalidates: WISH_VIEWS });
  const form = useFilterForm({ scope: 'near' }, (filters) =>
    create.mutateAsync({ body: looseWishOf(filters) }).then(onClose),
  );
  const tooVague = isApiError(create.error) && create.error.fields?.words;
  const footer = (
    <>
      <ErrorText>
        {form.failure && tooVague ? t('wishes.errors.wish_too_vague') : form.failure}
      </ErrorText>
      <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={t('wishes.add')} dirty={form.isDirty} footer={footer} onClose={onClose}>
      <TextField
        {...form.text('q')}
        label={t('wishes.words')}
        hint={t('wishes.wordsHint')}
        onSubmitEditing={form.submit}
      />
      <SingleChoice
        {...form.control('scope')}
        label={t('items.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`items.scopes.${value}`) }))}
      />
      <FilterFields form={form} />
    </Sheet>
  );
}
