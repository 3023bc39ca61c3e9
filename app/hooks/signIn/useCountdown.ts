import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { EpochMs } from '../../../domain/contract/views';

/** Returns the seconds until `deadline`. It reads the clock, as timers pause in the background. */
export function useCountdown(deadline: EpochMs): number {
  const [now, setNow] = useState(Date.now);
  const isRunning = now < deadline;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  return isRunning ? Math.ceil((deadline - now) / millisecondsInSecond) : 0;
}
