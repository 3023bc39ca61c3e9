import { getMessageKind } from '../../../domain/chat';
import type { MessageDocument, MessagePreview } from '../../../domain/model/chat';
import { createExcerpt } from '../core/excerpts';

export function buildPreview(id: string, message: MessageDocument): MessagePreview {
  const { senderId, body } = message;
  return { id, senderId, kind: getMessageKind(message), excerpt: createExcerpt(body) };
}

export function toErasedPreview(preview: MessagePreview): MessagePreview {
  return { ...preview, kind: 'erased', excerpt: '' };
}
