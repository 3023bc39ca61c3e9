import { buildPostInput } from '../../dev/seed/wallFactories';
import { linkPaths } from '../../domain/links';
import { buildPairId } from '../../domain/pairs';
import { expect, test } from './support';
import { connectMembers } from './support/connections';
import { trackListeners } from './support/listeners';
import { getButton } from './support/locators';
import { createNamedMembers } from './support/members';

/** Occurs in the city data and in no other module. */
const CITY_NAME = 'Thiruvananthapuram';

function isCityListLoaded(page) {
  return page.evaluate(async (cityName) => {
    const scriptUrls = performance
      .getEntriesByType('resource')
      .map((entry) => entry.name)
      .filter((url) => /\.(js|bundle)$/.test(new URL(url).pathname));
    const scripts = await Promise.all(scriptUrls.map(async (url) => (await fetch(url)).text()));
    return scripts.some((script) => script.includes(cityName));
  }, CITY_NAME);
}

test('the city list loads with the city picker, not at start-up', async ({ server, openAppAs }) => {
  const [ana] = await createNamedMembers(server, 'Ana');
  const { page } = await openAppAs(ana.id);
  const cityButton = page.getByRole('button', { name: /^City,/ });
  await expect(cityButton).toBeVisible();
  expect(await isCityListLoaded(page)).toBe(false);

  await cityButton.click();

  await expect.poll(() => isCityListLoaded(page)).toBe(true);
});

test('leaving a post ends its listener', async ({ server, openAppAs }) => {
  const [ana] = await createNamedMembers(server, 'Ana');
  const { post } = await ana.call('createPost', buildPostInput());
  const { page } = await openAppAs(ana.id, 'about:blank');
  const getListenerPaths = trackListeners(page, 'posts/');
  await page.goto(`/post/${post.id}`);
  await expect.poll(getListenerPaths).toEqual([`posts/${post.id}`]);

  await getButton(page, 'Back').click();

  await expect.poll(getListenerPaths).toEqual([]);
});

test('leaving a conversation ends its listeners', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await connectMembers(ana, ben);
  const conversationPath = `conversations/${buildPairId(ana.id, ben.id)}`;
  const { page } = await openAppAs(ana.id, 'about:blank');
  const getListenerPaths = trackListeners(page, conversationPath);
  await page.goto(`/${linkPaths.conversation(ben.id)}`);
  await expect
    .poll(getListenerPaths)
    .toEqual([`${conversationPath}/messages`, `${conversationPath}/receipts`]);

  await getButton(page, 'Back').click();

  await expect.poll(getListenerPaths).toEqual([]);
});
