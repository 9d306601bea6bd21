import type { Me } from '@puzzle-swap/domain/members';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useState } from 'react';
import { CACHE_LIFETIME, createQueryClient } from './query-client';
import { useSession } from './session';

const MeContext = createContext<Me | null>(null);

function persistenceFor(memberId: string | undefined) {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // Saving is throttled, and a late save must not outlive the sign-out that wiped the device.
    setItem: (key: string, value: string) =>
      memberId && useSession.getState().me?.id === memberId && AsyncStorage.setItem(key, value),
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: `${memberId}/cache` }),
    maxAge: CACHE_LIFETIME,
  };
}

/** Give it the member's id as its key, so that nothing cached passes from one account to the next. */
export function AccountProvider({ me, children }: { me: Me | null; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistenceFor(me?.id));
  return (
    <MeContext value={me}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </MeContext>
  );
}

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member');
  return me;
}
