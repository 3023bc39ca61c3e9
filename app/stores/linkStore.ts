import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { LinkTarget } from '../../domain/links';

interface LinkState {
  /** Waits here through sign-in, approval and restarts until a member can open it. */
  pendingTarget: LinkTarget | null;
  /** From the last invitation link, for the sign-in form. */
  referralCode: string | null;
}

export const useLinkStore = create<LinkState>()(
  persist((): LinkState => ({ pendingTarget: null, referralCode: null }), {
    name: 'links',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
