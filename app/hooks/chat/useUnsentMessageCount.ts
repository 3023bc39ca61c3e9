import { useOutboxStore } from '../../stores/outboxStore';

/** The number of queued and refused messages, which signing out would delete. */
export function useUnsentMessageCount(): number {
  return useOutboxStore(({ messages }) => messages.length);
}
