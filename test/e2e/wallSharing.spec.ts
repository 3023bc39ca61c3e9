import { createMember, patchUser } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';
import { getButton, getTab } from './support/locators';
import { signInByMail } from './support/signUpSteps';
import { createWall, getArticle } from './support/wall';

const getUnavailableHeading = (page) =>
  page.getByRole('heading', { name: 'This post is not available' });

test('a copied link opens the post from a cold start, with a way back', async ({
  server,
  openAppAs,
}) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page: authorPage } = await openAppAs(author.id, `/post/${post.id}`);

  await getButton(authorPage, 'Share').click();
  await checkScreen(authorPage, 'post-share');
  await authorPage.getByRole('button', { name: 'Share a link' }).click();
  await expect(authorPage.getByText('Link copied')).toBeVisible();
  const link = await authorPage.evaluate(() => navigator.clipboard.readText());

  const { page } = await openAppAs(reader.id, link);
  await expect(getArticle(page, post.text)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getTab(page, 'Wall')).toBeVisible();
});

test('a link opened while signed out leads to the post after sign-in', async ({
  server,
  openApp,
}) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page } = await openApp(`/post/${post.id}`);

  await signInByMail(page, reader.user.email);

  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a link opened while pending leads to the post after approval', async ({
  server,
  openAppAs,
}) => {
  const { createPost } = await createWall(server);
  const post = await createPost();
  const newcomer = await createMember(server, { status: 'pending' });
  const { page } = await openAppAs(newcomer.id, `/post/${post.id}`);
  await expect(page.getByText('Your profile is in review')).toBeVisible();

  await patchUser(server, newcomer.id, { status: 'approved' });
  await getButton(page, 'Open Discover').click();

  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a deleted post is not available, both while open and from its link', async ({
  server,
  openAppAs,
}) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page } = await openAppAs(reader.id, `/post/${post.id}`);
  await expect(getArticle(page, post.text)).toBeVisible();

  await author.call('deletePost', { postId: post.id });
  await expect(getUnavailableHeading(page)).toBeVisible();

  await page.reload();
  await expect(getUnavailableHeading(page)).toBeVisible();
  await checkScreen(page, 'post-unavailable');
});

test('after a block, a like is refused and the link is not available', async ({
  server,
  openAppAs,
}) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page } = await openAppAs(reader.id, `/posts-by/${author.id}`);
  await expect(getArticle(page, post.text)).toBeVisible();

  await author.call('setBlocked', { memberId: reader.id, blocked: true });
  await getButton(page, 'Like').click();
  await expect(page.getByText('This is not available.')).toBeVisible();
  await page.goto(`/post/${post.id}`);

  await expect(getUnavailableHeading(page)).toBeVisible();
  expect(await author.call('getPost', { postId: post.id })).toMatchObject({ likeCount: 0 });
});
