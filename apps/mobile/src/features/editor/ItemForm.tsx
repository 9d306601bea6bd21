import { type ItemInput, itemInputSchema } from '@puzzle-swap/domain/items';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useContactWarning } from '@/features/chat/use-contact-warning';
import { categoryOptions, conditionOptions } from '@/features/items/labels';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { Toggle } from '@/ui/Toggle';
import { useSchemaForm } from '@/ui/use-schema-form';
import { type Draft, toItemInput } from './draft';
import { PhotosField } from './PhotosField';

interface ItemFormProps {
  title: string;
  initial: Draft;
  onChange?(draft: Draft): void;
  onSave(item: ItemInput): Promise<unknown>;
  children?: ReactNode;
}

export function ItemForm({ title, initial, onChange, onSave, children }: ItemFormProps) {
  const { t } = useTranslation();
  const contact = useContactWarning();
  const form = useSchemaForm({
    defaultValues: initial,
    schema: itemInputSchema,
    toInput: toItemInput,
    onSubmit: onSave,
  });
  const { values } = form;
  useEffect(() => onChange?.(values), [onChange, values]);

  const footer = (
    <>
      <ErrorText>{form.hasFieldErrors ? t('common.errors.invalid_input') : form.failure}</ErrorText>
      <Button
        label={t('common.save')}
        busy={form.isSubmitting}
        onPress={() => contact.guard(values.description, form.submit)}
      />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <PhotosField
        photos={values.photos}
        invalid={Boolean(form.errorOf('photos'))}
        onChange={(update) => form.set('photos', update)}
      />
      <TextField {...form.text('title')} label={t('editor.title')} />
      <SingleChoice
        {...form.control('category')}
        label={t('items.category')}
        options={categoryOptions(t)}
      />
      <TextField
        {...form.text('pieceCount')}
        label={t('editor.pieceCount')}
        hint={values.category === 'board_game' ? t('editor.optional') : undefined}
        inputMode="numeric"
      />
      <SingleChoice
        {...form.control('condition')}
        label={t('items.condition')}
        options={conditionOptions(t)}
      />
      {values.condition === 'missing_pieces' && (
        <TextField {...form.text('missingNote')} label={t('editor.missingNote')} />
      )}
      <TextField
        {...form.text('description')}
        label={t('editor.description')}
        hint={t('editor.optional')}
        multiline
      />
      <Toggle
        label={t('editor.swappable')}
        hint={t('editor.swappableHint')}
        value={values.status === 'swappable'}
        onChange={(on) => form.set('status', on ? 'swappable' : 'kept')}
      />
      {children}
      {contact.dialog}
    </Screen>
  );
}
