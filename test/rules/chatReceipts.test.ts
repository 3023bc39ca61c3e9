import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { createChatEnvironment, SENT_AT } from './support/chatEnvironment';
import { isPermitted } from './support/isPermitted';

const { createConversation, outsiders } = await createChatEnvironment();
const { ana, ben, path } = await createConversation();

const SEEN_MARK = { seenUpTo: SENT_AT, seenAt: serverTimestamp() };
const ONE_MICROSECOND_EARLIER = new Timestamp(SENT_AT.seconds, SENT_AT.nanoseconds - 1000);
const ONE_SECOND_LATER = new Timestamp(SENT_AT.seconds + 1, SENT_AT.nanoseconds);

function canWriteReceipt(client, conversationPath, fields, ownerId = client.id) {
  return isPermitted(
    setDoc(doc(client.db, conversationPath, 'receipts', ownerId), fields, { merge: true }),
  );
}

test.each([
  ['open', true],
  ['ended', true],
  ['unavailable', false],
])('writing a receipt in an %s conversation is permitted: %s', async (state, expected) => {
  const conversation = await createConversation({ state });

  expect(await canWriteReceipt(conversation.ana, conversation.path, SEEN_MARK)).toBe(expected);
});

test('the delivered mark can advance without the seen mark', async () => {
  const conversation = await createConversation();

  expect(
    await canWriteReceipt(conversation.ben, conversation.path, { deliveredUpTo: ONE_SECOND_LATER }),
  ).toBe(true);
});

test("a member cannot write the other's receipt", async () => {
  expect(await canWriteReceipt(ana, path, SEEN_MARK, ben.id)).toBe(false);
});

test.each(outsiders)('%s cannot add a receipt', async (_, createOutsider) => {
  expect(await canWriteReceipt(await createOutsider(), path, SEEN_MARK)).toBe(false);
});

describe('the owner of a receipt', () => {
  test.each([
    ['move the seen mark back', { seenUpTo: ONE_MICROSECOND_EARLIER }],
    ['move the delivered mark back', { deliveredUpTo: ONE_MICROSECOND_EARLIER }],
    ['move a mark into the future', { seenUpTo: Timestamp.fromDate(new Date('2999-01-01')) }],
    ['forge the time of reading', { seenAt: ONE_SECOND_LATER }],
    ['remove a mark', { seenUpTo: deleteField() }],
    ['store text in a mark', { seenUpTo: 'Hello' }],
    ['add an unknown field', { note: 'Hello' }],
  ])('cannot %s', async (_, fields) => {
    expect(await canWriteReceipt(ben, path, fields)).toBe(false);
  });

  test('cannot delete it', async () => {
    expect(await isPermitted(deleteDoc(doc(ben.db, path, 'receipts', ben.id)))).toBe(false);
  });
});
