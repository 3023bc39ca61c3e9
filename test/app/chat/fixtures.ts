import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';

/** `sentAt` is in microseconds and is also the id. */
export function buildMessage(sentAt, senderId = 'ana') {
  return { ...EMPTY_MESSAGE_CONTENT, id: String(sentAt), senderId, body: 'Hello', sentAt };
}

export function buildRange(sentAts, hasOlder = false) {
  return { messages: sentAts.map((sentAt) => buildMessage(sentAt)), hasOlder };
}
