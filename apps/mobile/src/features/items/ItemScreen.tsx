import { isEditable } from '@puzzle-swap/domain/items';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ItemFacts } from '@/features/imports/ItemFacts';
import { MemberRow } from '@/features/members/MemberRow';
import { SafetyMenu } from '@/features/moderation/SafetyMenu';
import { PhotoViewer } from '@/features/photos/PhotoViewer';
import { keyOfPhoto } from '@/features/photos/uploads';
import { RequestSheet } from '@/features/swaps/RequestSheet';
import { HeartButton } from '@/features/wishes/HeartButton';
import { useMe } from '@/platform/account';
import { useApiQuery, useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { BackButton, Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { Tag } from '@/ui/Tag';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { WaitingToSave } from './BoxRow';
import { ItemPreview } from './ItemPreview';
import { kindOf, whereIs } from './labels';
import type { ShownItem } from './save-item';
import { useItem } from './use-item';

function Gallery({ item }: { item: ShownItem }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const [enlarged, setEnlarged] = useState(false);
  const photo = item.photos[index] ?? item.photos[0];
  return (
    <View>
      <Tappable aria-label={t('photos.enlarge')} onPress={() => setEnlarged(true)}>
        <Picture full photo={photo} style={styles.hero} />
      </Tappable>
      {item.photos.length > 1 && (
        <Row wrap style={styles.thumbs}>
          {item.photos.map((thumb, position) => (
            <Tappable
              key={keyOfPhoto(thumb)}
              aria-label={t('photos.number', { number: position + 1 })}
              style={thumb !== photo && styles.dimmed}
              onPress={() => setIndex(position)}
            >
              <Picture photo={thumb} side={48} />
            </Tappable>
          ))}
        </Row>
      )}
      {enlarged && photo && (
        <PhotoViewer photo={photo} photos={item.photos} onClose={() => setEnlarged(false)} />
      )}
    </View>
  );
}

function ItemDetail({ item }: { item: ShownItem }) {
  const { t } = useTranslation();
  const [isOwn, isOnline] = [item.ownerId === useMe().id, useIsOnline()];
  const [requesting, setRequesting] = useState(false);
  const swap = useApiQuery(swapsApi.openItems, {}).data?.items.find(
    ({ itemId }) => itemId === item.id,
  );

  function mainAction() {
    if (isOwn && isEditable(item.status))
      return (
        <Button label={t('common.edit')} onPress={() => router.push(`/items/${item.id}/edit`)} />
      );
    if (swap)
      return (
        <Button
          kind="soft"
          label={t('items.openSwap')}
          onPress={() => router.push(`/swaps/${swap.swapId}`)}
        />
      );
    if (item.status !== 'swappable') return null;
    return (
      <Button
        label={t(isOnline ? 'items.request' : 'common.needsNetwork')}
        disabled={!isOnline}
        onPress={() => setRequesting(true)}
      />
    );
  }

  return (
    <Screen scroll={false} footer={mainAction()}>
      <ScrollView>
        <Gallery item={item} />
        <Column style={styles.text}>
          <Text variant="title">{item.title}</Text>
          {item.isPending && <WaitingToSave />}
          <Row wrap>
            {kindOf(t, item).map((label) => (
              <Tag key={label} label={label} />
            ))}
            {item.condition && <Tag kind="brand" label={t(`items.conditions.${item.condition}`)} />}
            {item.status !== 'swappable' && (
              <Tag kind="attention" label={t(`items.groups.${item.status}`)} />
            )}
          </Row>
          {item.missingNote ? <Text tone="attention">{item.missingNote}</Text> : null}
          {item.description ? <Text>{item.description}</Text> : null}
          <ItemFacts item={item} />
          {!isOwn && (
            <Card>
              <MemberRow member={{ ...item.owner, city: whereIs(t, item) }} />
            </Card>
          )}
        </Column>
      </ScrollView>
      <View style={styles.back}>
        <BackButton ground="card" />
        <Row>
          {item.status === 'swappable' && (
            <ShareButton title={item.title} path={`/items/${item.id}`} ground="card" />
          )}
          {!isOwn && item.status === 'swappable' && <HeartButton itemId={item.id} />}
          <SafetyMenu
            leave
            ground="card"
            member={item.owner}
            about={{ type: 'item', id: item.id }}
          />
        </Row>
      </View>
      {requesting && <RequestSheet item={item} onClose={() => setRequesting(false)} />}
    </Screen>
  );
}

export function ItemScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { item, query } = useItem(id);
  if (item) return <ItemDetail item={item} />;
  return <ItemPreview id={id} query={query} />;
}

const styles = StyleSheet.create({
  hero: { aspectRatio: 7 / 6, width: '100%', maxHeight: 480 },
  thumbs: { paddingHorizontal: space.lg, paddingTop: space.md },
  dimmed: { opacity: 0.55 },
  text: { padding: space.lg },
  back: {
    position: 'absolute',
    top: space.lg,
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
