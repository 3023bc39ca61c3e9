import { expect, test } from './support';
import {
  createChatPair,
  expectStatus,
  getBubble,
  getChatCard,
  getMessageInput,
  sendText,
} from './support/chat';
import { waitForDeviceRegistration } from './support/connections';
import { getButton, getTab } from './support/locators';

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

test('Read receipt', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const { page: anaPage } = await openAppAs(ana.id, `/chat/${ben.id}`);
  await sendText(anaPage, 'Coffee at nine?');
  await expectStatus(anaPage, 'Coffee at nine?', 'Sent');

  const { page: benPage } = await openAppAs(ben.id, '/chats');
  await expectStatus(anaPage, 'Coffee at nine?', 'Delivered');
  await expect(getChatCard(benPage, 'Ana')).toHaveAccessibleName(/1 unread message/);
  await expect(getTab(benPage, 'Chats')).toHaveAccessibleName(/1/);

  await getChatCard(benPage, 'Ana').click();
  await expectStatus(anaPage, 'Coffee at nine?', 'Seen');
});

const INTERRUPTIONS = {
  'the app is in the background': {
    leaveConversation: (page) => setVisibility(page, 'hidden'),
    returnToConversation: (page) => setVisibility(page, 'visible'),
  },
  'the profile covers the conversation': {
    leaveConversation: (page) => getButton(page, 'Ana').click(),
    returnToConversation: (page) => getButton(page, 'Back').click(),
  },
};

for (const [situation, steps] of Object.entries(INTERRUPTIONS)) {
  test(`a message is not seen while ${situation}`, async ({ server, openAppAs }) => {
    const { ana, ben } = await createChatPair(server);
    const [anaApp, benApp] = await Promise.all([
      openAppAs(ana.id, `/chat/${ben.id}`),
      openAppAs(ben.id, `/chat/${ana.id}`),
    ]);
    await expect(getMessageInput(benApp.page)).toBeVisible();

    await steps.leaveConversation(benApp.page);
    await sendText(anaApp.page, 'Still there?');
    await expectStatus(anaApp.page, 'Still there?', 'Delivered');

    await steps.returnToConversation(benApp.page);
    await expectStatus(anaApp.page, 'Still there?', 'Seen');
  });
}

test('a tap on a push opens the conversation', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const [anaApp, benApp] = await Promise.all([
    openAppAs(ana.id, `/chat/${ben.id}`),
    openAppAs(ben.id, '/trips'),
  ]);
  await waitForDeviceRegistration(server, ben);

  await sendText(anaApp.page, 'Meet me at Rossio');
  await benApp.page.getByTestId('notification-banner').click();

  await expect(getBubble(benApp.page, 'Meet me at Rossio')).toBeVisible();
});

test('no push is shown for the open conversation', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const [anaApp, benApp] = await Promise.all([
    openAppAs(ana.id, `/chat/${ben.id}`),
    openAppAs(ben.id, `/chat/${ana.id}`),
  ]);
  await waitForDeviceRegistration(server, ben);
  await expect(getMessageInput(benApp.page)).toBeVisible();

  await sendText(anaApp.page, 'On my way');
  await expect.poll(benApp.getPushes).toHaveLength(1);
  await sendText(benApp.page, 'See you');
  await expectStatus(benApp.page, 'See you', 'Seen');

  expect(await benApp.page.getByTestId('notification-banner').count()).toBe(0);
});
