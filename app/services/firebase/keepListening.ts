import type { Unsubscribe } from 'firebase/firestore';

const RESUBSCRIBE_DELAY_MS = 5000;

/** Firestore ends a listener for good on an error. This starts it again until it is stopped. */
export function keepListening(subscribe: (onError: () => void) => Unsubscribe): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleResubscription);

  function scheduleResubscription(): void {
    timer = setTimeout(() => {
      unsubscribe = subscribe(scheduleResubscription);
    }, RESUBSCRIBE_DELAY_MS);
  }

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
