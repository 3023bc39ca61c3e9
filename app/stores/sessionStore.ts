import { create } from 'zustand';

interface SessionState {
  /** True until the user's stored data is in memory. */
  isLoading: boolean;
  userId: string | null;
  /** The last session ended without the user signing out. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isLoading: true,
  userId: null,
  hasExpired: false,
}));

export function requireUserId(): string {
  const { userId } = useSessionStore.getState();
  if (!userId) throw new Error('requireUserId() was called while no user is signed in');
  return userId;
}
