import { SCOPES, type Scope } from '@puzzle-swap/domain/items';
import { wishesApi, wishInputSchema } from '@puzzle-swap/domain/wishes';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { useSchemaForm } from '@/ui/use-schema-form';
import { WISH_VIEWS } from './views';

export function WishSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const create = useApiMutation(wishesApi.create, { invalidates: WISH_VIEWS });
  const form = useSchemaForm({
    defaultValues: { words: '', scope: 'near' as Scope },
    schema: wishInputSchema,
    onSubmit: (body) => create.mutateAsync({ body }).then(onClose),
  });
  const footer = (
    <>
      <ErrorText>{form.failure}</ErrorText>
      <Button label={t('common.save')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Sheet title={t('wishes.add')} dirty={form.isDirty} footer={footer} onClose={onClose}>
      <TextField
        {...form.text('words')}
        label={t('wishes.words')}
        hint={t('wishes.wordsHint')}
        onSubmitEditing={form.submit}
      />
      <SingleChoice
        {...form.control('scope')}
        label={t('items.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`items.scopes.${value}`) }))}
      />
    </Sheet>
  );
}
