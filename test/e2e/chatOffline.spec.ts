import { buildPostInput } from '../../dev/seed/wallFactories';
import { checkScreen, expect, test } from './support';
import {
  createChatPair,
  expectStatus,
  getBubble,
  getChatCard,
  getMessageInput,
  readMessageBodies,
  readMessages,
  sendText,
} from './support/chat';
import { connectMembers, sendAction, waitForDeviceRegistration } from './support/connections';
import { getButton, selectTab } from './support/locators';
import { waitForOfflineCache } from './support/network';
import { createImage, pickImages, signInByMail } from './support/signUpSteps';
import { buildTrip, getMatchCard } from './support/trips';

async function openOfflineConversation(openAppAs, member, partner) {
  const app = await openAppAs(member.id, `/chat/${partner.id}`);
  await expect(getButton(app.page, 'More options')).toBeVisible();
  await app.goOffline();
  await expect(app.page.getByRole('status')).toContainText('Offline');
  return app;
}

test('Offline queue', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const [anaApp, benApp] = await Promise.all([
    openOfflineConversation(openAppAs, ana, ben),
    openAppAs(ben.id, '/chats'),
  ]);

  await sendText(anaApp.page, 'Just landed');
  await expectStatus(anaApp.page, 'Just landed', 'Waiting');
  await anaApp.goOnline();

  await expectStatus(anaApp.page, 'Just landed', 'Delivered');
  await getChatCard(benApp.page, 'Ana').click();
  await expect(getBubble(benApp.page)).toHaveCount(1);
  expect(await readMessageBodies(server, ana, ben)).toEqual(['Just landed']);
});

test('three messages survive a restart and a failed first try, once each and in order', async ({
  server,
  openAppAs,
}) => {
  const { ana, ben } = await createChatPair(server);
  const { page, goOnline } = await openOfflineConversation(openAppAs, ana, ben);
  await pickImages(page, [createImage().jpeg()]);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await checkScreen(page, 'conversation-attachment');
  for (const text of ['First', 'Second', 'Third']) await sendText(page, text);

  await page.reload();
  await expectStatus(page, 'Third', 'Waiting');
  await page.route('**/media/chat/**', (route) => route.abort(), { times: 1 });
  await page.route('**/Write/channel*', (route) => route.abort(), { times: 1 });
  await goOnline();

  await expectStatus(page, 'Third', 'Sent');
  expect(await readMessages(server, ana, ben)).toMatchObject([
    { body: 'First', imageKey: expect.stringContaining(`chat/${ana.id}/`) },
    { body: 'Second' },
    { body: 'Third' },
  ]);
});

test('a retry after a lost acknowledgement changes nothing', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const [{ page, goOnline }, benApp] = await Promise.all([
    openOfflineConversation(openAppAs, ana, ben),
    openAppAs(ben.id, `/chat/${ana.id}`),
  ]);
  const outboxKey = `member/${ana.id}/outbox`;
  const readOutbox = () => page.evaluate((key) => localStorage.getItem(key), outboxKey);
  await waitForDeviceRegistration(server, ben);
  await sendText(page, 'Platform 4');
  const unacknowledgedOutbox = await readOutbox();
  await goOnline();
  await expectStatus(page, 'Platform 4', 'Seen');
  await expect.poll(readOutbox).not.toContain('Platform 4');
  const messagesBeforeRetry = await readMessages(server, ana, ben);

  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [outboxKey, unacknowledgedOutbox],
  );
  expect(await readOutbox()).toContain('Platform 4');
  await page.reload();
  await expect.poll(readOutbox).not.toContain('Platform 4');

  await expectStatus(page, 'Platform 4', 'Seen');
  expect(await readMessages(server, ana, ben)).toEqual(messagesBeforeRetry);
  await expect.poll(benApp.getPushes).toHaveLength(1);
});

test('a refused message keeps its text and does not block later ones', async ({
  server,
  openAppAs,
}) => {
  const { ana, ben } = await createChatPair(server);
  const { page, goOnline } = await openOfflineConversation(openAppAs, ana, ben);
  await sendText(page, 'Too late');
  await sendAction(ben, 'disconnect', ana);
  await goOnline();
  await expectStatus(page, 'Too late', 'Not sent');

  await connectMembers(ana, ben);
  await sendText(page, 'Hello again');
  await expectStatus(page, 'Hello again', 'Sent');
  await checkScreen(page, 'conversation-refused');
  await getBubble(page).getByText('Too late').click();
  await checkScreen(page, 'conversation-refused-menu');
  await getButton(page, 'Send again').click();

  await expectStatus(page, 'Too late', 'Sent');
  expect(await readMessageBodies(server, ana, ben)).toEqual(['Hello again', 'Too late']);
});

test('an expired sign-in keeps the outbox', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const { page, goOnline } = await openOfflineConversation(openAppAs, ana, ben);
  await sendText(page, 'Written on the plane');

  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of authKeys) localStorage.removeItem(key);
  });
  await page.reload();
  await expect(page.getByRole('note')).toContainText('Your sign-in has expired');
  await goOnline();
  await signInByMail(page, ana.user.email);

  await expect.poll(() => readMessageBodies(server, ana, ben)).toEqual(['Written on the plane']);
});

test('an offline cold start shows what each tab last had', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ben, 'The hostel is on Rua Augusta']);
  await Promise.all([ana, ben].map((member) => member.call('saveTrip', buildTrip('Tromsø'))));
  await ben.call('createPost', buildPostInput());
  const { page, goOffline } = await openAppAs(ana.id, '/connections/connected');
  const contentByTab = {
    Connections: page.getByRole('group', { name: 'Ben' }),
    Discover: getMatchCard(page, 'Ben').first(),
    You: getButton(page, 'Edit profile'),
    Wall: page.getByRole('article', { name: /^Post by/ }).first(),
    Chats: getChatCard(page, 'Ben').getByRole('img', { name: '1 unread message' }),
  };
  for (const [name, content] of Object.entries(contentByTab)) {
    await selectTab(page, name);
    await expect(content).toBeVisible();
  }
  await waitForOfflineCache(page, ana, 'listPosts');

  await goOffline();
  await page.goto('/connections/connected');

  for (const [name, content] of Object.entries(contentByTab)) {
    await selectTab(page, name);
    await expect(content).toBeVisible();
    await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  }
  await checkScreen(page, 'chats-offline');
  await getChatCard(page, 'Ben').click();
  await expect(getBubble(page, 'Rua Augusta')).toBeVisible();
});

test('offline, a conversation that was never loaded does not look empty', async ({
  server,
  openAppAs,
}) => {
  const { ana, addHistory } = await createChatPair(server);
  await addHistory([ana, 'Sent from my old phone']);
  const { page, goOffline, goOnline } = await openAppAs(ana.id, '/chats');
  await expect(getChatCard(page, 'Ben')).toBeVisible();
  await goOffline();

  await getChatCard(page, 'Ben').click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await expect(getMessageInput(page)).toBeEnabled();
  await checkScreen(page, 'conversation-offline-unloaded');
  await goOnline();

  await expect(getBubble(page, 'Sent from my old phone')).toBeVisible();
});
