import { type Swap, type SwapAction, swapsApi } from '@puzzle-swap/domain/swaps';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AddToBox } from '@/features/imports/AddToBox';
import { ReportSheet } from '@/features/moderation/ReportSheet';
import { ReviewSheet } from '@/features/reviews/ReviewSheet';
import { useErrorText } from '@/i18n/errors';
import { keyOf, useApiMutation, useApiQuery, useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Confirm } from '@/ui/Sheet';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { ProposeSheet } from './ProposeSheet';
import { SWAP_VIEWS } from './views';

/** In the order shown. */
const KINDS = {
  accept: 'primary',
  ship: 'primary',
  receive: 'primary',
  hand_over: 'soft',
  propose: 'soft',
  decline: 'plain',
  cancel: 'plain',
} as const;
const ORDER = Object.keys(KINDS) as SwapAction[];

/** These cannot be taken back, so they ask first. */
type Final = 'decline' | 'cancel' | 'receive' | 'hand_over';

export function SwapActions({ swap }: { swap: Swap }) {
  const { t } = useTranslation();
  const [errorText, isOnline] = [useErrorText(), useIsOnline()];
  const client = useQueryClient();
  const act = useApiMutation(swapsApi.act, { invalidates: SWAP_VIEWS });
  // A swap painted from the cache may be a version behind.
  const isCurrent = useApiQuery(swapsApi.get, { params: { id: swap.id } }).isFetchedAfterMount;
  const [sheet, setSheet] = useState<'propose' | 'review' | 'problem'>();
  const [asking, setAsking] = useState<{ action: Final; version: number }>();

  function run(body: { action: SwapAction; version: number }): void {
    setAsking(undefined);
    const params = { id: swap.id };
    // Shown at once, so that a quick next tap carries the new version.
    act.mutate(
      { params, body },
      { onSuccess: (next) => client.setQueryData(keyOf(swapsApi.get, { params }), next) },
    );
  }

  function press(action: SwapAction): void {
    if (action === 'propose') setSheet(action);
    else if (action === 'accept' || action === 'ship') run({ action, version: swap.version });
    else setAsking({ action, version: swap.version });
  }

  const shown = ORDER.filter((action) => swap.allowedActions.includes(action));
  return (
    <>
      {shown.length > 0 && (
        <Row wrap>
          {shown.map((action) => (
            <Button
              key={action}
              kind={KINDS[action]}
              label={t(`swaps.actions.${action}`)}
              disabled={!isOnline || !isCurrent || act.isPending}
              grow
              style={styles.action}
              onPress={() => press(action)}
            />
          ))}
        </Row>
      )}
      {swap.circleId && (
        <Button
          kind={swap.state === 'pending' ? 'primary' : 'plain'}
          label={t('wishes.seeCircle')}
          grow
          style={styles.action}
          onPress={() => router.push(`/circles/${swap.circleId}`)}
        />
      )}
      {swap.state === 'shipped_partial' && !swap.disputed && (
        <Button
          kind="plain"
          label={t('moderation.report.swap')}
          disabled={!isOnline}
          grow
          style={styles.action}
          onPress={() => setSheet('problem')}
        />
      )}
      {swap.canReview && <Button label={t('reviews.leave')} onPress={() => setSheet('review')} />}
      <AddToBox swap={swap} />
      <ErrorText>
        {isOnline ? (act.error ? errorText(act.error) : undefined) : t('common.needsNetwork')}
      </ErrorText>
      {sheet === 'propose' && <ProposeSheet swap={swap} onClose={() => setSheet(undefined)} />}
      {sheet === 'review' && <ReviewSheet swap={swap} onClose={() => setSheet(undefined)} />}
      {sheet === 'problem' && (
        <ReportSheet target={{ type: 'swap', id: swap.id }} onClose={() => setSheet(undefined)} />
      )}
      {asking && (
        <Confirm
          title={t(`swaps.actions.${asking.action}`)}
          message={t(`swaps.confirm.${asking.action}`)}
          confirmLabel={t('swaps.yes')}
          cancelLabel={t('swaps.notNow')}
          onConfirm={() => run(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
});
