import { notificationsApi, TOPIC_CODES } from '@puzzle-swap/domain/notifications';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useApiMutation, useApiQuery } from '@/platform/queries';

type Topic = 'wishes' | 'reports' | 'decisions';

export function useUnreadCount(topic: Topic): number {
  const unread = useApiQuery(swapsApi.badges, {}).data?.notifications ?? [];
  return unread.filter(({ code }) => code === TOPIC_CODES[topic]).length;
}

/** For the screen that shows a topic: being there is reading its news. */
export function useReadsTopic(topic: Topic): void {
  const [unread, isFocused] = [useUnreadCount(topic), useIsFocused()];
  const { mutate } = useApiMutation(notificationsApi.markRead, { invalidates: [swapsApi.badges] });
  useEffect(() => {
    if (unread > 0 && isFocused) mutate({ body: { topic } });
  }, [unread, isFocused, topic, mutate]);
}
