import { randomUUID } from 'node:crypto';

import { SEEDED_EMAIL_SUFFIX } from '../../dev/project';
import { createMember } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';
import { getTab } from './support/locators';

test('the dev menu signs in as a seeded member', async ({ server, openApp }) => {
  const email = `${randomUUID()}${SEEDED_EMAIL_SUFFIX}`;
  await createMember(server, { email });
  const { page } = await openApp();

  await page.getByRole('button', { name: 'Dev tools' }).click();
  await expect(page.getByRole('button', { name: email })).toBeVisible();
  await checkScreen(page, 'dev-menu');
  await page.getByRole('button', { name: email }).click();

  await expect(getTab(page, 'Discover')).toBeVisible();
});

test('a device that started offline reaches the server again', async ({ server, openAppAs }) => {
  const [member, requester] = await Promise.all([createMember(server), createMember(server)]);
  const { page, goOffline, goOnline } = await openAppAs(member.id);
  await expect(getTab(page, 'Discover')).toBeVisible();

  await goOffline();
  await page.reload();
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toBeVisible();
  await requester.call('updateConnection', { memberId: member.id, action: 'request' });
  await goOnline();

  await expect(page.getByRole('tab', { name: /Connections.*1/ })).toBeVisible();
});
