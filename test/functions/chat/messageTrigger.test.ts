import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { eraseMessage } from '../../../functions/src/chat/eraseMessage';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { getNotificationSettings } from '../../../functions/src/push/collections';
import { readConversation, registerDevice, setBlocked } from '../connections/support';
import { createConnectedPair, sendMessage, storeMessage } from './support';

let server, ana, ben;
beforeEach(async () => {
  ({ server, ana, ben } = await createConnectedPair());
});

const readPreview = async () => (await readConversation(server, ana, ben)).lastMessage;
const removeMessage = ({ conversationId, messageId }) =>
  server.db.runTransaction((transaction) =>
    eraseMessage(server, transaction, conversationId, messageId),
  );

describe('the preview', () => {
  test.each([
    ['text', { body: 'See you\nat nine' }, 'See you at nine'],
    ['image', { imageKey: 'chat/ana/photo', body: 'The view' }, 'The view'],
    ['post', { postId: 'post-1' }, ''],
  ])('describes a message of kind %s', async (kind, content, excerpt) => {
    const { messageId } = await sendMessage(server, ana, ben, content);

    expect(await readPreview()).toEqual({ id: messageId, senderId: ana.id, kind, excerpt });
  });

  test('ignores a late event for a message that is one microsecond older', async () => {
    const { seconds } = server.now;
    const older = await storeMessage(server, ana, ben, {
      body: 'Older',
      sentAt: new Timestamp(seconds, 1000),
    });
    await sendMessage(server, ben, ana, { body: 'Newer', sentAt: new Timestamp(seconds, 2000) });

    await handleMessageCreated(server, older);

    expect(await readPreview()).toMatchObject({ excerpt: 'Newer' });
  });

  test.each([
    ['repeats', sendMessage],
    ['first arrives', storeMessage],
  ])('has no text if the event %s after the message was erased', async (_, addMessage) => {
    const path = await addMessage(server, ana, ben, { body: 'Insult' });
    await removeMessage(path);

    await handleMessageCreated(server, path);

    expect(await readPreview()).toMatchObject({ kind: 'erased', excerpt: '' });
  });
});

describe('the push', () => {
  beforeEach(() => Promise.all([registerDevice(ana), registerDevice(ben)]));

  test('goes to the recipient and links to the conversation', async () => {
    await sendMessage(server, ana, ben, { body: 'Hello' });

    expect(server.sentPushes).toMatchObject([
      { tokens: [ben.id], kind: 'message', path: `chat/${ana.id}` },
    ]);
  });

  test('holds no message text', async () => {
    await sendMessage(server, ana, ben, { body: 'Meet me at Rossio' });

    expect(JSON.stringify(server.sentPushes[0])).not.toContain('Rossio');
  });

  test('is sent once when the event repeats', async () => {
    const path = await sendMessage(server, ana, ben, { body: 'Hello' });

    await handleMessageCreated(server, path);

    expect(server.sentPushes).toHaveLength(1);
  });

  test('is sent once when two copies of the event run concurrently', async () => {
    const path = await storeMessage(server, ana, ben, { body: 'Hello' });

    await Promise.all([handleMessageCreated(server, path), handleMessageCreated(server, path)]);

    expect(server.sentPushes).toHaveLength(1);
  });

  test('is sent for each message when events arrive out of order', async () => {
    const older = await storeMessage(server, ana, ben, { body: 'Older' });
    await sendMessage(server, ana, ben, { body: 'Newer' });

    await handleMessageCreated(server, older);

    expect(server.sentPushes).toHaveLength(2);
  });

  test('obeys the switch for messages', async () => {
    await getNotificationSettings(server.db, ben.id).set({ messages: false });

    await sendMessage(server, ana, ben, { body: 'Hello' });

    expect(server.sentPushes).toEqual([]);
  });

  test('is not sent if the recipient blocked the sender before the event arrived', async () => {
    const path = await storeMessage(server, ana, ben, { body: 'Hello' });
    await setBlocked(ben, ana, true);

    await handleMessageCreated(server, path);

    expect(server.sentPushes).toEqual([]);
  });
});
