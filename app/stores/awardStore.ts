import { createMemberStore } from './createMemberStore';

interface Award {
  /** The id of the post or the comment. */
  sourceId: string;
  reason: 'post' | 'comment';
  amount: number;
}

export const useAwardStore = createMemberStore<{ queue: Award[] }>(
  'awards',
  { queue: [] },
  { partialize: () => ({}) },
);

/** Ignores an `amount` of 0, which the server returns past the daily cap. */
export function enqueueAward(award: Award): void {
  if (award.amount > 0) useAwardStore.setState(({ queue }) => ({ queue: [...queue, award] }));
}

export function dequeueAward(): void {
  useAwardStore.setState(({ queue }) => ({ queue: queue.slice(1) }));
}
