import { createMember } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';
import { getButton, getSheet } from './support/locators';
import { LONG_NAME } from './support/members';
import { abortOperation, interceptOperation } from './support/network';
import { createComment, createWall, getArticle, selectMyCities } from './support/wall';

test('Like points', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const getMonthlyTotal = async () => (await author.call('getPointTotals', {})).month;
  const { page: readerPage } = await openAppAs(reader.id, `/post/${post.id}`);

  await getButton(readerPage, 'Like').click();
  await expect.poll(getMonthlyTotal).toBe(11);
  await getButton(readerPage, 'Unlike').click();
  await expect.poll(getMonthlyTotal).toBe(10);

  const { page } = await openAppAs(author.id, '/points');
  await expect(page.getByRole('button', { name: /^Like received.*\+1$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Like removed.*−1$/ })).toBeVisible();
  await expect(page.getByText('This month').locator('..')).toHaveText('10This month');
  await checkScreen(page, 'points');
});

test('a member without points learns how to earn them', async ({ server, openAppAs }) => {
  const member = await createMember(server);
  const { page } = await openAppAs(member.id, '/points');
  await expect(page.getByRole('heading', { name: 'No points yet' })).toBeVisible();
  await checkScreen(page, 'points-empty');

  await getButton(page, 'How to earn').click();

  await expect(getSheet(page).getByText('Up to 20 a day')).toBeVisible();
  await checkScreen(page, 'points-earning');
});

test('a like shows on every screen before the server answers', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost({ text: 'Like this one' });
  const person = await openAppAs(reader.id, '/wall');
  const { page } = person;
  let heldCall;
  await interceptOperation(person, 'setLiked', async (route) => void (heldCall = route));
  await selectMyCities(page);

  await getButton(getArticle(page, post.text), 'Like').click();
  await expect(getButton(page, '1 like')).toBeVisible();
  await page.getByText(post.text).click();
  await expect(page.getByText('Liked by').locator('..')).toHaveText(/you$/);

  await heldCall.continue();
  await getButton(page, '1 like').click();
  await expect(getButton(page, 'Hanna')).toBeVisible();
  await checkScreen(page, 'likers');
});

test('a failed like is rolled back with a Retry toast', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const { id: postId } = await createPost();
  const person = await openAppAs(reader.id, `/post/${postId}`);
  const { page } = person;
  const stopIntercepting = await abortOperation(person, 'setLiked');

  await getButton(page, 'Like').click();
  await expect(page.getByText("That didn't go through.")).toBeVisible();
  await expect(page.getByText('No likes yet')).toBeVisible();

  stopIntercepting();
  await getButton(page, 'Retry').click();
  await expect.poll(() => reader.call('getPost', { postId })).toMatchObject({ likeCount: 1 });
});

test('activity has an unread dot, groups likes and opens the post', async ({
  server,
  openAppAs,
}) => {
  const { author, reader, createPost } = await createWall(server);
  const longNamed = await createMember(server, { profile: { displayName: LONG_NAME } });
  const post = await createPost();
  const { page } = await openAppAs(author.id, '/wall');
  await getButton(page, 'Activity').click();
  await expect(page.getByRole('heading', { name: 'All quiet for now' })).toBeVisible();
  await checkScreen(page, 'activity-empty');
  await getButton(page, 'Back').click();

  await reader.call('setLiked', { postId: post.id, liked: true });
  await longNamed.call('setLiked', { postId: post.id, liked: true });
  await createComment(reader, post.id, 'Sit on the left side.');
  await getButton(page, 'Activity, unread').click();
  await expect(page.getByText('and 1 other liked your post')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await checkScreen(page, 'activity');

  await page.getByRole('button', { name: 'commented on your post' }).click();
  await expect(getArticle(page, 'Sit on the left side.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Activity')).toBeVisible();
});
