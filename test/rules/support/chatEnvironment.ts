import { Timestamp } from 'firebase/firestore';

import { EMPTY_MESSAGE_CONTENT } from '../../../domain/chat';
import { buildPairId, sortPair } from '../../../domain/pairs';
import { createRulesEnvironment } from './rulesEnvironment';

export const SENT_AT = new Timestamp(1_700_000_000, 123_456_000);

export async function createChatEnvironment() {
  const environment = await createRulesEnvironment();

  /** Seeds a conversation with the message `stored` from `ana`, which `ben` has seen. */
  async function createConversation({ state = 'open', anaStatus = 'approved' } = {}) {
    const ana = await environment.createClient({ status: anaStatus });
    const ben = await environment.createClient();
    const path = `conversations/${buildPairId(ana.id, ben.id)}`;
    await environment.seedDocuments({
      [path]: { memberIds: sortPair(ana.id, ben.id), state },
      [`${path}/messages/stored`]: {
        ...EMPTY_MESSAGE_CONTENT,
        senderId: ana.id,
        body: 'Hello',
        sentAt: SENT_AT,
      },
      [`${path}/receipts/${ben.id}`]: {
        deliveredUpTo: SENT_AT,
        seenUpTo: SENT_AT,
        seenAt: SENT_AT,
      },
    });
    return { ana, ben, path };
  }

  const outsiders = [
    ['a stranger', () => environment.createClient()],
    ['an admin', () => environment.createClient({ role: 'admin', roleClaim: 'admin' })],
    ['a signed-out client', () => environment.createSignedOutClient()],
  ];

  return { ...environment, createConversation, outsiders };
}
