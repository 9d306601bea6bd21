import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useContactWarning } from '@/features/chat/use-contact-warning';
import { categoryOptions } from '@/features/items/labels';
import { Button } from '@/ui/Button';
import { SingleChoice } from '@/ui/Choices';
import { ErrorText } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { ConditionFields, DetailFields, FormProblem, PieceCountField, StatusField } from './fields';
import { PhotosField } from './PhotosField';
import { ScanButton } from './ScanButton';
import type { ItemFormState } from './use-item-form';

interface ItemFormProps {
  title: string;
  form: ItemFormState;
  /** Whether to ask before leaving. A new item needs no question, since its draft is kept. */
  dirty?: boolean;
  /** Offers "Save and add another". It is told which button was pressed, ahead of the save. */
  onSaveChoice?(addsAnother: boolean): void;
  /** Why the server would not take it last time. */
  refusal?: string;
  children?: ReactNode;
}

export function ItemForm({ title, form, dirty, refusal, onSaveChoice, children }: ItemFormProps) {
  const { t } = useTranslation();
  const contact = useContactWarning();

  function save(addsAnother: boolean): void {
    onSaveChoice?.(addsAnother);
    contact.guard(form.values.description, form.submit);
  }

  // With large text two buttons would take a third of the screen, so one goes to the form's end.
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const addAnother = onSaveChoice && (
    <Button
      kind="soft"
      label={t('editor.saveAndAdd')}
      grow={!hasLargeText}
      onPress={() => save(true)}
    />
  );
  const footer = (
    <>
      <FormProblem form={form} />
      <Row wrap>
        {!hasLargeText && addAnother}
        <Button label={t('common.save')} grow onPress={() => save(false)} />
      </Row>
    </>
  );
  return (
    <Screen title={title} footer={footer} dirty={dirty}>
      <ErrorText>{refusal}</ErrorText>
      <PhotosField form={form} />
      <TextField
        {...form.text('title')}
        label={t('editor.title')}
        hint={t('editor.titleHint')}
        trailing={<ScanButton form={form} />}
      />
      <SingleChoice
        {...form.control('category')}
        label={t('items.category')}
        options={categoryOptions(t)}
      />
      <PieceCountField form={form} />
      <ConditionFields form={form} />
      <TextField
        {...form.text('description')}
        label={t('editor.description')}
        hint={t('editor.optional')}
        multiline
      />
      <StatusField form={form} />
      <DetailFields form={form} />
      {hasLargeText && addAnother}
      {children}
      {contact.dialog}
    </Screen>
  );
}
