import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useToastHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/** Registers the calling toast host and returns whether it is the most recently mounted one. */
export function useIsTopToastHost(): boolean {
  const hostId = useId();

  useEffect(() => {
    useToastHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => {
      useToastHostStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter((id) => id !== hostId),
      }));
    };
  }, [hostId]);

  return useToastHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
}
