import { DAY, isApiError } from '@puzzle-swap/domain/core';
import { QueryClient } from '@tanstack/react-query';

/** Longer would overflow a timer. */
export const CACHE_LIFETIME = 21 * DAY;

/** The server has answered, and asking again would change nothing. */
function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status < 500;
}

class Client extends QueryClient {
  // Screens refresh only once this resolves, and a queue of photos can take minutes.
  override async resumePausedMutations(): Promise<void> {
    void super.resumePausedMutations();
  }
}

export function createQueryClient(): QueryClient {
  return new Client({
    defaultOptions: {
      queries: {
        gcTime: CACHE_LIFETIME,
        retry: (failures, error) => failures < 2 && !isRefusal(error),
      },
    },
  });
}
