import { isToday } from 'date-fns/isToday';

import { getMessageKind } from '../../../domain/chat';
import type { MessageContent, MessageKind } from '../../../domain/model/chat';
import { toEpochMs } from '../../../domain/model/timestamp';
import { collapseWhitespace } from '../../../domain/text';
import { i18n } from '../../locales/i18n';
import { formatClockTime, formatDayLabel } from '../formatDates';
import type { Conversation } from './types';

/** The clock time if the last message is from today, and its day otherwise. */
export function formatConversationTime({ lastMessageAt }: Conversation): string {
  const time = toEpochMs(lastMessageAt);
  return isToday(time) ? formatClockTime(time) : formatDayLabel(time);
}

export function describeLastMessage({ lastMessage, partnerId }: Conversation): string {
  if (!lastMessage) return i18n.t('chat.preview.newConnection');
  const text = describeContent(lastMessage.kind, lastMessage.excerpt);
  return lastMessage.senderId === partnerId ? text : i18n.t('chat.preview.own', { text });
}

export function describeUnsentMessage(message: MessageContent): string {
  return describeContent(getMessageKind(message), collapseWhitespace(message.body));
}

function describeContent(kind: MessageKind, text: string): string {
  if (kind === 'text') return text;
  return [i18n.t(`chat.kinds.${kind}`), text].filter(Boolean).join(' · ');
}
