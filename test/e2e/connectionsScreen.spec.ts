import { isolateText } from '../../app/utils/isolateText';
import { checkScreen, expect, test } from './support';
import { connectMembers, sendAction, setBlocked } from './support/connections';
import { getButton, getSheet, getTab, selectTab } from './support/locators';
import { createNamedMembers, LONG_NAME, RIGHT_TO_LEFT_NAME } from './support/members';
import { abortOperation, waitForOfflineCache } from './support/network';
import { buildTrip } from './support/trips';

const getCard = (page, name) => page.getByRole('group', { name });

test('an incoming request shows its note and overlap, and a tick once accepted', async ({
  server,
  openAppAs,
}) => {
  const [ana, ben, cleo] = await createNamedMembers(server, 'Ana', LONG_NAME, RIGHT_TO_LEFT_NAME);
  for (const member of [ana, ben]) await member.call('saveTrip', buildTrip('Tampere'));
  await sendAction(cleo, 'request', ana, 'مرحبا! هل تريدين زيارة السوق القديم معي يوم السبت؟');
  await sendAction(ben, 'request', ana, 'Up for the bog walk on Saturday?');
  const { page } = await openAppAs(ana.id, '/connections');
  const card = getCard(page, LONG_NAME);
  await expect(card).toContainText('Up for the bog walk on Saturday?');
  await expect(card).toContainText('Tampere · 11 days together');
  await checkScreen(page, 'connections-incoming');

  await getButton(card, `Accept, ${LONG_NAME}`).click();

  await expect(getTab(page, 'Connections, 1')).toBeVisible();
  await expect(getTab(page, 'Connected, 1')).toBeVisible();
  await checkScreen(page, 'connections-accepted');
  await expect(card).toContainText('Accepted');
});

test('a request appears and disappears without a refresh', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  const { page } = await openAppAs(ana.id, '/connections');
  const emptyHeading = page.getByRole('heading', { name: 'No requests right now' });
  await expect(emptyHeading).toBeVisible();
  await checkScreen(page, 'connections-empty');

  await sendAction(ben, 'request', ana);
  await expect(getCard(page, 'Ben')).toBeVisible();

  await setBlocked(ben, ana, true);
  await expect(emptyHeading).toBeVisible();
});

test('a failed cancel is rolled back and can be retried', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await sendAction(ana, 'request', ben);
  const person = await openAppAs(ana.id, '/connections');
  const { page } = person;
  await expect(getCard(page, 'Ben')).toBeVisible();
  await checkScreen(page, 'connections-outgoing');
  const stopAborting = await abortOperation(person, 'updateConnection');

  await getButton(page, 'Cancel, Ben').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getCard(page, 'Ben')).toBeVisible();

  stopAborting();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'No requests waiting' })).toBeVisible();
  await expect
    .poll(() => ben.call('listConnections', { list: 'incoming' }))
    .toMatchObject({ items: [] });
});

test('each visit opens on the list that has something to act on', async ({ server, openAppAs }) => {
  const [ana, ben, cleo] = await createNamedMembers(server, 'Ana', 'Ben', 'Cleo');
  await connectMembers(ana, ben);
  const { page } = await openAppAs(ana.id, '/connections');
  await expect(getButton(page, 'Message, Ben')).toBeVisible();
  await sendAction(cleo, 'request', ana);
  await expect(getTab(page, 'Incoming, 1')).toHaveAttribute('aria-selected', 'false');

  await selectTab(page, 'You');
  await selectTab(page, 'Connections, 1');

  await expect(getButton(page, 'Accept, Cleo')).toBeVisible();
});

test('a member disconnects from the menu', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', LONG_NAME);
  await connectMembers(ana, ben);
  const { page } = await openAppAs(ana.id, '/connections');

  await getButton(page, `More options, ${LONG_NAME}`).click();
  await checkScreen(page, 'connections-menu');
  await getButton(page, 'Disconnect').click();
  await expect(getSheet(page, 'Disconnect?')).toBeVisible();
  await checkScreen(page, 'connections-disconnect');
  await getButton(getSheet(page, 'Disconnect?'), 'Disconnect').click();

  await expect(page.getByRole('heading', { name: 'No connections yet' })).toBeVisible();
  await expect
    .poll(() => ben.call('listConnections', { list: 'connected' }))
    .toMatchObject({ items: [] });
});

