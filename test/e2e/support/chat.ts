import { expect } from '@playwright/test';
import { Timestamp } from 'firebase-admin/firestore';

import { insertMessages } from '../../../dev/seed/chatFactories';
import { buildPairId } from '../../../domain/pairs';
import { connectMembers } from './connections';
import { getButton } from './locators';
import { createNamedMembers } from './members';

export { readMessageBodies, readMessages } from '../../functions/chat/support';

const LONG_PRESS_MS = 1000;

export async function createChatPair(server, secondName = 'Ben') {
  const [ana, ben] = await createNamedMembers(server, 'Ana', secondName);
  await connectMembers(ana, ben);

  /** Stores past messages. Each entry is `[sender, body, otherFields?]`. */
  function addHistory(...entries) {
    const startMs = Date.now() - entries.length;
    const messages = entries.map(([sender, body, otherFields], index) => ({
      senderId: sender.id,
      body,
      sentAt: Timestamp.fromMillis(startMs + index),
      ...otherFields,
    }));
    return insertMessages(server, buildPairId(ana.id, ben.id), messages);
  }

  return { ana, ben, addHistory };
}

export function getMessageInput(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getBubble(page, text = '') {
  return page.getByRole('article', { name: 'message' }).filter({ hasText: text });
}

export function getChatCard(page, displayName) {
  // A notification banner, which is outside `main`, also starts with the name.
  return page.getByRole('main').getByRole('button', { name: new RegExp(`^${displayName} `) });
}

export async function sendText(page, text) {
  await getMessageInput(page).fill(text);
  await getButton(page, 'Send').click();
}

export function expectStatus(page, text, status) {
  return expect(
    getBubble(page, text).getByRole('img', { name: status, exact: true }),
  ).toBeVisible();
}

export function openMessageMenu(page, text) {
  return getBubble(page, text).getByText(text).click({ delay: LONG_PRESS_MS });
}
