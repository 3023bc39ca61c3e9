import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

import { memberStorage, setStorageOwner } from '../services/memberStorage';

const memberStores: { reset: () => void; hydrate: () => Promise<void> | void }[] = [];

/**
 * Creates a store that is persisted for the signed-in user alone. When the shape of `State`
 * changes, pass a higher `version` and a `migrate` function.
 */
export function createMemberStore<State extends object>(
  name: string,
  initialState: State,
  options: Pick<PersistOptions<State, Partial<State>>, 'version' | 'migrate' | 'partialize'> = {},
) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name,
      version: 1,
      storage: createJSONStorage<Partial<State>>(() => memberStorage),
      skipHydration: true,
      ...options,
    }),
  );
  memberStores.push({
    reset: () => void useStore.setState(initialState, true),
    hydrate: () => useStore.persist.rehydrate(),
  });
  return useStore;
}

export async function loadMemberStores(userId: string): Promise<void> {
  setStorageOwner(userId);
  await Promise.all(memberStores.map(async (store) => store.hydrate()));
}

/** Empties the stores in memory. What they persisted stays on the device. */
export function unloadMemberStores(): void {
  setStorageOwner(null);
  for (const store of memberStores) store.reset();
}
