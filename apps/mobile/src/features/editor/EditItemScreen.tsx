import { itemsApi } from '@puzzle-swap/domain/items';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ShownItem } from '@/features/items/save-item';
import { useForgetDeleted } from '@/features/items/use-forget-deleted';
import { useItem } from '@/features/items/use-item';
import { OWN_ITEM_VIEWS } from '@/features/items/views';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { goBack, Screen } from '@/ui/Screen';
import { Confirm } from '@/ui/Sheet';
import { Unloaded } from '@/ui/States';
import { changedFields, draftOf } from './draft';
import { ItemForm } from './ItemForm';
import { useItemForm } from './use-item-form';
import { useSaveEdit } from './use-save-edit';

function DeleteButton({ id, onDeleted }: { id: string; onDeleted(): void }) {
  const { t } = useTranslation();
  const [errorText, isOnline, forget] = [useErrorText(), useIsOnline(), useForgetDeleted()];
  const remove = useApiMutation(itemsApi.remove, { invalidates: OWN_ITEM_VIEWS });
  const [asking, setAsking] = useState(false);
  const onSuccess = () => forget([id]).then(onDeleted);
  return (
    <>
      <Button
        kind="danger"
        label={t(isOnline ? 'common.delete' : 'editor.deleteOffline')}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Confirm
          danger
          title={t('editor.deleteTitle')}
          message={t('editor.deleteText')}
          confirmLabel={t('common.delete')}
          busy={remove.isPending}
          error={remove.error ? errorText(remove.error) : undefined}
          onConfirm={() => remove.mutate({ params: { id } }, { onSuccess })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

/** The editor opens from the cache, and a newer state of the item may come at any moment. */
function useEditForm(first: ShownItem, latest: ShownItem | undefined) {
  const [opened, setOpened] = useState(first);
  const save = useSaveEdit(opened);
  const form = useItemForm(draftOf(opened), (item) => save(item).then(goBack));

  const follow = useEffectEvent((updatedAt: string | undefined) => {
    if (!latest || updatedAt === opened.updatedAt) return;
    const touched = changedFields(draftOf(opened), form.values);
    const next = { ...latest, ...Object.fromEntries(touched.map((name) => [name, opened[name]])) };
    setOpened(next);
    form.follow(draftOf(next));
  });
  useEffect(() => follow(latest?.updatedAt), [latest?.updatedAt]);
  return form;
}

function EditForm({ opened, latest }: { opened: ShownItem; latest: ShownItem | undefined }) {
  const { t } = useTranslation();
  const form = useEditForm(opened, latest);
  const [isDeleted, setDeleted] = useState(false);
  // After the render that lifts the question about unsaved changes.
  useEffect(() => {
    if (isDeleted) router.dismissTo('/box');
  }, [isDeleted]);
  return (
    <ItemForm title={t('editor.editTitle')} form={form} dirty={form.isDirty && !isDeleted}>
      <DeleteButton id={opened.id} onDeleted={() => setDeleted(true)} />
    </ItemForm>
  );
}

export function EditItemScreen() {
  const { t } = useTranslation();
  const { item, query } = useItem(useLocalSearchParams<{ id: string }>().id);
  // Held, so that nothing which happens to the item meanwhile takes away what is being typed.
  const [opened, setOpened] = useState(item);
  if (item && !opened) setOpened(item);
  if (opened) return <EditForm opened={opened} latest={item} />;
  return (
    <Screen title={t('editor.editTitle')}>
      <Unloaded query={query} />
    </Screen>
  );
}
