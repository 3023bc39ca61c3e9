import type { EpochMs } from '../../../domain/contract/views';
import type { MessageContent } from '../../../domain/model/chat';
import { toEpochMs } from '../../../domain/model/timestamp';
import { toLocalDay } from '../formatDates';
import type { Message, MessageRange, OutboxMessage, Receipt } from './types';

export type MessageStatus = 'refused' | 'queued' | 'sent' | 'delivered' | 'seen';

export interface MessageView extends MessageContent {
  id: string;
  time: EpochMs;
  /** Null for the partner's messages. */
  status: MessageStatus | null;
}

export interface MessageItem {
  type: 'message';
  key: string;
  message: MessageView;
  /** The next message has the same sender. */
  isContinued: boolean;
  isNewestSeen: boolean;
}

export type TimelineItem = MessageItem | { type: 'day'; key: string; time: EpochMs };

interface TimelineSources {
  userId: string;
  range: MessageRange;
  outboxMessages: OutboxMessage[];
  partnerReceipt: Receipt | undefined;
}

/** Returns the rows of a conversation, oldest first: stored messages, unsent ones and day labels. */
export function buildTimeline(sources: TimelineSources): TimelineItem[] {
  const views = listMessageViews(sources);
  const newestSeen = views.filter(({ status }) => status === 'seen').at(-1);

  return views.flatMap((message, index): TimelineItem[] => {
    const previous = views[index - 1];
    const next = views[index + 1];
    const item: MessageItem = {
      type: 'message',
      key: message.id,
      message,
      isContinued: next !== undefined && isOwnMessage(next) === isOwnMessage(message),
      isNewestSeen: message === newestSeen,
    };
    const day = toLocalDay(message.time);
    // The oldest loaded message starts a day only if no page precedes it.
    const startsDay = previous ? toLocalDay(previous.time) !== day : !sources.range.hasOlder;
    return startsDay ? [{ type: 'day', key: `day:${day}`, time: message.time }, item] : [item];
  });
}

export function isOwnMessage({ status }: MessageView): boolean {
  return status !== null;
}

function listMessageViews({ userId, range, outboxMessages, partnerReceipt }: TimelineSources) {
  const storedIds = new Set(range.messages.map(({ id }) => id));
  const unsentMessages = outboxMessages.filter(({ id }) => !storedIds.has(id));
  const storedViews = range.messages.map((message): MessageView => ({
    ...message,
    time: toEpochMs(message.sentAt),
    status: message.senderId === userId ? getDeliveryStatus(message, partnerReceipt) : null,
  }));

  // A queued message will be stored after all others. A refused one stays where it was written.
  const newestTime = storedViews.at(-1)?.time ?? 0;
  const unsentViews = unsentMessages.map((message): MessageView =>
    message.isRefused
      ? { ...message, time: message.queuedAt, status: 'refused' }
      : { ...message, time: Math.max(message.queuedAt, newestTime), status: 'queued' },
  );
  return [...storedViews, ...unsentViews].sort((first, second) => first.time - second.time);
}

function getDeliveryStatus({ sentAt }: Message, receipt: Receipt | undefined): MessageStatus {
  if (!receipt) return 'sent';
  if (sentAt <= receipt.seenUpTo) return 'seen';
  return sentAt <= receipt.deliveredUpTo ? 'delivered' : 'sent';
}
