import type { Me } from '@puzzle-swap/domain/members';
import { create } from 'zustand';

interface SessionState {
  restored: boolean;
  /** Kept on the device, so that the app opens signed in without a network. */
  me: Me | null;
  accessToken?: string;
}

export const useSession = create<SessionState>(() => ({ restored: false, me: null }));
