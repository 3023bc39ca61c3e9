import { useSyncExternalStore } from 'react';

import type { EpochMs } from '../../../domain/contract/views';
import { formatElapsedTime } from '../../utils/formatDates';

const UPDATE_INTERVAL_MS = 30_000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, UPDATE_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** `formatElapsedTime` that stays current inside a memoized card. */
export function useElapsedTime(time: EpochMs): string {
  return useSyncExternalStore(subscribeToClock, () => formatElapsedTime(time));
}
