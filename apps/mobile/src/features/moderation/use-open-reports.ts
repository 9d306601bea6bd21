import { moderationApi } from '@puzzle-swap/domain/moderation';
import { useMe } from '@/platform/account';
import { useApiQuery } from '@/platform/queries';

export function useOpenReports(): number {
  const { isModerator } = useMe();
  const { data } = useApiQuery(moderationApi.openCount, {}, { enabled: isModerator });
  return isModerator && data ? data.open : 0;
}
