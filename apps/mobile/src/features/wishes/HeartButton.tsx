import { wishesApi } from '@puzzle-swap/domain/wishes';
import { useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { keyOf, useApiMutation, useApiQuery } from '@/platform/queries';
import { IconButton } from '@/ui/Button';
import { showToast } from '@/ui/Toast';
import { WISH_VIEWS } from './views';

export function HeartButton({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const wishes = useApiQuery(wishesApi.list, { query: { itemId } });
  const create = useApiMutation(wishesApi.create, { invalidates: WISH_VIEWS });
  const remove = useApiMutation(wishesApi.remove, { invalidates: WISH_VIEWS });
  const client = useQueryClient();
  const wish = wishes.data?.items[0];
  const isWished = create.isPending || (wish !== undefined && !remove.isPending);

  function toggle(): void {
    if (create.isPending || remove.isPending) return;
    const show = (items: unknown[]) =>
      client.setQueryData(keyOf(wishesApi.list, { query: { itemId } }), {
        items,
        nextCursor: null,
      });
    const onError = (error: unknown) => showToast(errorText(error));
    if (wish) remove.mutate({ params: { id: wish.id } }, { onSuccess: () => show([]), onError });
    else create.mutate({ body: { itemId } }, { onSuccess: (made) => show([made]), onError });
  }

  return (
    <IconButton
      icon={Heart}
      ground="card"
      tone={isWished ? 'attention' : 'ink'}
      filled={isWished}
      label={t(isWished ? 'wishes.unheart' : 'wishes.heart')}
      onPress={toggle}
    />
  );
}
