import { type ItemInput, itemsApi } from '@puzzle-swap/domain/items';
import { useTranslation } from 'react-i18next';
import { OWN_ITEM_VIEWS } from '@/features/items/views';
import { useApiMutation } from '@/platform/queries';
import { useRemembered } from '@/platform/use-remembered';
import { goBack } from '@/ui/Screen';
import { BLANK } from './draft';
import { ItemForm } from './ItemForm';

export function NewItemScreen() {
  const { t } = useTranslation();
  const [draft, setDraft] = useRemembered('draft', BLANK);
  const create = useApiMutation(itemsApi.create, { invalidates: OWN_ITEM_VIEWS });

  async function save(body: ItemInput): Promise<void> {
    await create.mutateAsync({ body });
    setDraft(BLANK);
    goBack();
  }

  return (
    draft && (
      <ItemForm title={t('editor.newTitle')} initial={draft} onChange={setDraft} onSave={save} />
    )
  );
}
