import { buildPostInput } from '../../dev/seed/wallFactories';
import { checkScreen, expect, storePhoto, test } from './support';
import { getSheet, pressButton, selectTab, submitSheet } from './support/locators';
import { createAdmin, createUniqueMember, findCard } from './support/moderation';

async function createSpamPost(server) {
  const author = await createUniqueMember(server, 'Gus');
  const imageKeys = [await storePhoto(server, 'post', author.id)];
  const input = buildPostInput({ text: 'Cheap tours, pay me first.', imageKeys });
  await author.call('createPost', input);
  return { author, postPath: `/post/${input.postId}` };
}

async function openReportSheet(page) {
  await pressButton(page, 'Post options');
  await pressButton(page, 'Report');
  await expect(getSheet(page, 'Report this post')).toBeVisible();
}

test('a reported post is removed by an admin', async ({ server, openAppAs }) => {
  const { author, postPath } = await createSpamPost(server);
  const reporter = await createUniqueMember(server, 'Mia');
  const { page } = await openAppAs(reporter.id, postPath);

  await openReportSheet(page);
  await pressButton(page, 'Send report');
  await expect(page.getByText("Choose what's wrong.")).toBeVisible();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('textbox', { name: 'Anything to add?' }).fill('He asked for a deposit.');
  await checkScreen(page, 'report-sheet');
  await submitSheet(page, 'Send report');

  const { page: adminPage } = await openAppAs((await createAdmin(server)).id, '/admin');
  await selectTab(adminPage, 'Reports');
  const card = await findCard(adminPage, `Report on ${author.name}`);
  await expect(card).toContainText('Cheap tours, pay me first.');
  await expect(card).toContainText('He asked for a deposit.');
  await checkScreen(adminPage, 'admin-reports');
  await pressButton(card, 'Remove');
  await submitSheet(adminPage, 'Remove content');
  await expect(card).toBeHidden();

  await page.reload();
  await expect(page.getByRole('heading', { name: 'not available' })).toBeVisible();
});

test('a report keeps its note when closed, and can block the author too', async ({
  server,
  openAppAs,
}) => {
  const { author, postPath } = await createSpamPost(server);
  const reporter = await createUniqueMember(server, 'Mia');
  const { page } = await openAppAs(reporter.id, postPath);
  const noteField = page.getByRole('textbox', { name: 'Anything to add?' });

  await openReportSheet(page);
  await page.getByRole('radio', { name: 'Harassment or abuse' }).click();
  await noteField.fill('Not the first time.');
  await submitSheet(page, 'Close');
  await openReportSheet(page);
  await expect(noteField).toHaveValue('Not the first time.');

  await page.getByRole('switch', { name: 'Block them too' }).click();
  await submitSheet(page, 'Send report and block');

  const { items } = await reporter.call('listBlockedMembers', {});
  expect(items).toMatchObject([{ memberId: author.id }]);
});
