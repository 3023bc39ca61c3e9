import { Timestamp } from 'firebase/firestore';
import { describe, expect, onTestFinished, test } from 'vitest';

import {
  countUnreadMessages,
  fetchNewestPage,
  fetchOlderPage,
} from '../../app/services/chat/messageService';
import {
  fetchOwnReceipt,
  listenToPartnerReceipt,
  writeDeliveredMark,
  writeSeenMark,
} from '../../app/services/chat/receiptService';
import { writeMessage } from '../../app/services/chat/writeMessage';
import { MESSAGE_PAGE_SIZE } from '../../app/utils/chat/messageRanges';
import { EMPTY_MESSAGE_CONTENT } from '../../domain/chat';
import { toEpochMicros } from '../../domain/model/timestamp';
import { createChatEnvironment, SENT_AT } from './support/chatEnvironment';

// The app's chat services, run against the real rules.

const { createConversation, seedDocuments } = await createChatEnvironment();

const buildContext = (client, partner) => ({
  firestore: client.db,
  userId: client.id,
  partnerId: partner.id,
});
const buildMessage = (id) => ({ ...EMPTY_MESSAGE_CONTENT, id, body: 'Hello' });

describe('writeMessage', () => {
  test('reports a retry of a stored message as stored, and leaves its time', async () => {
    const { ana, ben } = await createConversation();
    const context = buildContext(ana, ben);

    expect(await writeMessage(context, buildMessage('stored'))).toBe('stored');
    expect((await fetchNewestPage(context)).messages).toMatchObject([
      { id: 'stored', sentAt: toEpochMicros(SENT_AT) },
    ]);
  });

  test.each([
    ['stored', 'stored'],
    ['new', 'refused'],
  ])('after a disconnect, reports a %s message as %s', async (messageId, expected) => {
    const { ana, ben } = await createConversation({ state: 'ended' });

    expect(await writeMessage(buildContext(ana, ben), buildMessage(messageId))).toBe(expected);
  });
});

test("listenToPartnerReceipt reports the partner's receipt and not the member's own", async () => {
  const { ana, ben } = await createConversation();
  // The emulator can corrupt a gRPC stream when a write overlaps a listener's first snapshot.
  await writeDeliveredMark(buildContext(ana, ben), 1_000_000);

  const receipt = await new Promise((resolve, reject) => {
    onTestFinished(listenToPartnerReceipt(buildContext(ben, ana), resolve, reject));
  });

  expect(receipt).toEqual({ deliveredUpTo: 1_000_000, seenUpTo: 0 });
});

test('writeSeenMark leaves a mark that another device has moved further', async () => {
  const { ana, ben } = await createConversation();
  const context = buildContext(ben, ana);

  await writeSeenMark(context, toEpochMicros(SENT_AT) - 1);

  expect(await fetchOwnReceipt(context)).toMatchObject({ seenUpTo: toEpochMicros(SENT_AT) });
});

test.each([
  [0, 0],
  [-1, 1],
])('a seen mark %i microseconds from a message leaves %i unread', async (offset, expected) => {
  const { ana, ben } = await createConversation();

  expect(await countUnreadMessages(buildContext(ben, ana), toEpochMicros(SENT_AT) + offset)).toBe(
    expected,
  );
});

test('pages have no gap or repeat among messages with the same time', async () => {
  const { ana, ben, path } = await createConversation();
  const ids = Array.from({ length: MESSAGE_PAGE_SIZE + 5 }, (_, index) => `message-${100 + index}`);
  const message = {
    senderId: ana.id,
    body: 'Hello',
    sentAt: new Timestamp(SENT_AT.seconds + 1, 1000),
  };
  await seedDocuments(Object.fromEntries(ids.map((id) => [`${path}/messages/${id}`, message])));
  const context = buildContext(ben, ana);

  const newestPage = await fetchNewestPage(context);
  const olderPage = await fetchOlderPage(context, newestPage.messages[0]);

  expect([...olderPage.messages, ...newestPage.messages].map(({ id }) => id)).toEqual([
    'stored',
    ...ids,
  ]);
});
