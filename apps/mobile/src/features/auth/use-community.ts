import { authApi } from '@puzzle-swap/domain/auth';
import { useQuery } from '@tanstack/react-query';
import { keyOf } from '@/platform/queries';
import { callAsGuest } from '@/platform/session';

/** How this server's community is run. Anyone may ask, signed in or not. */
export function useCommunity() {
  return useQuery({
    queryKey: keyOf(authApi.community),
    queryFn: () => callAsGuest(authApi.community),
  });
}
