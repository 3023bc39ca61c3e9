import sharp from 'sharp';

import { createMember } from '../../dev/seed/factories';
import { TEXT_LIMITS } from '../../domain/limits';
import { checkScreen, expect, test } from './support';
import { getButton, getSheet, selectTab } from './support/locators';
import { abortOperation, dropResponse, interceptOperation } from './support/network';
import { signInByMail } from './support/signUpSteps';
import { createWall, getArticle, selectMyCities } from './support/wall';

const getPostInput = (page) => page.getByRole('textbox', { name: 'Your post' });

async function openComposer(page) {
  await selectTab(page, 'Wall');
  await getButton(page, 'Write a post').first().click();
}

async function addPhoto(page, background) {
  const buffer = await sharp({ create: { width: 400, height: 300, channels: 3, background } })
    .jpeg()
    .toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add photos').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a post with photos is published after a failed upload is retried', async ({
  server,
  openAppAs,
}) => {
  const { city, reader } = await createWall(server);
  const { page, allowError } = await openAppAs(reader.id, '/wall');
  const text = `Sunrise over ${city.name}`;
  await openComposer(page);
  await page.getByRole('radio', { name: 'Photo', exact: true }).click();
  await checkScreen(page, 'compose-empty');

  await getPostInput(page).fill(text);
  await page.getByRole('button', { name: 'Add a city' }).click();
  await getSheet(page).getByRole('button', { name: city.name }).click();
  const firstUpload = page.waitForResponse((response) => response.request().method() === 'PUT');
  await addPhoto(page, 'teal');
  await firstUpload;
  allowError(/net::ERR_FAILED/);
  await page.route('**/media/post/**', (route) => route.abort());
  await addPhoto(page, 'coral');
  await expect(getButton(page, 'Retry uploading photo 2')).toBeVisible();
  await checkScreen(page, 'compose');

  await page.unroute('**/media/post/**');
  await getButton(page, 'Retry uploading photo 2').getByText('Retry').click();
  await expect(getButton(page, 'Retry uploading photo 2')).toBeHidden();
  await getButton(page, 'Post').click();

  await expect(page.getByRole('status').filter({ hasText: 'Thanks for posting' })).toContainText(
    '+10',
  );
  await selectMyCities(page);
  await expect(getButton(getArticle(page, text), 'Photo 2 of 2')).toBeVisible();
});

test("a member's new post is in the feed before the feed is fetched again", async ({
  server,
  openAppAs,
}) => {
  const member = await createMember(server);
  const person = await openAppAs(member.id, '/wall');
  const { page } = person;
  await expect(page.getByRole('article').first()).toBeVisible();
  await abortOperation(person, 'listPosts');

  await openComposer(page);
  await getPostInput(page).fill(`Hello from ${member.id}`);
  await getButton(page, 'Post').click();

  await expect(getArticle(page, `Hello from ${member.id}`)).toBeInViewport();
});

test('a lost Publish response retried twice gives one post and one award', async ({
  server,
  openAppAs,
}) => {
  const member = await createMember(server);
  const person = await openAppAs(member.id, '/compose');
  const { page } = person;
  const stopIntercepting = await interceptOperation(person, 'createPost', dropResponse);

  await getPostInput(page).fill('Is the night bus safe?');
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  const secondFailure = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/member'),
  );
  await getButton(page, 'Retry').click();
  await secondFailure;
  await expect(getButton(page, 'Post')).toBeEnabled();
  // The first toast is still animating out when the second one appears.
  await expect(getButton(page, 'Retry')).toHaveCount(1);
  stopIntercepting();
  await getButton(page, 'Retry').click();

  await expect(getPostInput(page)).toBeHidden();
  expect((await member.call('listMemberPosts', { memberId: member.id })).items).toHaveLength(1);
  expect((await member.call('listPointEntries', {})).items).toMatchObject([{ amount: 10 }]);
});

test('an over-limit post is refused with its text kept', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/compose');
  const text = 'x'.repeat(TEXT_LIMITS.post + 1);

  await getPostInput(page).fill(text);
  await getButton(page, 'Post').click();

  await expect(page.getByText('Keep it to 2,000 characters or fewer.')).toBeInViewport();
  await expect(getPostInput(page)).toHaveValue(text);
});

test('a draft is discarded after confirmation', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/compose');
  await getPostInput(page).fill('Never mind');

  await getButton(page, 'Discard draft').click();
  await checkScreen(page, 'compose-discard');
  await getButton(page, 'Discard').click();

  await expect(getPostInput(page)).toHaveValue('');
});

test('a draft with a photo survives an expired sign-in, for its author only', async ({
  server,
  openAppAs,
}) => {
  const [author, otherMember] = await Promise.all([createMember(server), createMember(server)]);
  const { page } = await openAppAs(author.id, '/compose');
  await getPostInput(page).fill('Only for my eyes');
  await addPhoto(page, 'teal');
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();

  await page.evaluate(() => {
    const authKeys = Object.keys(localStorage).filter((key) => key.startsWith('firebase:authUser'));
    for (const key of authKeys) localStorage.removeItem(key);
  });
  await page.goto('/');
  await signInByMail(page, otherMember.user.email);
  await openComposer(page);
  await expect(getPostInput(page)).toHaveValue('');

  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await getButton(getSheet(page), 'Sign out').click();
  await signInByMail(page, author.user.email);
  await openComposer(page);
  await expect(getPostInput(page)).toHaveValue('Only for my eyes');
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
});

test('an edited post is marked in the feed', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost({ text: 'The market opens at six.' }, reader);
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);

  await getButton(getArticle(page, post.text), 'Post options').click();
  await checkScreen(page, 'post-menu');
  await getButton(page, 'Edit').click();
  await expect(getPostInput(page)).toHaveValue(post.text);
  await getPostInput(page).fill('The market opens at seven.');
  await getButton(page, 'Save').click();

  await expect(getArticle(page, 'The market opens at seven.')).toContainText('edited');
});

test('a post deleted from its own screen leaves the feed', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost({ text: 'Posted by mistake' }, reader);
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);
  await page.getByText(post.text).click();

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete').click();
  const confirmation = getSheet(page, 'Delete this post?');
  await expect(confirmation).toBeVisible();
  await checkScreen(page, 'post-delete');
  await getButton(confirmation, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
});
