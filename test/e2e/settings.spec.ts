import { readFile } from 'node:fs/promises';

import { createMember } from '../../dev/seed/factories';
import { getNotificationSettings } from '../../functions/src/push/collections';
import { checkScreen, expect, test } from './support';
import { getSheet, getTextbox, pressButton, submitSheet } from './support/locators';
import { dropResponse, interceptOperation } from './support/network';

test('a notification switch is stored for the server', async ({ server, openAppAs }) => {
  const member = await createMember(server, { email: `mia.${Date.now()}@example.test` });
  const { page } = await openAppAs(member.id, '/settings');

  await page.getByRole('switch', { name: 'Messages' }).click();

  await expect
    .poll(async () => (await getNotificationSettings(server.db, member.id).get()).data())
    .toEqual({ messages: false });
  await checkScreen(page, 'settings');
});

test('the location row shows the state of the permission', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/settings', { permissions: ['geolocation'] });

  await page.getByRole('button', { name: /On, only to suggest a home city/ }).click();

  await expect(page.getByText(/browser's site settings/)).toBeVisible();
});

test('a member downloads their data', async ({ server, openAppAs }) => {
  const member = await createMember(server, { profile: { displayName: 'Mia' } });
  const { page } = await openAppAs(member.id, '/settings');

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /Download my data/ }).click();

  const data = JSON.parse(await readFile(await (await downloadEvent).path(), 'utf8'));
  expect(data).toMatchObject({
    account: { email: member.user.email },
    profile: { displayName: 'Mia' },
  });
});

test('feedback is listed with its status and answer', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const admin = await createMember(server, { role: 'admin' });
  const { page } = await openAppAs(member.id, '/settings');
  await page.getByRole('button', { name: 'Feedback and support' }).click();
  await expect(page.getByText('How can we help?')).toBeVisible();
  await checkScreen(page, 'feedback-empty');

  await page.getByRole('button', { name: 'Write to us' }).click();
  await page.getByRole('radio', { name: 'Idea' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('Please add ferry routes.');
  await checkScreen(page, 'feedback-sheet');
  await page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();

  const { items } = await member.call('listOwnFeedback', {});
  await admin.call('closeFeedback', { feedbackId: items[0].id, answer: 'On our list!', note: '' });
  await page.reload();
  await expect(page.getByText('On our list!')).toBeVisible();
  await checkScreen(page, 'feedback');
});

test('feedback rewritten after a lost response is stored', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const person = await openAppAs(member.id, '/feedback');
  const { page } = person;
  const stopIntercepting = await interceptOperation(person, 'createFeedback', dropResponse);
  await pressButton(page, 'Write to us');
  await getTextbox(page, 'Your message').fill('Please add ferry routes.');
  await pressButton(page, 'Send');
  await expect(page.getByText("That didn't go through.")).toBeVisible();
  stopIntercepting();

  await getTextbox(page, 'Your message').fill('Please add night trains.');
  await submitSheet(page, 'Send');

  await expect(page.getByText('Please add night trains.')).toBeVisible();
});

test('the theme row is marked as coming soon', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/you');

  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByText('Coming soon')).toBeVisible();
});

test('About leads to the guidelines and the privacy page', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/settings');

  await page.getByRole('button', { name: 'About' }).click();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await checkScreen(page, 'about');
  await page.getByRole('button', { name: 'Guidelines' }).click();
  await expect(page.getByRole('heading', { name: 'Company, not dates' })).toBeVisible();
  await checkScreen(page, 'guidelines');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'What we store' })).toBeVisible();
  await checkScreen(page, 'privacy');
});

test("signing out removes the member's data from the device", async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/settings');

  await page.getByRole('button', { name: /^Sign out/ }).click();
  await checkScreen(page, 'sign-out-sheet');
  await getSheet(page).getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
});

test('deleting the account hides it at once', async ({ server, openAppAs }) => {
  const [member, viewer] = await Promise.all([createMember(server), createMember(server)]);
  const { page } = await openAppAs(member.id, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'Within 30 days' })).toBeVisible();
  await checkScreen(page, 'delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await checkScreen(page, 'delete-account-sheet');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(viewer.call('getProfile', { memberId: member.id })).rejects.toThrow('notAvailable');
});
