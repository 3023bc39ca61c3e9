import { createMember } from '../../dev/seed/factories';
import { PAGE_SIZE } from '../../domain/limits';
import { checkScreen, expect, test } from './support';
import { getButton, getSheet } from './support/locators';
import { LONG_NAME } from './support/members';
import { dropResponse, interceptOperation } from './support/network';
import { createComment, createWall, getArticle } from './support/wall';

test('a reply joins its thread and reaches other readers live', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const longNamed = await createMember(server, { profile: { displayName: LONG_NAME } });
  const post = await createPost({
    category: 'question',
    text: 'Train or bus with a surfboard? Happy to share a ride on the 26th.',
  });
  const { page } = await openAppAs(author.id, `/post/${post.id}`);
  await expect(page.getByText('No answers yet.')).toBeVisible();
  await checkScreen(page, 'post-empty');

  await createComment(reader, post.id, 'Take the train, and board early for the end racks.');
  await createComment(longNamed, post.id, 'سأذهب في نفس اليوم. قهوة في المحطة؟');
  await longNamed.call('setLiked', { postId: post.id, liked: true });
  await reader.call('setLiked', { postId: post.id, liked: true });
  await expect(getButton(page, '2 likes')).toBeVisible();
  await expect(getArticle(page, 'Take the train')).toContainText('Lives here');

  await getButton(page, 'Reply to Hanna').click();
  await page.getByRole('textbox', { name: 'Add a reply' }).fill('That settles it, thank you!');
  await checkScreen(page, 'post-replying');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Thanks for commenting')).toBeVisible();
  await expect(page.getByRole('article', { name: 'Reply by Mateo' })).toContainText('Author');
  await expect(page.getByRole('heading', { name: '3 comments' })).toBeVisible();
  await expect(page.getByText('Thanks for commenting')).toBeHidden();
  await checkScreen(page, 'post');
});

test('a member edits their comment', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  await createComment(reader, post.id, 'It leaves at six.');
  const { page } = await openAppAs(reader.id, `/post/${post.id}`);

  await getButton(page, 'Comment options').click();
  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Your comment' }).fill('It leaves at seven.');
  await checkScreen(page, 'comment-edit');
  await getButton(page, 'Save').click();

  await expect(getArticle(page, 'It leaves at seven.')).toContainText('edited');
});

test('a deleted comment with a reply leaves a placeholder', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const comment = await createComment(reader, post.id, 'It leaves at six.');
  await createComment(author, post.id, 'Thank you!', comment.id);
  const { page } = await openAppAs(reader.id, `/post/${post.id}`);

  await getButton(getArticle(page, comment.text), 'Comment options').click();
  await getButton(page, 'Delete').click();
  const confirmation = getSheet(page, 'Delete this comment?');
  await expect(confirmation).toBeVisible();
  await checkScreen(page, 'comment-delete');
  await getButton(confirmation, 'Delete').click();

  await expect(page.getByText('This comment is not available.')).toBeVisible();
  await expect(getArticle(page, 'Thank you!')).toBeVisible();
  await expect(page.getByText(comment.text)).toBeHidden();
});

test("another member's comment offers Report and Block", async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  const comment = await createComment(reader, post.id, 'Buy my tour.');
  const { page } = await openAppAs(author.id, `/post/${post.id}`);

  await getButton(page, 'Comment options').click();
  await expect(getButton(page, 'Report')).toBeVisible();
  await checkScreen(page, 'comment-menu');
  await getButton(page, 'Block').click();
  await getButton(getSheet(page, /^Block/), 'Block').click();

  await expect(page.getByText(comment.text)).toBeHidden();
});

test('a comment draft survives a restart', async ({ server, openAppAs }) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  const { page } = await openAppAs(reader.id, `/post/${post.id}`);
  const input = page.getByRole('textbox', { name: 'Add a comment' });

  await input.fill('Half a thought');
  await page.reload();

  await expect(input).toHaveValue('Half a thought');
});

test('a comment whose response is lost appears once and clears its draft', async ({
  server,
  openAppAs,
}) => {
  const { reader, createPost } = await createWall(server);
  const post = await createPost();
  const person = await openAppAs(reader.id, `/post/${post.id}`);
  const { page } = person;
  const input = page.getByRole('textbox', { name: 'Add a comment' });
  await interceptOperation(person, 'createComment', dropResponse);

  await input.fill('Sent from a tunnel');
  await getButton(page, 'Send').click();

  await expect(getArticle(page, 'Sent from a tunnel')).toHaveCount(1);
  await expect(input).toHaveValue('');
});

test('a comment after the first page is scrolled into view', async ({ server, openAppAs }) => {
  const { author, reader, createPost } = await createWall(server);
  const post = await createPost();
  for (let index = 0; index <= PAGE_SIZE; index++)
    await createComment(author, post.id, `Note ${index}`);
  const { page } = await openAppAs(reader.id, `/post/${post.id}`);

  await page.getByRole('textbox', { name: 'Add a comment' }).fill('The newest comment');
  await getButton(page, 'Send').click();

  await expect(getArticle(page, 'The newest comment')).toBeInViewport();
});
