import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemContent, saveItem } from '@/features/items/save-item';
import { useOutbox } from '@/platform/outbox';
import { DRAFT, useRemembered } from '@/platform/use-remembered';
import { showToast } from '@/ui/Toast';
import { BLANK, type Draft, draftOf, habitsOf, holdsOnlyHabits } from './draft';
import { ItemForm } from './ItemForm';
import { useItemForm } from './use-item-form';

interface NewItemFormProps {
  initial: Draft;
  onChange(draft: Draft): void;
  onSaved(item: ItemContent, addsAnother: boolean): void;
}

function NewItemForm({ initial, onChange, onSaved }: NewItemFormProps) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const addsAnother = useRef(false);
  const form = useItemForm(initial, async (item) => {
    await outbox.add(saveItem, { item });
    onSaved(item, addsAnother.current);
  });

  const { values, isSaved } = form;
  useEffect(() => {
    if (!isSaved) onChange(holdsOnlyHabits(values) ? BLANK : values);
  }, [onChange, values, isSaved]);

  return (
    <ItemForm
      title={t('editor.newTitle')}
      form={form}
      onSaveChoice={(choice) => {
        addsAnother.current = choice;
      }}
    />
  );
}

export function NewItemScreen() {
  const { t } = useTranslation();
  const [draft, setDraft] = useRemembered(DRAFT, BLANK);
  const [next, setNext] = useState<{ number: number; initial: Draft }>();
  // A draft stored by an earlier version lacks the newer fields.
  if (draft && !next) setNext({ number: 1, initial: { ...BLANK, ...draft } });
  if (!next) return null;

  function onSaved(item: ItemContent, addsAnother: boolean): void {
    setDraft(BLANK);
    if (!addsAnother) return void router.dismissTo('/box');
    showToast(t('editor.added', { title: item.title }));
    setNext({ number: (next?.number ?? 0) + 1, initial: habitsOf(draftOf(item)) });
  }

  return (
    <NewItemForm key={next.number} initial={next.initial} onChange={setDraft} onSaved={onSaved} />
  );
}
