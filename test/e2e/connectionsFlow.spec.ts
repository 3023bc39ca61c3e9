import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { readDevicesOfMember } from '../../functions/src/push/devices';
import { readConnection } from '../functions/connections/support';
import { checkScreen, expect, test } from './support';
import { sendAction, waitForDeviceRegistration } from './support/connections';
import { getButton, getSheet } from './support/locators';
import { createNamedMembers } from './support/members';

const listIncoming = async (member) =>
  (await member.call('listConnections', { list: 'incoming' })).items;

test('Connection flow', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  const [anaApp, benApp] = await Promise.all([
    openAppAs(ana.id, `/member/${ben.id}`),
    openAppAs(ben.id, '/trips'),
  ]);
  await waitForDeviceRegistration(server, ben);

  await getButton(anaApp.page, 'Connect, Ben').click();
  await benApp.page.getByTestId('notification-banner').click();
  await expect(getButton(anaApp.page, 'Requested, Ben')).toBeVisible();
  expect(await benApp.getPushes()).toMatchObject([{ kind: 'request', title: 'Ana' }]);

  await getButton(benApp.page, 'Accept, Ana').click();
  await expect(getButton(anaApp.page, 'Connected, Ben')).toBeVisible();
});

test('a decline disables Connect until the day on which it reopens', async ({
  server,
  openAppAs,
}) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await sendAction(ana, 'request', ben);
  const [anaApp, benApp] = await Promise.all([
    openAppAs(ana.id, `/member/${ben.id}`),
    openAppAs(ben.id, `/member/${ana.id}`),
  ]);
  await expect(getButton(benApp.page, 'Accept, Ana')).toBeVisible();
  await checkScreen(benApp.page, 'connect-button-incoming');

  await getButton(benApp.page, 'Decline, Ana').click();
  await anaApp.page.getByRole('button', { name: /^Connect from/ }).click();

  const { cooldownEnds } = await readConnection(server, ana, ben);
  const expectedDay = format(cooldownEnds[ana.id], 'd MMM', { in: tz('UTC') });
  await expect(
    anaApp.page.getByText(`You can send a new request from ${expectedDay}`),
  ).toBeVisible();
  await checkScreen(anaApp.page, 'connect-button-cooldown');
});

test('a member cancels a request from the Requested button', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  await sendAction(ana, 'request', ben);
  const { page } = await openAppAs(ana.id, `/member/${ben.id}`);

  await getButton(page, 'Requested, Ben').click();
  await checkScreen(page, 'connect-button-cancel');
  await getButton(page, 'Cancel request').click();

  await expect(getButton(page, 'Connect, Ben')).toBeVisible();
  await expect.poll(() => listIncoming(ben)).toEqual([]);
});

test('a note is sent with the request once it fits the limit', async ({ server, openAppAs }) => {
  const [ana, ben] = await createNamedMembers(server, 'Ana', 'Ben');
  const { page } = await openAppAs(ana.id, `/member/${ben.id}`);
  await getButton(page, 'Add a note').click();
  const sheet = getSheet(page, 'Add a note');
  await sheet.getByRole('textbox').fill('x'.repeat(301));
  await getButton(sheet, 'Send request').click();
  await expect(sheet).toContainText('Keep it to 300 characters or fewer.');

  await sheet.getByRole('textbox').fill('Coffee on Friday?');
  await checkScreen(page, 'connect-button-note');
  await getButton(sheet, 'Send request').click();

  await expect(getButton(page, 'Requested, Ben')).toBeVisible();
  await expect.poll(() => listIncoming(ben)).toMatchObject([{ note: 'Coffee on Friday?' }]);
});

test('signing out offline unregisters the device token on reconnect', async ({
  server,
  openAppAs,
}) => {
  const [ana] = await createNamedMembers(server, 'Ana');
  const { page, goOffline, goOnline } = await openAppAs(ana.id, '/settings');
  await waitForDeviceRegistration(server, ana);
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await goOffline();
  await getButton(getSheet(page), 'Sign out').click();
  await expect(page).toHaveURL('/welcome');

  await goOnline();

  await expect.poll(() => readDevicesOfMember(server, ana.id)).toEqual([]);
});
