import { itemsApi } from '@puzzle-swap/domain/items';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OWN_ITEM_VIEWS } from '@/features/items/views';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { goBack, Screen } from '@/ui/Screen';
import { Confirm } from '@/ui/Sheet';
import { Unloaded } from '@/ui/States';
import { draftOf } from './draft';
import { ItemForm } from './ItemForm';

export function EditItemScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const item = useApiQuery(itemsApi.get, { params });
  const update = useApiMutation(itemsApi.update, { invalidates: OWN_ITEM_VIEWS });
  const remove = useApiMutation(itemsApi.remove, { invalidates: OWN_ITEM_VIEWS });
  const [deleting, setDeleting] = useState(false);

  if (!item.data) {
    return (
      <Screen title={t('editor.editTitle')}>
        <Unloaded query={item} />
      </Screen>
    );
  }
  return (
    <ItemForm
      title={t('editor.editTitle')}
      initial={draftOf(item.data)}
      onSave={(body) => update.mutateAsync({ params, body }).then(goBack)}
    >
      <Button kind="danger" label={t('common.delete')} onPress={() => setDeleting(true)} />
      {deleting && (
        <Confirm
          danger
          title={t('editor.deleteTitle')}
          message={t('editor.deleteText')}
          confirmLabel={t('common.delete')}
          busy={remove.isPending}
          error={remove.error ? errorText(remove.error) : undefined}
          onConfirm={() => remove.mutate({ params }, { onSuccess: () => router.dismissTo('/box') })}
          onClose={() => setDeleting(false)}
        />
      )}
    </ItemForm>
  );
}
