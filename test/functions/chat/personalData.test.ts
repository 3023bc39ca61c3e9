import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, test } from 'vitest';

import { eraseChatData } from '../../../functions/src/chat/eraseChatData';
import { exportChatData } from '../../../functions/src/chat/exportChatData';
import { getUsers } from '../../../functions/src/members/collections';
import { readConversation } from '../connections/support';
import { createConnectedPair, readMessages, sendMessage } from './support';

let server, ana, ben;
beforeEach(async () => {
  ({ server, ana, ben } = await createConnectedPair());
  await sendMessage(server, ana, ben, { body: 'From Ana' });
  await sendMessage(server, ben, ana, { body: 'From Ben', imageKey: 'chat/ben/photo' });
});

describe('eraseChatData', () => {
  test("empties only the member's own messages", async () => {
    await eraseChatData(server, ben.id);

    expect(await readMessages(server, ana, ben)).toMatchObject([
      { senderId: ana.id, body: 'From Ana' },
      { senderId: ben.id, body: '', imageKey: null },
    ]);
  });

  test("erases the preview of the member's message", async () => {
    await eraseChatData(server, ben.id);

    const { lastMessage } = await readConversation(server, ana, ben);
    expect(lastMessage).toMatchObject({ kind: 'erased', excerpt: '' });
  });

  test("keeps the preview of the partner's message", async () => {
    await eraseChatData(server, ana.id);

    const { lastMessage } = await readConversation(server, ana, ben);
    expect(lastMessage).toMatchObject({ excerpt: 'From Ben' });
  });

  test('deletes a conversation whose other member is already erased', async () => {
    await getUsers(server.db).doc(ana.id).delete();

    await eraseChatData(server, ben.id);

    expect(await readConversation(server, ana, ben)).toBeUndefined();
    expect(await readMessages(server, ana, ben)).toEqual([]);
  });
});

test("exportChatData holds the member's messages and nothing of the partner", async () => {
  expect(await exportChatData(server, ana.id)).toEqual({
    conversations: [
      {
        messages: [
          { body: 'From Ana', imageKey: null, postId: null, sentAt: expect.any(Timestamp) },
        ],
      },
    ],
  });
});
