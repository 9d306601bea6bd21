import type { Me } from '@puzzle-swap/domain/members';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type ReactNode, use, useMemo, useState } from 'react';
import { refreshMe } from './api';
import { createQueryClient } from './query-client';
import { type AccountStorage, storageOf } from './storage';
import { storedCache } from './stored-cache';
import { useComeback } from './use-comeback';

const MeContext = createContext<Me | null>(null);

/** Give it the member's id as its key, so that nothing cached passes from one account to the next. */
export function AccountProvider({ me, children }: { me: Me | null; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => storedCache(storageOf(me?.id)));
  useComeback(refreshMe, me !== null);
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

export function useStorage(): AccountStorage {
  const { id } = useMe();
  return useMemo(() => storageOf(id), [id]);
}
