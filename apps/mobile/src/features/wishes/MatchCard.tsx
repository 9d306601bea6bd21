import { circlesApi } from '@puzzle-swap/domain/circles';
import { type Match, wishesApi } from '@puzzle-swap/domain/wishes';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LegRow } from '@/features/circles/LegRow';
import { distanceText } from '@/features/places/labels';
import { RequestSheet } from '@/features/swaps/RequestSheet';
import { SWAP_VIEWS } from '@/features/swaps/views';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useIsOnline } from '@/platform/queries';
import { Button, IconButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Layout';
import { Picture } from '@/ui/Picture';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';
import { space } from '@/ui/theme';

type Leg = Match['legs'][number];

function DirectSwap({ give, get }: { give: Leg; get: Leg }) {
  const { t } = useTranslation();
  const [requesting, setRequesting] = useState(false);
  const picture = ({ item }: Leg) => (
    <Tappable aria-label={item.title} onPress={() => router.push(`/items/${item.id}`)}>
      <Picture photo={item.photos[0]} side={72} />
    </Tappable>
  );
  return (
    <>
      <Row justify="space-evenly">
        {picture(give)}
        <Icon glyph={ArrowLeftRight} />
        {picture(get)}
      </Row>
      <Text>
        {t('wishes.directText', {
          name: get.from.displayName,
          give: give.item.title,
          get: get.item.title,
          distance: distanceText(t, get.distanceBand),
        })}
      </Text>
      <Button
        kind="soft"
        label={t('wishes.propose')}
        disabled={!useIsOnline()}
        onPress={() => setRequesting(true)}
      />
      {requesting && (
        <RequestSheet
          item={get.item}
          offering={[give.itemId]}
          onClose={() => setRequesting(false)}
        />
      )}
    </>
  );
}

function CircleProposal({ legs }: { legs: Leg[] }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const start = useApiMutation(circlesApi.start, {
    invalidates: [...SWAP_VIEWS, wishesApi.matches],
  });
  const begin = () =>
    start.mutateAsync({ body: { itemIds: legs.map((leg) => leg.itemId) } }).then(
      ({ id }) => router.push(`/circles/${id}`),
      (error) => showToast(errorText(error)),
    );
  return (
    <>
      {legs.map((leg) => (
        <LegRow
          key={leg.itemId}
          leg={leg}
          photo={leg.item.photos[0]}
          href={`/items/${leg.itemId}`}
        />
      ))}
      <Button
        label={t('wishes.start')}
        busy={start.isPending}
        disabled={!useIsOnline()}
        onPress={begin}
      />
    </>
  );
}

export function MatchCard({ match: { id, legs } }: { match: Match }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const dismiss = useApiMutation(wishesApi.dismiss, { invalidates: [wishesApi.matches] });
  const [give, get] = legs;
  return (
    <Column gap="none" style={{ marginBottom: space.md }}>
      <Row justify="space-between">
        <Text variant="heading">
          {legs.length === 2 ? t('wishes.direct') : t('wishes.circleOf', { count: legs.length })}
        </Text>
        <IconButton
          icon={X}
          tone="muted"
          label={t('wishes.dismiss')}
          onPress={() =>
            dismiss.mutate({ params: { id } }, { onError: (error) => showToast(errorText(error)) })
          }
        />
      </Row>
      <Card>
        {give && get && legs.length === 2 ? (
          <DirectSwap give={give} get={get} />
        ) : (
          <CircleProposal legs={legs} />
        )}
      </Card>
    </Column>
  );
}
