import type { blocksApi } from '@puzzle-swap/domain/blocks';
import { membersApi } from '@puzzle-swap/domain/members';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { call } from '@/platform/api';
import { setMe } from '@/platform/session';

export function useBlocking(endpoint: (typeof blocksApi)['block' | 'unblock']) {
  const client = useQueryClient();
  return useMutation({
    networkMode: 'always',
    async mutationFn(userId: string) {
      await call(endpoint, { params: { userId } });
      await setMe(await call(membersApi.me));
    },
    // A block changes what nearly every list shows.
    onSuccess: () => void client.invalidateQueries(),
  });
}
