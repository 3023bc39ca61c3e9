import { eraseChatData } from '../../functions/src/chat/eraseChatData';
import { checkScreen, expect, test } from './support';
import { createChatPair, getBubble, getChatCard, getMessageInput, sendText } from './support/chat';
import { connectMembers, setBlocked } from './support/connections';
import { getButton, getSheet, getTab } from './support/locators';
import { createNamedMembers } from './support/members';

test('Chat gate', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  const [{ page }, benApp] = await Promise.all([
    openAppAs(ana.id, `/chat/${ben.id}`),
    openAppAs(ben.id, '/chats'),
  ]);
  await expect(page.getByRole('heading', { name: "This chat isn't available" })).toBeVisible();
  await expect(getMessageInput(page)).toBeHidden();
  await checkScreen(page, 'conversation-missing');
  await getButton(page, 'See your chats').click();
  await expect(page.getByRole('heading', { name: 'No chats yet' })).toBeVisible();
  await checkScreen(page, 'chats-empty');

  await connectMembers(ana, ben);
  await getChatCard(page, 'Ben').click();
  await expect(page.getByRole('note')).toContainText('Pick a public place');
  await checkScreen(page, 'conversation-empty');
  await sendText(page, 'Hello Ben');

  await expect(getChatCard(benApp.page, 'Ana')).toContainText('Hello Ben');
});

test('a disconnect keeps the history and removes the input', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ben, 'Safe travels']);
  const { page } = await openAppAs(ana.id, `/chat/${ben.id}`);

  await getButton(page, 'More options').click();
  await checkScreen(page, 'conversation-menu');
  await getButton(page, 'Disconnect').click();
  await getButton(getSheet(page, /Disconnect/), 'Disconnect').click();

  await expect(page.getByText('This chat has ended.')).toBeVisible();
  await expect(getBubble(page, 'Safe travels')).toBeVisible();
  await expect(getMessageInput(page)).toBeHidden();
  await checkScreen(page, 'conversation-ended');
});

test('a block disables the input without saying why', async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ana, 'Are you there?']);
  const { page } = await openAppAs(ana.id, '/chats');
  await getChatCard(page, 'Ben').click();
  await expect(getMessageInput(page)).toBeEnabled();

  await setBlocked(ben, ana, true);

  await expect(getMessageInput(page)).toBeDisabled();
  await expect(page.getByText(/block/i)).toHaveCount(0);
  await checkScreen(page, 'conversation-unavailable');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'No chats yet' })).toBeVisible();
});

test("a deleted user's unread messages reach 0 and stay there", async ({ server, openAppAs }) => {
  const { ana, ben, addHistory } = await createChatPair(server);
  await addHistory([ben, 'First'], [ben, 'Second']);
  await ben.call('deleteAccount', {});
  await eraseChatData(server, ben.id);
  const { page } = await openAppAs(ana.id, '/chats');
  const card = getChatCard(page, 'Deleted user');
  await expect(card).toHaveAccessibleName(/2 unread messages/);

  await card.click();
  await expect(getBubble(page, 'Message removed')).toHaveCount(2);
  await checkScreen(page, 'conversation-deleted-user');
  await getButton(page, 'Back').click();
  await expect(card).toHaveAccessibleName(/Message removed$/);
  await page.goto('/chats');

  await expect(card).toHaveAccessibleName(/Message removed$/);
  await expect(getTab(page, 'Chats')).toHaveAccessibleName('Chats');
});
