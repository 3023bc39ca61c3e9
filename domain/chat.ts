import type { MessageContent, MessageKind } from './model/chat';

export const EMPTY_MESSAGE_CONTENT: MessageContent = { body: '', imageKey: null, postId: null };

/** The rules refuse an empty message, so one without content has been erased by the server. */
export function getMessageKind({ body, imageKey, postId }: MessageContent): MessageKind {
  if (postId) return 'post';
  if (imageKey) return 'image';
  return body ? 'text' : 'erased';
}
