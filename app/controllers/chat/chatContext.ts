import { getServices } from '../../services/appServices';
import type { ChatContext } from '../../services/chat/conversationService';
import { getStorageOwner } from '../../services/memberStorage';

export function createChatContext(userId: string, partnerId: string): ChatContext {
  return { firestore: getServices().firebase.firestore, userId, partnerId };
}

/** Check it after an `await`: a late result must not reach the stores of the next user. */
export function isSessionCurrent({ userId }: ChatContext): boolean {
  return getStorageOwner() === userId;
}
