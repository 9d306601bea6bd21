import { type Circle, type CircleAction, circlesApi } from '@puzzle-swap/domain/circles';
import { router, useLocalSearchParams } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { nameOf } from '@/features/members/labels';
import { MemberRow } from '@/features/members/MemberRow';
import { deadlineText, stateOf } from '@/features/swaps/sentences';
import { SWAP_VIEWS } from '@/features/swaps/views';
import { useErrorText } from '@/i18n/errors';
import { useApiMutation, useApiQuery, useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ErrorText } from '@/ui/Field';
import { Column } from '@/ui/Layout';
import { MenuRow } from '@/ui/MenuRow';
import { Screen } from '@/ui/Screen';
import { Confirm } from '@/ui/Sheet';
import { Unloaded } from '@/ui/States';
import { Text } from '@/ui/Text';
import { LegRow } from './LegRow';
import { circleStatus } from './sentences';

function CircleActions({ circle: { id, version, allowedActions } }: { circle: Circle }) {
  const { t } = useTranslation();
  const [errorText, isOnline] = [useErrorText(), useIsOnline()];
  const act = useApiMutation(circlesApi.act, { invalidates: SWAP_VIEWS });
  const [asking, setAsking] = useState<CircleAction>();

  function run(action: CircleAction): void {
    setAsking(undefined);
    act.mutate({ params: { id }, body: { action, version } });
  }

  return (
    <>
      <ErrorText>
        {isOnline ? (act.error ? errorText(act.error) : undefined) : t('common.needsNetwork')}
      </ErrorText>
      {allowedActions.map((action) => (
        <Button
          key={action}
          kind={action === 'agree' ? 'primary' : 'plain'}
          label={t(`wishes.circle.actions.${action}`)}
          disabled={!isOnline || act.isPending}
          onPress={() => (action === 'agree' ? run(action) : setAsking(action))}
        />
      ))}
      {asking && (
        <Confirm
          danger
          title={t(`wishes.circle.actions.${asking}`)}
          message={t('wishes.circle.endsForAll')}
          confirmLabel={t('swaps.yes')}
          cancelLabel={t('swaps.notNow')}
          onConfirm={() => run(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

function CircleDetail({ circle }: { circle: Circle }) {
  const { t } = useTranslation();
  const { legs, state, agreedBy } = circle;
  const [given, received] = [legs[0], legs.at(-1)];

  function progressOf(leg: Circle['legs'][number]) {
    if (state === 'pending') {
      const agreed = agreedBy.includes(leg.fromUserId);
      return (
        <Text variant="label" tone={agreed ? 'brand' : 'attention'}>
          {t(agreed ? 'wishes.circle.agreed' : 'wishes.circle.notYet')}
        </Text>
      );
    }
    return (
      <Text variant="label" tone="brand">
        {t(`swaps.states.${stateOf(leg)}`)}
      </Text>
    );
  }

  return (
    <Screen
      title={t('wishes.circleOf', { count: legs.length })}
      footer={circle.allowedActions.length > 0 && <CircleActions circle={circle} />}
    >
      <Column gap="none">
        <Text variant="strong">{circleStatus(t, circle)}</Text>
        {circle.deadlineAt && (
          <Text variant="small" tone="muted">
            {deadlineText(t, { ...circle, circleId: circle.id })}
          </Text>
        )}
      </Column>
      <Card>
        {legs.map((leg) => (
          <LegRow
            key={leg.itemId}
            leg={leg}
            photo={leg.item.photo}
            href={leg.from.status === 'active' ? `/items/${leg.itemId}` : undefined}
          >
            {progressOf(leg)}
          </LegRow>
        ))}
      </Card>
      {given && received && (
        <Card flush>
          <MenuRow
            icon={Send}
            label={t('wishes.circle.giveThread', { name: nameOf(t, given.to) })}
            onPress={() => router.push(`/swaps/${given.swapId}`)}
          />
          <MenuRow
            icon={Inbox}
            label={t('wishes.circle.receiveThread', { name: nameOf(t, received.from) })}
            onPress={() => router.push(`/swaps/${received.swapId}`)}
          />
        </Card>
      )}
      <Card>
        {legs.slice(1).map(({ from }) => (
          <MemberRow key={from.id} member={from} />
        ))}
      </Card>
      <Text variant="small" tone="muted">
        {t('wishes.circle.how')}
      </Text>
    </Screen>
  );
}

export function CircleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const circle = useApiQuery(circlesApi.get, { params: { id } });
  if (circle.data) return <CircleDetail circle={circle.data} />;
  return (
    <Screen title="">
      <Unloaded query={circle} />
    </Screen>
  );
}
