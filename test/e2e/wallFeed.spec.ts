import { createMember } from '../../dev/seed/factories';
import { PAGE_SIZE } from '../../domain/limits';
import { checkScreen, expect, storePhoto, test } from './support';
import { getButton } from './support/locators';
import { LONG_NAME } from './support/members';
import { abortOperation, waitForOfflineCache } from './support/network';
import { createWall, getArticle, selectMyCities } from './support/wall';

const MY_CITIES_QUERY_KEY = /"listPosts",\{[^}]*"city":"mine"/;

test('the feed filters by My cities, category and one city', async ({ server, openAppAs }) => {
  const { city, reader, createPost } = await createWall(server);
  await createPost({ text: 'A tip about nowhere', cityId: null });
  await createPost({ text: 'Go before nine.' });
  await createPost({ text: 'Train or bus?', category: 'question' });
  const { page } = await openAppAs(reader.id, '/wall');
  const posts = page.getByRole('article');

  await selectMyCities(page);
  await expect(posts).toHaveText([/Train or bus/, /Go before nine/]);

  await page.getByRole('radio', { name: 'Questions' }).click();
  await expect(posts).toHaveText([/Train or bus/]);

  await getButton(page, `Show posts about ${city.name}`).click();
  await expect(getButton(page, `Remove the ${city.name} filter`)).toBeVisible();
  await expect(posts).toHaveCount(2);

  await page.getByRole('radio', { name: 'Photos' }).click();
  await expect(page.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await checkScreen(page, 'wall-empty');
});

test('long text expands and photos open in a viewer', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const longNamed = await createMember(server, { profile: { displayName: LONG_NAME } });
  const imageKeys = await Promise.all([1, 2, 3].map(() => storePhoto(server, 'post', author.id)));
  await createPost(
    { text: 'أفضل وقت لزيارة السوق هو الصباح الباكر.', category: 'experience' },
    longNamed,
  );
  await createPost({
    text: `See https://example.com first. ${'Then walk uphill. '.repeat(30)}`,
    imageKeys,
  });
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);
  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(page.getByRole('link', { name: 'https://example.com' })).toBeVisible();
  await checkScreen(page, 'wall');

  await getButton(page, 'Show more').click();
  await expect(getButton(page, 'Show more')).toBeHidden();

  await getButton(page, 'Photo 2 of 3').click();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await checkScreen(page, 'wall-photo-viewer');
});

test('new posts wait behind the pill, and the scroll position is kept', async ({
  server,
  openAppAs,
}) => {
  const { reader, createPost } = await createWall(server);
  for (let index = 0; index < 7; index++) await createPost({ text: `Tip number ${index}` });
  const { page } = await openAppAs(reader.id, '/wall', { reducedMotion: 'reduce' });
  await selectMyCities(page);
  await getArticle(page, 'Tip number 6').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText("You're all caught up.")).toBeInViewport({ ratio: 1 });
  const oldestPost = getArticle(page, 'Tip number 0');
  const expectedBox = await oldestPost.boundingBox();

  await oldestPost.getByText('Tip number 0').click();
  await createPost({ text: 'Just arrived' });
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'New posts')).toBeVisible();
  await expect.poll(() => oldestPost.boundingBox()).toEqual(expectedBox);
  await checkScreen(page, 'wall-new-posts');

  await getButton(page, 'New posts').click();
  await expect(getArticle(page, 'Just arrived')).toBeInViewport();
  await expect(getButton(page, 'New posts')).toBeHidden();
});

test('scrolling loads the next page', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  await createPost({ text: 'The oldest post' });
  for (let index = 1; index <= PAGE_SIZE; index++)
    await createPost({ text: `Later post ${index}` });
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);
  await getArticle(page, `Later post ${PAGE_SIZE}`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getArticle(page, 'The oldest post').isVisible()).toBe(true);
  }).toPass();
});

test('a cached feed is refreshed after a restart without a tap', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const cachedPost = await createPost({ text: 'From the last visit' });
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);
  await waitForOfflineCache(page, reader, MY_CITIES_QUERY_KEY);

  await createPost({ text: 'Posted since then' });
  await page.reload();
  await selectMyCities(page);

  await expect(getArticle(page, 'Posted since then')).toBeVisible();
  await expect(getArticle(page, cachedPost.text)).toBeVisible();
  await expect(getButton(page, 'New posts')).toBeHidden();
});

test('an offline cold start shows the cached wall and explains disabled actions', async ({
  server,
  openAppAs,
}) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page, goOffline } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);
  await waitForOfflineCache(page, reader, MY_CITIES_QUERY_KEY);

  await goOffline();
  await page.reload();
  await selectMyCities(page);
  await expect(page.getByText('Posting and likes are paused.')).toBeVisible();
  await checkScreen(page, 'wall-offline');

  await getButton(getArticle(page, post.text), 'Like').click();
  await expect(page.getByText("You can like posts when you're back online.")).toBeVisible();
  await getButton(page, 'Write a post').click();
  await expect(page.getByText("You can post when you're back online.")).toBeVisible();

  await page.getByText(post.text).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await checkScreen(page, 'post-offline');
});

test('a feed that fails to load offers Retry', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  const person = await openAppAs(reader.id, '/wall');
  const { page } = person;
  const stopIntercepting = await abortOperation(person, 'listPosts');

  await selectMyCities(page);
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await checkScreen(page, 'wall-error');
  stopIntercepting();
  await getButton(page, 'Retry').click();

  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a saved post is listed until it is removed', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost({ text: 'Worth keeping' });
  const { page } = await openAppAs(reader.id, '/wall');
  await selectMyCities(page);

  await getButton(getArticle(page, post.text), 'Save post').click();
  await getButton(page, 'Saved posts').click();
  await expect(page.getByRole('heading', { name: 'Saved posts' })).toBeVisible();
  await expect(getArticle(page, post.text)).toBeVisible();
  await checkScreen(page, 'saved-posts');

  await getButton(page, 'Remove from saved').click();
  await expect(page.getByRole('heading', { name: 'Nothing saved yet' })).toBeVisible();
  await checkScreen(page, 'saved-posts-empty');
});

test('a profile shows the latest posts and leads to all of them', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  for (let index = 0; index < 4; index++) await createPost();
  const { page } = await openAppAs(reader.id, `/member/${author.id}`);
  await expect(page.getByRole('article', { name: 'Post by Mateo' })).toHaveCount(3);

  await getButton(page, 'See all').click();

  await expect(page.getByRole('article', { name: 'Post by Mateo' })).toHaveCount(4);
  await checkScreen(page, 'member-posts');
});
