import { markMessagesSeen, startSeenSync } from '../../../app/controllers/chat/seenSync';
import { startUnreadSync } from '../../../app/controllers/chat/unreadSync';
import { registerServices } from '../../../app/services/appServices';
import { countUnreadMessages, fetchNewestPage } from '../../../app/services/chat/messageService';
import {
  fetchOwnReceipt,
  writeDeliveredMark,
  writeSeenMark,
} from '../../../app/services/chat/receiptService';
import { setStorageOwner } from '../../../app/services/memberStorage';
import { getReadState, useChatStore } from '../../../app/stores/chatStore';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { setMessageRange } from '../../../app/stores/messageStore';
import { useNetworkStore } from '../../../app/stores/networkStore';
import { buildMessage } from './fixtures';

jest.mock('../../../app/services/chat/messageService');
jest.mock('../../../app/services/chat/receiptService');
jest.useFakeTimers();

const SENT_AT = 5;
const PAGE = { messages: [buildMessage(SENT_AT, 'ben')], hasOlder: false };
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

let stopSync;

beforeEach(() => {
  jest.clearAllMocks();
  fetchOwnReceipt.mockResolvedValue({ deliveredUpTo: 0, seenUpTo: 0 });
  countUnreadMessages.mockResolvedValue(1);
  fetchNewestPage.mockResolvedValue(PAGE);
  registerServices({ firebase: {} });
  setStorageOwner('ana');
  useNetworkStore.setState({ isOnline: true });
  useChatStore.setState({
    conversations: {
      ben: { partnerId: 'ben', state: 'open', lastMessage: {}, lastMessageAt: SENT_AT },
    },
  });
});
afterEach(() => {
  stopSync();
  unloadMemberStores();
});

test('a message that could not be loaded is not marked as delivered', async () => {
  fetchNewestPage.mockRejectedValue(new Error('unavailable'));

  stopSync = startUnreadSync('ana');
  await flushPromises();

  expect(fetchNewestPage).toHaveBeenCalled();
  expect(writeDeliveredMark).not.toHaveBeenCalled();
});

test('nothing is counted if the receipt has reached the last message', async () => {
  fetchOwnReceipt.mockResolvedValue({ deliveredUpTo: SENT_AT, seenUpTo: SENT_AT });

  stopSync = startUnreadSync('ana');
  await flushPromises();

  expect(countUnreadMessages).not.toHaveBeenCalled();
});

test('a count that arrives after the conversation was opened is discarded', async () => {
  stopSync = startUnreadSync('ana');

  setMessageRange('ben', PAGE);
  markMessagesSeen('ben');
  await flushPromises();

  expect(getReadState('ben').unreadCount).toBe(0);
});

test('messages read offline are marked as seen once on reconnect', async () => {
  useNetworkStore.setState({ isOnline: false });
  stopSync = startSeenSync('ana');
  setMessageRange('ben', PAGE);
  markMessagesSeen('ben');

  useNetworkStore.setState({ isOnline: true });
  await flushPromises();

  expect(writeSeenMark.mock.calls).toEqual([[expect.anything(), SENT_AT]]);
});
