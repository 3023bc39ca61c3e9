import { Timestamp } from 'firebase-admin/firestore';

import { buildPostInput } from '../../dev/seed/wallFactories';
import { MS_PER_DAY } from '../../domain/days';
import { readQuery } from '../../functions/src/core/firestore';
import { getReports } from '../../functions/src/safety/collections';
import { checkScreen, expect, storePhoto, test } from './support';
import {
  createChatPair,
  expectStatus,
  getBubble,
  getChatCard,
  getMessageInput,
  openMessageMenu,
  readMessageBodies,
  sendText,
} from './support/chat';
import { connectMembers } from './support/connections';
import { getButton, getSheet } from './support/locators';
import { createNamedMembers, LONG_NAME } from './support/members';
import { abortOperation, delaySnapshots } from './support/network';
import { buildTrip } from './support/trips';

test('a conversation shows days, links, photos and the overlap', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server, LONG_NAME);
  await Promise.all([ana, ben].map((member) => member.call('saveTrip', buildTrip('Coimbra'))));
  await addHistory(
    [ben, 'مرحبا! نلتقي غدا في المحطة؟', { sentAt: Timestamp.fromMillis(Date.now() - MS_PER_DAY) }],
    [ben, '', { imageKey: await storePhoto(server, 'chat', ben.id) }],
    [ana, `Times are on https://example.test/trains/${'x'.repeat(60)}`],
  );
  const { page } = await openAppAs(ana.id, '/chats');
  await expect(getChatCard(page, LONG_NAME)).toHaveAccessibleName(/2 unread messages/);
  await checkScreen(page, 'chats');

  await getChatCard(page, LONG_NAME).click();

  await expect(page.getByText('Coimbra · 11 days together')).toBeVisible();
  await expect(page.getByTestId('message-list').getByText(/^(Yesterday|Today)$/)).toHaveCount(2);
  await expect(page.getByRole('link', { name: /example\.test/ })).toBeVisible();
  await checkScreen(page, 'conversation');
  await getButton(page, 'Open photo').click();
  await expect(getSheet(page, 'Photos').getByRole('img', { name: 'Photo' })).toBeVisible();
});

test('scrolling up loads older pages down to the first message', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory(...Array.from({ length: 45 }, (_, index) => [ben, `Stop ${index + 1}.`]));
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);
  await expect(getBubble(page, 'Stop 45.')).toBeInViewport();

  await getBubble(page, 'Stop 45.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(getBubble(page, 'Stop 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await getButton(page, 'Go to the newest message').click();
  await expect(getBubble(page, 'Stop 45.')).toBeInViewport();
});

test('a first message stays on screen while the listener lags', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const { page } = await openAppAs(ana.id, 'about:blank');
  await delaySnapshots(page, 300);
  await page.goto(`/chat/${ben.id}`);
  await expect(page.getByRole('heading', { name: "You're connected" })).toBeVisible();

  await sendText(page, 'Hello Ben');
  const firstBubble = await getBubble(page, 'Hello Ben').elementHandle();
  await expectStatus(page, 'Hello Ben', 'Sent');

  expect(await firstBubble.evaluate((element) => element.isConnected)).toBe(true);
});

test('a draft is kept through a restart', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);
  await getMessageInput(page).fill('How about');

  await page.goto('/chats');
  await expect(getChatCard(page, 'Ben')).toContainText('Draft: How about');
  await getChatCard(page, 'Ben').click();

  await expect(getMessageInput(page)).toHaveValue('How about');
});

test('the counter and the rules agree on joined emoji at the limit', async ({
  server,
  openAppAs,
}) => {
  const { ana, ben } = await createChatPair(server);
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);
  const textAtLimit = '👩‍👩‍👧'.repeat(250);

  await getMessageInput(page).fill(`${textAtLimit}!`);
  await expect(page.getByText('1 too many · 2,001/2,000')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
  await sendText(page, textAtLimit);

  await expectStatus(page, '👩‍👩‍👧', 'Sent');
  expect(await readMessageBodies(server, ana, ben)).toEqual([textAtLimit]);
});

test('a long press copies a message', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ben, 'Rua Augusta 12']);
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);

  await openMessageMenu(page, 'Rua Augusta 12');
  await checkScreen(page, 'conversation-message-menu');
  await getButton(page, 'Copy').click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Rua Augusta 12');
});

test('a long press reports a message', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ben, 'Cheap tours here']);
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);

  await openMessageMenu(page, 'Cheap tours here');
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await getButton(page, 'Send report').click();

  await expect
    .poll(() => readQuery(getReports(server.db).where('reporterId', '==', ana.id)))
    .toMatchObject([{ target: { type: 'message' }, evidence: { text: 'Cheap tours here' } }]);
});

test('a post sent to a connection shows as a card that opens it', async ({ server, openAppAs }) => {
  const { ana, ben } = await createChatPair(server);
  const { post } = await ana.call('createPost', buildPostInput({ text: 'Ride tram 12 early.' }));
  const { page } = await openAppAs(ana.id, `/post/${post.id}`);

  await getButton(page, 'Share').click();
  await page.getByRole('button', { name: /^Send to a connection/ }).click();
  await expect(getButton(page, 'Send to Ben')).toBeVisible();
  await checkScreen(page, 'send-post');
  await getButton(page, 'Send to Ben').click();
  await expect(getSheet(page).getByText('Sent', { exact: true })).toBeVisible();

  const { page: benPage } = await openAppAs(ben.id, `/chat/${ana.id}`);
  await getBubble(benPage, 'Ride tram 12 early.').getByRole('button').click();
  await expect(benPage.getByRole('article', { name: 'Post by Ana' })).toBeVisible();
});

test('opening the open conversation again does not stack it', async ({ server, openAppAs }) => {
  const { ana } = await createChatPair(server);
  const { page } = await openAppAs(ana.id, '/chats');
  await getChatCard(page, 'Ben').click();

  await getButton(page, 'Ben').click();
  await getButton(page, 'Message').click();
  await expect(getMessageInput(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: 'Chats' })).toBeVisible();
});

test('the list offers Retry if the partners fail to load', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  const person = await openAppAs(ana.id, '/chats');
  const { page } = person;
  const stopAborting = await abortOperation(person, 'listChatPartners');
  await connectMembers(ana, ben);
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await checkScreen(page, 'chats-error');

  stopAborting();
  await getButton(page, 'Retry').click();

  await expect(getChatCard(page, 'Ben')).toBeVisible();
});
