import { useState } from 'react';

import type { ConversationState } from '../../../domain/model/chat';
import { useChatStore } from '../../stores/chatStore';
import { useConnectionStatus } from '../connections/useConnectionStatus';

/**
 * Returns the conversation's state, or why there is none to show. `unavailable` is returned only
 * if it became so while on screen. Otherwise it is `missing`, like one that never existed.
 */
export function useConversationAccess(
  partnerId: string,
): ConversationState | 'loading' | 'missing' {
  const hasSnapshot = useChatStore(({ conversations }) => conversations !== null);
  const state = useChatStore(({ conversations }) => conversations?.[partnerId]?.state);
  const isConnected = useConnectionStatus(partnerId).kind === 'connected';

  const isAvailable = state === 'open' || state === 'ended';
  const [wasAvailable, setWasAvailable] = useState(isAvailable);
  if (isAvailable && !wasAvailable) setWasAvailable(true);

  if (state && wasAvailable) return state;
  // An accepted request shows as connected before the server has created its conversation.
  return !hasSnapshot || isConnected ? 'loading' : 'missing';
}
