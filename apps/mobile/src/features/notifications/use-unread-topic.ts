import { notificationsApi, TOPIC_CODES } from '@puzzle-swap/domain/notifications';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { useEffect } from 'react';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { useIsInSight } from '@/platform/use-is-in-sight';

type Topic = 'wishes' | 'reports' | 'decisions';

export function useUnreadCount(topic: Topic): number {
  const unread = useApiQuery(swapsApi.badges, {}).data?.notifications ?? [];
  return unread.filter(({ code }) => code === TOPIC_CODES[topic]).length;
}

/** For the screen that shows a topic: being there is reading its news. */
export function useReadsTopic(topic: Topic): void {
  const [unread, isInSight] = [useUnreadCount(topic), useIsInSight()];
  const { mutate } = useApiMutation(notificationsApi.markRead, { invalidates: [swapsApi.badges] });
  useEffect(() => {
    if (unread > 0 && isInSight) mutate({ body: { topic } });
  }, [unread, isInSight, topic, mutate]);
}
