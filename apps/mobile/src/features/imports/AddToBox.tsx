import { receivedApi } from '@puzzle-swap/domain/items';
import type { Swap } from '@puzzle-swap/domain/swaps';
import { router } from 'expo-router';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import { useTranslation } from 'react-i18next';
import { OWN_ITEM_VIEWS } from '@/features/items/views';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';

/** Shows only while a completed swap has something to add. */
export function AddToBox({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const input = { params: { id: swap.id } };
  const waiting = useApiQuery(receivedApi.waiting, input, { enabled: swap.state === 'completed' });
  const add = useApiMutation(receivedApi.addToBox, {
    invalidates: [receivedApi.waiting, ...OWN_ITEM_VIEWS],
  });
  if (!waiting.data?.itemIds.length) return null;

  const addAll = () =>
    add.mutateAsync(input).then(
      ({ items }) =>
        showToast(t('imports.received', { count: items.length }), () => router.navigate('/box')),
      (error) => showToast(errorText(error)),
    );
  return (
    <Button
      kind="soft"
      icon={PackagePlus}
      label={t('imports.addToBox')}
      busy={add.isPending}
      onPress={addAll}
    />
  );
}
