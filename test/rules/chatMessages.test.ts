import { randomUUID } from 'node:crypto';

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';

import { EMPTY_MESSAGE_CONTENT } from '../../domain/chat';
import { TEXT_LIMITS } from '../../domain/limits';
import { buildMediaKey } from '../../domain/media';
import { buildPairId } from '../../domain/pairs';
import { createChatEnvironment, SENT_AT } from './support/chatEnvironment';
import { isPermitted } from './support/isPermitted';

const { createConversation, createClient, outsiders } = await createChatEnvironment();
const { ana, ben, path } = await createConversation();

const JOINED_EMOJI = '👩‍👩‍👧';
const TEXT_AT_LIMIT = JOINED_EMOJI.repeat(TEXT_LIMITS.message / JOINED_EMOJI.length);

function canSend(client, conversationPath, { id = randomUUID(), ...overrides } = {}) {
  const message = {
    ...EMPTY_MESSAGE_CONTENT,
    senderId: client.id,
    body: 'Hi',
    sentAt: serverTimestamp(),
    ...overrides,
  };
  return isPermitted(setDoc(doc(client.db, conversationPath, 'messages', id), message));
}

async function getReadAccess({ db }, conversationPath) {
  return {
    conversation: await isPermitted(getDoc(doc(db, conversationPath))),
    messages: await isPermitted(getDocs(collection(db, conversationPath, 'messages'))),
    receipts: await isPermitted(getDocs(collection(db, conversationPath, 'receipts'))),
  };
}

describe('sending', () => {
  test('is permitted for both members of an open conversation', async () => {
    expect([await canSend(ana, path), await canSend(ben, path)]).toEqual([true, true]);
  });

  test.each(outsiders)('is denied to %s', async (_, createOutsider) => {
    expect(await canSend(await createOutsider(), path)).toBe(false);
  });

  test('is denied to a pair that never connected', async () => {
    const stranger = await createClient();

    expect(await canSend(stranger, `conversations/${buildPairId(stranger.id, ana.id)}`)).toBe(
      false,
    );
  });

  test.each([
    ['a former connection', { state: 'ended' }],
    ['a blocked member', { state: 'unavailable' }],
    ['a suspended member', { anaStatus: 'suspended' }],
    ['a deleted member', { anaStatus: 'deleted' }],
  ])('is denied to %s', async (_, options) => {
    const conversation = await createConversation(options);

    expect(await canSend(conversation.ana, conversation.path)).toBe(false);
  });

  test('is denied if the recipient is suspended', async () => {
    const conversation = await createConversation({ anaStatus: 'suspended' });

    expect(await canSend(conversation.ben, conversation.path)).toBe(false);
  });
});

describe('a new message', () => {
  test.each([
    [
      "only the sender's image",
      { body: '', imageKey: buildMediaKey('chat', ana.id, randomUUID()) },
    ],
    ['only a post', { body: '', postId: randomUUID() }],
    ['joined emoji at the limit', { body: TEXT_AT_LIMIT }],
  ])('may have %s', async (_, overrides) => {
    expect(await canSend(ana, path, overrides)).toBe(true);
  });

  test.each([
    ['a forged sender', { senderId: ben.id }],
    ['a forged time', { sentAt: SENT_AT }],
    ["another member's image", { imageKey: buildMediaKey('chat', ben.id, randomUUID()) }],
    ['an ID photo', { imageKey: buildMediaKey('id', ana.id, randomUUID()) }],
    ['a path as its post id', { postId: 'posts/1' }],
    ['an unknown field', { isPinned: true }],
    ['only whitespace', { body: ' \n ' }],
    ['joined emoji one unit past the limit', { body: `${TEXT_AT_LIMIT}!` }],
  ])('may not have %s', async (_, overrides) => {
    expect(await canSend(ana, path, overrides)).toBe(false);
  });
});

describe('the sender of a stored message', () => {
  const reference = doc(ana.db, path, 'messages', 'stored');

  test('cannot edit it', async () => {
    expect(await isPermitted(updateDoc(reference, { body: 'Edited' }))).toBe(false);
  });

  test('cannot overwrite it', async () => {
    expect(await canSend(ana, path, { id: 'stored' })).toBe(false);
  });

  test('cannot delete it', async () => {
    expect(await isPermitted(deleteDoc(reference))).toBe(false);
  });
});

describe('reading', () => {
  test.each(['open', 'ended'])('is permitted for a member of an %s conversation', async (state) => {
    const conversation = await createConversation({ state });

    expect(await getReadAccess(conversation.ana, conversation.path)).toEqual({
      conversation: true,
      messages: true,
      receipts: true,
    });
  });

  test.each(outsiders)('is denied to %s', async (_, createOutsider) => {
    expect(await getReadAccess(await createOutsider(), path)).toEqual({
      conversation: false,
      messages: false,
      receipts: false,
    });
  });
});

test('a member cannot reopen an ended conversation', async () => {
  const conversation = await createConversation({ state: 'ended' });
  const reference = doc(conversation.ana.db, conversation.path);

  expect(await isPermitted(updateDoc(reference, { state: 'open' }))).toBe(false);
});
