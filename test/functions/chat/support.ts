import { randomUUID } from 'node:crypto';

import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';
import { buildPairId } from '../../../domain/pairs';
import { getMessages } from '../../../functions/src/chat/collections';
import { handleMessageCreated } from '../../../functions/src/chat/handleMessageCreated';
import { readQuery } from '../../../functions/src/core/firestore';
import { connectMembers, createMembers } from '../connections/support';
import { advanceTime, createTestServer } from '../support/testServer';

export async function createConnectedPair() {
  const server = createTestServer();
  const [ana, ben] = await createMembers(server, 2);
  await connectMembers(ana, ben);
  return { server, ana, ben };
}

/** Stores a message as a client does, without running the trigger. Returns the event's parameters. */
export async function storeMessage(server, sender, recipient, fields) {
  advanceTime(server, { seconds: 1 });
  const path = { conversationId: buildPairId(sender.id, recipient.id), messageId: randomUUID() };
  await getMessages(server.db, path.conversationId)
    .doc(path.messageId)
    .create({ ...EMPTY_MESSAGE_CONTENT, senderId: sender.id, sentAt: server.now, ...fields });
  return path;
}

export async function sendMessage(server, sender, recipient, fields) {
  const path = await storeMessage(server, sender, recipient, fields);
  await handleMessageCreated(server, path);
  return path;
}

export function readMessages(server, first, second) {
  return readQuery(getMessages(server.db, buildPairId(first.id, second.id)).orderBy('sentAt'));
}

export async function readMessageBodies(server, first, second) {
  return (await readMessages(server, first, second)).map(({ body }) => body);
}
