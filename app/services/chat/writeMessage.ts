import {
  doc,
  getDocFromServer,
  serverTimestamp,
  setDoc,
  waitForPendingWrites,
} from 'firebase/firestore';

import type { MessageContent } from '../../../domain/model/chat';
import { isPermissionDenied } from '../firebase/isPermissionDenied';
import type { ChatContext } from './conversationService';
import { getMessagesReference } from './messageService';

/** Safe to repeat with the same `id`. It rejects if the outcome is unknown. */
export async function writeMessage(
  context: ChatContext,
  { id, body, imageKey, postId }: MessageContent & { id: string },
): Promise<'stored' | 'refused'> {
  const reference = doc(getMessagesReference(context), id);
  try {
    await setDoc(reference, {
      senderId: context.userId,
      body,
      imageKey,
      postId,
      sentAt: serverTimestamp(),
    });
    return 'stored';
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
  }

  // The rules also deny a retry of a stored message. Until the SDK has rolled the denied write
  // back, a read would return it as if it were stored.
  await waitForPendingWrites(context.firestore);
  const snapshot = await getDocFromServer(reference);
  return snapshot.exists() ? 'stored' : 'refused';
}
