import { SECOND } from '@puzzle-swap/domain/core';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { type MessageWrite, sendMessage } from '@/features/chat/send-message';
import { type ItemWrite, saveItem } from '@/features/items/save-item';
import { useMe, useStorage } from '@/platform/account';
import { OUTBOX, type Queued, useOutbox } from '@/platform/outbox';
import { sweepCopies } from '@/platform/photo-copies';
import { onComeback, useComeback } from '@/platform/use-comeback';
import { DRAFT } from '@/platform/use-remembered';
import { showToast } from '@/ui/Toast';
import { warmCache } from './warm-cache';

/** Lets the first screen load before anything competes with it. */
const HOUSEKEEPING_DELAY = 3 * SECOND;

/** A refusal can come long after the member has moved on, so it leads back to what was refused. */
function useRefusalNotices(): void {
  const { t } = useTranslation();
  const [client, pathname] = [useQueryClient(), usePathname()];

  const announce = useEffectEvent(({ kind, input }: Queued) => {
    const [path, notice] =
      kind === sendMessage.name
        ? [`/swaps/${(input as MessageWrite).swapId}`, t('outbox.messageRefused')]
        : ['/box', t('outbox.itemRefused', { title: (input as ItemWrite).item.title })];
    if (pathname !== path || path === '/box') showToast(notice, () => router.navigate(path));
  });

  useEffect(
    () =>
      client.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const { options, state } = event.mutation;
        if (options.mutationKey?.[0] === OUTBOX) announce(state.variables);
      }),
    [client],
  );
}

/** Sends what waits on the device, and readies it for the next loss of network. Mount it once. */
export function useOfflineSupport(): void {
  const [client, outbox, storage] = [useQueryClient(), useOutbox(), useStorage()];
  const [memberId, isRestored] = [useMe().id, !useIsRestoring()];
  useComeback(() => outbox.restore([sendMessage, saveItem]), isRestored);
  useRefusalNotices();

  useEffect(() => {
    async function sweep(): Promise<void> {
      const unsent = await Promise.all([OUTBOX, DRAFT].map(storage.valuesUnder));
      await sweepCopies(memberId, unsent.flat());
    }
    // Whatever fails here is tried again later.
    const tidy = () => Promise.allSettled([sweep(), warmCache(client)]);
    let timer = setTimeout(tidy, HOUSEKEEPING_DELAY);
    const stopListening = onComeback(() => {
      clearTimeout(timer);
      timer = setTimeout(() => warmCache(client).catch(() => {}), HOUSEKEEPING_DELAY);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [client, storage, memberId]);
}