test('a member blocks from a request and unblocks later', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', LONG_NAME);
  await sendAction(ben, 'request', ana);
  const { page } = await openAppAs(ana.id, '/connections');

  await getButton(page, `More options, ${LONG_NAME}`).click();
  await getButton(page, 'Block').click();
  await expect(getSheet(page, 'Block this person?')).toBeVisible();
  await checkScreen(page, 'connections-block');
  await getButton(getSheet(page, 'Block this person?'), 'Block').click();
  await expect(page.getByText(`${isolateText(LONG_NAME)} is blocked`)).toBeVisible();
  await expect(getCard(page, LONG_NAME)).toBeHidden();

  await page.goto('/blocked');
  await expect(getButton(page, `Unblock, ${LONG_NAME}`)).toBeVisible();
  await checkScreen(page, 'blocked-members');
  await getButton(page, `Unblock, ${LONG_NAME}`).click();
  await checkScreen(page, 'blocked-members-unblock');
  await getButton(page, 'Unblock').click();

  await expect(page.getByRole('heading', { name: 'Nobody is blocked' })).toBeVisible();
  await checkScreen(page, 'blocked-members-empty');
  expect(await ben.call('getProfile', { memberId: ana.id })).toMatchObject({ id: ana.id });
});

test('a toast that outlives its sheet is never shown twice', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await sendAction(ben, 'request', ana);
  const { page } = await openAppAs(ana.id, '/connections');
  await getButton(page, 'More options, Ben').click();
  await getButton(page, 'Block').click();
  const toastCounts = await page.evaluateHandle(() => {
    const counts = [];
    const recordCount = () => counts.push(document.body.textContent.split('is blocked').length - 1);
    new MutationObserver(recordCount).observe(document.body, { subtree: true, childList: true });
    return counts;
  });

  await getButton(getSheet(page, 'Block this person?'), 'Block').click();
  await expect(getSheet(page)).toBeHidden();
  await expect(page.getByText('is blocked').first()).toBeVisible();

  expect(Math.max(...(await toastCounts.jsonValue()))).toBe(1);
});

test('an offline cold start shows requests and says why Accept is disabled', async ({
  server,
  openAppAs,
}) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await sendAction(ben, 'request', ana, 'Coffee on Friday?');
  const { page, goOffline } = await openAppAs(ana.id, '/connections');
  await waitForOfflineCache(page, ana, 'Coffee on Friday?');

  await goOffline();
  await page.reload();

  await expect(getCard(page, 'Ben')).toBeVisible();
  await checkScreen(page, 'connections-offline');
  await getButton(page, 'Accept, Ben').click();
  await expect(page.getByText("You're offline. Try again")).toBeVisible();
  await expect(getTab(page, 'Incoming, 1')).toBeVisible();
});

test('a list that was never selected is available offline', async ({ server, openAppAs }) => {
  const [ana, ben, cleo] = await createNamedMembers(server, 'Ana', 'Ben', 'Cleo');
  await connectMembers(ana, ben);
  await sendAction(ana, 'request', cleo, 'Lunch on Monday?');
  const { page, goOffline } = await openAppAs(ana.id, '/connections/connected');
  await waitForOfflineCache(page, ana, 'Lunch on Monday?');

  await goOffline();
  await selectTab(page, 'Outgoing');

  await expect(getCard(page, 'Cleo')).toBeVisible();
});

test('a list that failed to load can be retried', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await connectMembers(ana, ben);
  const person = await openAppAs(ana.id, 'about:blank');
  const { page } = person;
  const stopAborting = await abortOperation(person, 'listConnections');
  await page.goto('/connections');
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await checkScreen(page, 'connections-error');

  stopAborting();
  await getButton(page, 'Retry').click();

  await expect(getCard(page, 'Ben')).toBeVisible();
  await checkScreen(page, 'connections-connected');
});
