import type { Message, MessageRange } from './types';

export const MESSAGE_PAGE_SIZE = 30;

/** A `page` that shares no message with `range` replaces it, because there may be a gap between. */
export function mergeNewestPage(range: MessageRange | undefined, page: MessageRange): MessageRange {
  // Messages are never deleted, so an empty page cannot be newer than `range`.
  if (range && page.messages.length === 0) return range;

  const pageIds = new Set(page.messages.map(({ id }) => id));
  if (!range?.messages.some(({ id }) => pageIds.has(id))) return page;

  const otherMessages = range.messages.filter(({ id }) => !pageIds.has(id));
  return { ...range, messages: [...otherMessages, ...page.messages].sort(compareMessages) };
}

export function prependOlderPage(range: MessageRange, page: MessageRange): MessageRange {
  return { messages: [...page.messages, ...range.messages], hasOlder: page.hasOlder };
}

export function trimToNewestPage(range: MessageRange): MessageRange {
  if (range.messages.length <= MESSAGE_PAGE_SIZE) return range;
  return { messages: range.messages.slice(-MESSAGE_PAGE_SIZE), hasOlder: true };
}

/** Returns the newest pages of the most recently active conversations, within `maxCharacters`. */
export function selectRecentPages(
  ranges: Record<string, MessageRange>,
  maxCharacters: number,
): Record<string, MessageRange> {
  const newestFirst = Object.entries(ranges)
    .map(([partnerId, range]) => [partnerId, trimToNewestPage(range)] as const)
    .sort(([, first], [, second]) => getNewestSentAt(second) - getNewestSentAt(first));

  let characterCount = 0;
  return Object.fromEntries(
    newestFirst.filter((entry) => {
      characterCount += JSON.stringify(entry).length;
      return characterCount <= maxCharacters;
    }),
  );
}

/** Returns the `sentAt` of the newest message, or of the newest by `senderId`. It is 0 if none. */
export function getNewestSentAt({ messages }: MessageRange, senderId?: string): number {
  const candidates = messages.filter((message) => !senderId || message.senderId === senderId);
  return candidates.at(-1)?.sentAt ?? 0;
}

/** The order of the Firestore query, reversed. */
function compareMessages(first: Message, second: Message): number {
  return first.sentAt - second.sentAt || (first.id < second.id ? -1 : 1);
}
