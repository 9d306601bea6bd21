import { DAY, isApiError } from '@puzzle-swap/domain/core';
import { QueryClient } from '@tanstack/react-query';

export const CACHE_LIFETIME = 7 * DAY;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME,
        retry: (failures, error) => failures < 2 && !(isApiError(error) && error.status < 500),
      },
    },
  });
}
