import type { ChatContext } from '../../services/chat/conversationService';
import { fetchNewestPage, fetchOlderPage } from '../../services/chat/messageService';
import { getMessageRange, setMessageRange } from '../../stores/messageStore';
import {
  mergeNewestPage,
  prependOlderPage,
  trimToNewestPage,
} from '../../utils/chat/messageRanges';
import type { MessageRange } from '../../utils/chat/types';
import { isSessionCurrent } from './chatContext';

export function storeNewestPage(context: ChatContext, page: MessageRange): void {
  if (!isSessionCurrent(context)) return;
  setMessageRange(context.partnerId, mergeNewestPage(getMessageRange(context.partnerId), page));
}

/** Adds the messages that are newer than the loaded ones, at most one page. */
export async function loadNewMessages(context: ChatContext): Promise<void> {
  const newestKnown = getMessageRange(context.partnerId)?.messages.at(-1);
  storeNewestPage(context, await fetchNewestPage(context, newestKnown));
}

export async function loadOlderMessages(context: ChatContext): Promise<void> {
  const oldestKnown = getMessageRange(context.partnerId)?.messages[0];
  if (!oldestKnown) return;
  const page = await fetchOlderPage(context, oldestKnown);

  // If the range changed its start during the request, the page would leave a gap or a repeat.
  const range = getMessageRange(context.partnerId);
  if (range?.messages[0]?.id !== oldestKnown.id) return;
  setMessageRange(context.partnerId, prependOlderPage(range, page));
}

/** No listener covers older pages, so they would keep a message that is erased later. */
export function unloadOlderMessages(partnerId: string): void {
  const range = getMessageRange(partnerId);
  if (range) setMessageRange(partnerId, trimToNewestPage(range));
}
