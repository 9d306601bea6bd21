import type { Me } from '@puzzle-swap/domain/members';
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useState } from 'react';
import { createQueryClient } from './query-client';

const MeContext = createContext<Me | null>(null);

/** Give it the member's id as its key, so that nothing cached passes from one account to the next. */
export function AccountProvider({ me, children }: { me: Me | null; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <MeContext value={me}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </MeContext>
  );
}

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in member');
  return me;
}
