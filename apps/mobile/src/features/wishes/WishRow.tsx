import { WISH_LIMITS, type Wish, wishesApi } from '@puzzle-swap/domain/wishes';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { whereIs } from '@/features/items/labels';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation } from '@/platform/queries';
import { IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tag } from '@/ui/Tag';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { space } from '@/ui/theme';
import { describeFilters } from './labels';
import { WISH_VIEWS } from './views';

export function WishRow({ wish }: { wish: Wish }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const remove = useApiMutation(wishesApi.remove, { invalidates: WISH_VIEWS });
  const { id, filters, listing, listingCount: count, newCount } = wish;
  const [title = '', ...details] = [
    wish.title,
    ...(filters ? describeFilters(t, filters) : []),
  ].filter(Boolean);
  const heartStatus = listing ? whereIs(t, listing) : t('wishes.gone');
  const looseStatus =
    count > 0
      ? t(count < WISH_LIMITS.hits ? 'wishes.found' : 'wishes.foundMany', { count })
      : t('wishes.noneYet');

  function open(): void {
    const params = Object.fromEntries(
      Object.entries({ ...filters, title }).map(([name, value]) => [name, String(value)]),
    );
    router.push(filters ? { pathname: '/wish', params } : `/items/${wish.itemId}`);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Tappable style={styles.body} disabled={!filters && !listing} onPress={open}>
          <Row gap="md">
            <Picture photo={listing?.photos[0]} side={56} />
            <Column fill gap="none" align="flex-start">
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              {details.length > 0 && (
                <Text variant="small" tone="muted">
                  {details.join(' · ')}
                </Text>
              )}
              <Text variant="small" tone={filters && count > 0 ? 'brand' : 'muted'}>
                {filters ? looseStatus : heartStatus}
              </Text>
              {newCount > 0 && (
                <Tag kind="attention" label={t('wishes.fresh', { count: newCount })} />
              )}
            </Column>
          </Row>
        </Tappable>
        <IconButton
          icon={X}
          tone="muted"
          label={t('wishes.remove', { title })}
          onPress={() =>
            remove.mutate({ params: { id } }, { onError: (error) => showToast(errorText(error)) })
          }
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.sm }, body: { flex: 1 } });
