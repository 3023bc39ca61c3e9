import { useEffect, useEffectEvent } from 'react';

import { useLinkStore } from '../../stores/linkStore';

/** Calls `onLink` when a deep link or a tapped notification is about to change the screen. */
export function useIncomingLink(onLink: () => void): void {
  const notifyLink = useEffectEvent(onLink);
  useEffect(
    () =>
      useLinkStore.subscribe(({ pendingTarget }, previousState) => {
        if (pendingTarget && pendingTarget !== previousState.pendingTarget) notifyLink();
      }),
    [],
  );
}
