import type { TableFilters } from '@puzzle-swap/domain/items';
import { isSpecific, looseWishOf, wishesApi } from '@puzzle-swap/domain/wishes';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { showToast } from '@/ui/Toast';
import { WISH_VIEWS } from './views';

/** Shows once the search asks for something. */
export function SaveSearchButton({ filters }: { filters: TableFilters }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const create = useApiMutation(wishesApi.create, { invalidates: WISH_VIEWS });
  const body = looseWishOf(filters);
  const isSaved =
    create.isSuccess && JSON.stringify(create.variables.body) === JSON.stringify(body);
  if (!isSpecific(filters)) return null;
  return (
    <Button
      pill
      kind="plain"
      icon={isSaved ? Check : Heart}
      label={t(isSaved ? 'wishes.searchSaved' : 'wishes.saveSearch')}
      busy={create.isPending}
      onPress={() =>
        isSaved
          ? router.navigate('/wishes?view=mine')
          : create.mutate({ body }, { onError: (error) => showToast(errorText(error)) })
      }
    />
  );
}
