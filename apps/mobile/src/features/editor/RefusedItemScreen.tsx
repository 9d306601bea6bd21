import { useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemWrite, saveItem } from '@/features/items/save-item';
import { useFieldErrorText } from '@/i18n/errors';
import { type Queued, useOutbox, useQueued } from '@/platform/outbox';
import { goBack, Screen } from '@/ui/Screen';
import { Empty } from '@/ui/States';
import { draftOf, withChanges } from './draft';
import { ItemForm } from './ItemForm';
import { useItemForm } from './use-item-form';

function RefusedForm({ write }: { write: Queued<ItemWrite> }) {
  const { t } = useTranslation();
  const [outbox, textOf] = [useOutbox(), useFieldErrorText()];
  const { input, refusal } = write;
  // An item that was deleted meanwhile can only come back as a new one.
  const edit = refusal?.code === 'not_found' ? undefined : input.edit;
  const form = useItemForm(draftOf(input.item), async (item) => {
    await outbox.add(saveItem, { item, edit: edit && withChanges(edit, input.item, item) });
    await outbox.discard(write);
    goBack();
  });
  return (
    <ItemForm
      title={t(edit ? 'editor.editTitle' : 'editor.newTitle')}
      form={form}
      dirty={form.isDirty}
      refusal={refusal && textOf(refusal)}
    />
  );
}

/** Edits what a refused write held, and queues it again. */
export function RefusedItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useQueued(saveItem).find((write) => write.id === id && write.refusal);
  const [write, setWrite] = useState(found);
  if (found && !write) setWrite(found);
  if (write) return <RefusedForm write={write} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <Empty icon={CircleAlert} message={t('common.errors.not_found')} />
    </Screen>
  );
}
