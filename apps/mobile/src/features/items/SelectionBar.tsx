import { BULK_LIMIT, type BulkAction, itemsApi } from '@puzzle-swap/domain/items';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useErrorText } from '@/i18n/errors';
import { call } from '@/platform/api';
import { invalidate, useIsOnline } from '@/platform/queries';
import { Button } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Row } from '@/ui/Layout';
import { Confirm } from '@/ui/Sheet';
import { showToast } from '@/ui/Toast';
import { space } from '@/ui/theme';
import { useForgetDeleted } from './use-forget-deleted';
import { OWN_ITEM_VIEWS } from './views';

const KINDS = { swappable: 'primary', kept: 'soft', delete: 'danger' } as const;

/** Resolves to how many items were left as they were. Doing it twice changes nothing more. */
function useBulkAction(ids: string[]) {
  const [client, forget] = [useQueryClient(), useForgetDeleted()];
  return useMutation({
    networkMode: 'always',
    async mutationFn(action: BulkAction) {
      let skipped = 0;
      for (let start = 0; start < ids.length; start += BULK_LIMIT) {
        const batch = ids.slice(start, start + BULK_LIMIT);
        const { skippedIds } = await call(itemsApi.bulk, { body: { ids: batch, action } });
        skipped += skippedIds.length;
        if (action === 'delete') await forget(batch.filter((id) => !skippedIds.includes(id)));
      }
      return skipped;
    },
    onSettled: () => void invalidate(client, ...OWN_ITEM_VIEWS),
  });
}

interface SelectionBarProps {
  ids: string[];
  /** Whether keeping these would close someone's request. */
  areRequested: boolean;
  onDone(): void;
}

export function SelectionBar({ ids, areRequested, onDone }: SelectionBarProps) {
  const { t } = useTranslation();
  const [errorText, isOnline, bulk] = [useErrorText(), useIsOnline(), useBulkAction(ids)];
  const [asking, setAsking] = useState<'kept' | 'delete'>();

  function run(action: BulkAction): void {
    setAsking(undefined);
    bulk.mutate(action, {
      onSuccess(skipped) {
        const count = ids.length - skipped;
        const outcome = [
          count > 0 && t(`items.bulk.done.${action}`, { count }),
          skipped > 0 && t('items.bulk.skipped', { count: skipped }),
        ];
        showToast(outcome.filter(Boolean).join(' '));
        onDone();
      },
    });
  }

  function press(action: BulkAction): void {
    if (action === 'delete' || (action === 'kept' && areRequested)) setAsking(action);
    else run(action);
  }

  return (
    <>
      <ErrorText>
        {isOnline ? (bulk.error ? errorText(bulk.error) : undefined) : t('common.needsNetwork')}
      </ErrorText>
      <Row wrap>
        {(Object.keys(KINDS) as BulkAction[]).map((action) => (
          <Button
            key={action}
            kind={KINDS[action]}
            label={t(`items.bulk.actions.${action}`)}
            disabled={ids.length === 0 || !isOnline || bulk.isPending}
            busy={bulk.isPending && bulk.variables === action}
            style={styles.action}
            onPress={() => press(action)}
          />
        ))}
      </Row>
      {asking && (
        <Confirm
          danger={asking === 'delete'}
          title={t(`items.bulk.ask.${asking}`, { count: ids.length })}
          message={t(`items.bulk.warn.${asking}`)}
          confirmLabel={t(`items.bulk.actions.${asking}`)}
          onConfirm={() => run(asking)}
          onClose={() => setAsking(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
