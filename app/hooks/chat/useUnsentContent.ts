import type { MessageContent } from '../../../domain/model/chat';
import { isBlank } from '../../../domain/text';
import { useOutboxStore } from '../../stores/outboxStore';
import type { Conversation } from '../../utils/chat/types';
import { useMessageDraft } from './useMessageDraft';

interface UnsentContent {
  kind: 'refused' | 'queued' | 'draft';
  content: MessageContent;
}

/** The conversation's newest outbox message, or else its draft. */
export function useUnsentContent({ partnerId, state }: Conversation): UnsentContent | null {
  const { text, imageKey } = useMessageDraft(partnerId).draft;
  const outboxMessage = useOutboxStore(({ messages }) =>
    messages.filter((message) => message.partnerId === partnerId).at(-1),
  );

  if (outboxMessage) {
    return { kind: outboxMessage.isRefused ? 'refused' : 'queued', content: outboxMessage };
  }
  const hasDraft = state === 'open' && (imageKey !== null || !isBlank(text));
  return hasDraft ? { kind: 'draft', content: { body: text, imageKey, postId: null } } : null;
}
