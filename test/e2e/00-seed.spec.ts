import { findOrCreateAccount } from '../../functions/src/accounts/findOrCreateAccount';
import { checkScreen, expect, test } from './support';
import { getButton, selectTab } from './support/locators';

// The file name sorts first, so the screenshots show the seed before other tests add to it.

async function openSeededApp({ server, openAppAs }, path) {
  const { id } = await findOrCreateAccount(server, 'maya@wayfellow.test');
  return (await openAppAs(id, path)).page;
}

test('the seeded member has matches with full profiles', async ({ server, openAppAs }) => {
  const page = await openSeededApp({ server, openAppAs }, '/discover');
  const card = page.getByRole('article', { name: 'Hanna' });
  await expect(card).toContainText('6 days together');
  await checkScreen(page, 'seeded-discover');

  await card.getByRole('button').first().click();

  await expect(page.getByText(/Slow traveler, early riser/)).toBeVisible();
  await checkScreen(page, 'seeded-profile');
});

test('the seeded member has trips and points', async ({ server, openAppAs }) => {
  const page = await openSeededApp({ server, openAppAs }, '/you');
  await expect(page.getByText(/earned so far/)).toBeVisible();
  await checkScreen(page, 'seeded-you');

  await page.getByRole('button', { name: /^My trips/ }).click();
  await expect(page.getByText(/travelers overlap/)).toHaveCount(3);
  await checkScreen(page, 'seeded-trips');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^Points/ }).click();

  await expect(page.getByText('Like received').first()).toBeVisible();
  await checkScreen(page, 'seeded-points');
});

test('the seeded member has requests and chats', async ({ server, openAppAs }) => {
  const page = await openSeededApp({ server, openAppAs }, '/connections');
  await expect(page.getByText('Thabo', { exact: true })).toBeVisible();
  await checkScreen(page, 'seeded-connections');

  await selectTab(page, 'Chats');
  const chatRow = page.getByRole('button', { name: /^Inês/ });
  await expect(chatRow).toBeVisible();
  await checkScreen(page, 'seeded-chats');
  await chatRow.click();

  await expect(page.getByRole('article', { name: 'Received message' }).first()).toBeVisible();
  await checkScreen(page, 'seeded-conversation');
});

test('the seeded wall has posts', async ({ server, openAppAs }) => {
  const page = await openSeededApp({ server, openAppAs }, '/wall');

  await expect(page.getByRole('article', { name: /^Post by/ }).first()).toBeVisible();
  await checkScreen(page, 'seeded-wall');
});
