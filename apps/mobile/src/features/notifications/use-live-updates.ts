import { moderationApi } from '@puzzle-swap/domain/moderation';
import {
  type MemberFrame,
  memberStream,
  type Notification,
  screenOf,
  topicOf,
} from '@puzzle-swap/domain/notifications';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { useQueryClient } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { eventText } from '@/features/swaps/sentences';
import { SWAP_VIEWS } from '@/features/swaps/views';
import { invalidate } from '@/platform/queries';
import { POLL_INTERVAL, useStream } from '@/platform/stream';
import { showToast } from '@/ui/Toast';
import { showSystemNotification } from './system-notification';

const LIVE_VIEWS = [
  ...SWAP_VIEWS,
  wishesApi.list,
  moderationApi.openCount,
  moderationApi.queue,
  moderationApi.sanctions,
];

function textOf(t: TFunction, { code, values }: Notification): string {
  const topic = topicOf(code);
  return topic === 'swaps'
    ? eventText(t, code, values)
    : t(`notifications.news.${topic}`, { name: String(values.name), title: String(values.title) });
}

/** Keeps badges and lists current, and announces news from a screen that is not open. */
export function useLiveUpdates(): void {
  const { t } = useTranslation();
  const [client, pathname] = [useQueryClient(), usePathname()];

  const isLive = useStream<MemberFrame>(memberStream.path, (frame) => {
    // News of a swap comes with a frame of its own.
    if (frame.type !== 'notification' || !frame.notification.swapId)
      void invalidate(client, ...LIVE_VIEWS);
    if (frame.type !== 'notification') return;
    const [screen, text] = [screenOf(frame.notification), textOf(t, frame.notification)];
    const open = () => router.navigate(screen);
    if (pathname !== screen) showToast(text, open);
    void showSystemNotification(screen, text, open);
  });

  useEffect(() => {
    if (isLive) return;
    const timer = setInterval(() => invalidate(client, ...LIVE_VIEWS), 3 * POLL_INTERVAL);
    return () => clearInterval(timer);
  }, [client, isLive]);
}
