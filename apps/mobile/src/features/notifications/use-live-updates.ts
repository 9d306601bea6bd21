import { type MemberFrame, memberStream } from '@puzzle-swap/domain/notifications';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { eventText } from '@/features/swaps/sentences';
import { SWAP_VIEWS } from '@/features/swaps/views';
import { invalidate } from '@/platform/queries';
import { POLL_INTERVAL, useStream } from '@/platform/stream';
import { showToast } from '@/ui/Toast';

/** Keeps badges and lists current, and shows a banner for news from a thread that is not open. */
export function useLiveUpdates(): void {
  const { t } = useTranslation();
  const [client, pathname] = [useQueryClient(), usePathname()];

  const isLive = useStream<MemberFrame>(memberStream.path, (frame) => {
    if (frame.type !== 'notification') return void invalidate(client, ...SWAP_VIEWS);
    const { code, values, swapId } = frame.notification;
    const thread = `/swaps/${swapId}`;
    if (pathname !== thread) showToast(eventText(t, code, values), () => router.push(thread));
  });

  useEffect(() => {
    if (isLive) return;
    const timer = setInterval(() => invalidate(client, ...SWAP_VIEWS), 3 * POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [client, isLive]);
}
