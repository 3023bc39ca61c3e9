import { randomUUID } from 'node:crypto';

import { isolateText } from '../../app/utils/isolateText';
import { buildProfileInput } from '../../dev/seed/factories';
import { checkScreen, expect, readMail, storePhoto, test } from './support';
import { getSheet, pressButton, selectTab, submitSheet } from './support/locators';
import { createAdmin, createUniqueMember, findCard } from './support/moderation';
import { abortOperation, interceptOperation } from './support/network';

test('a rejected profile is edited and then approved', async ({ server, openAppAs }) => {
  const admin = await createAdmin(server);
  const member = await createUniqueMember(server, 'Mia', { status: 'pending' });
  const photoKeys = [await storePhoto(server, 'profile', member.id)];
  await member.call('saveProfile', buildProfileInput({ displayName: member.name, photoKeys }));
  const { page } = await openAppAs(admin.id, '/admin');
  const { page: memberPage } = await openAppAs(member.id);

  const card = await findCard(page, `Profile of ${member.name}`);
  await checkScreen(page, 'admin-approvals');
  await pressButton(card, 'Reject');
  await pressButton(page, 'Reject profile');
  await expect(page.getByText('Please fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Please say more about yourself.');
  await checkScreen(page, 'admin-decision-sheet');
  await submitSheet(page, 'Reject profile');

  await expect(memberPage.getByText('Please say more about yourself.')).toBeVisible();
  expect((await readMail(member.user.email)).text).toContain('Please say more about yourself.');
  await pressButton(memberPage, 'Edit profile');
  await memberPage.getByRole('textbox', { name: 'Bio' }).fill('I collect night trains.');
  await pressButton(memberPage, 'Submit again');

  await findCard(page, `Profile of ${member.name}`);
  await expect(card).toContainText('I collect night trains.');
  await pressButton(card, 'Approve');
  await submitSheet(page, 'Approve profile');

  await expect(memberPage.getByRole('button', { name: 'Open Discover' })).toBeVisible();
  expect((await readMail(member.user.email)).subject).toBe('Your Wayfellow profile is approved');
});

test('Audit log', async ({ server, openAppAs }) => {
  const admin = await createAdmin(server);
  const member = await createUniqueMember(server, 'Mia');
  await member.call('submitIdCheck', {
    idCheckId: randomUUID(),
    docKey: await storePhoto(server, 'id', member.id),
    selfieKey: await storePhoto(server, 'id', member.id),
  });
  const { page } = await openAppAs(admin.id, '/admin');

  await selectTab(page, 'IDs');
  const card = await findCard(page, `ID check of ${member.name}`);
  await checkScreen(page, 'admin-ids');
  await pressButton(card, 'Selfie');
  await expect(getSheet(page).getByText('2 of 2')).toBeVisible();
  await submitSheet(page, 'Close');
  await pressButton(card, 'Reject');
  await page.getByRole('textbox', { name: 'Note' }).fill('Too blurry to read.');
  await submitSheet(page, 'Reject ID');

  await selectTab(page, 'Log');
  await expect(page.getByText(admin.name)).toHaveText([
    `${isolateText(admin.name)} rejected the ID of ${isolateText(member.name)}`,
  ]);
  await checkScreen(page, 'admin-log');

  await selectTab(page, 'Users');
  await page.getByRole('textbox', { name: 'Search' }).fill(member.name);
  await expect(page.getByRole('button', { name: '@' })).toHaveCount(1);
  await expect(page.getByText('ID rejected')).toBeVisible();
});

test('a support message arrives live and is answered by mail', async ({ server, openAppAs }) => {
  const member = await createUniqueMember(server, 'ليلى');
  const { page } = await openAppAs((await createAdmin(server)).id, '/admin');
  await selectTab(page, 'Support');
  await expect(page.getByRole('group').first()).toBeVisible();

  const text = 'كيف أغير مدينتي؟';
  await member.call('createFeedback', { feedbackId: randomUUID(), kind: 'support', text });
  const card = await findCard(page, `Message from ${member.name}`);
  await checkScreen(page, 'admin-support');
  await pressButton(card, 'Answer');
  await page.getByRole('textbox', { name: 'Answer' }).fill('Open You, then Edit.');
  await expect(page.getByText('gets your answer')).toHaveCSS('direction', 'ltr');
  await checkScreen(page, 'admin-answer-sheet');
  await submitSheet(page, 'Send and close');

  await expect(card).toBeHidden();
  expect((await readMail(member.user.email)).text).toContain('Open You, then Edit.');
});

test('a decision that another admin made first is explained', async ({ server, openAppAs }) => {
  const otherAdmin = await createAdmin(server);
  const member = await createUniqueMember(server, 'Mia', { status: 'pending' });
  const { page } = await openAppAs((await createAdmin(server)).id, '/admin');
  await pressButton(await findCard(page, `Profile of ${member.name}`), 'Approve');

  const { revision } = member.user;
  await otherAdmin.call('rejectProfile', { memberId: member.id, revision, note: 'No photo.' });
  await pressButton(page, 'Approve profile');

  await expect(page.getByText('This changed while you were looking')).toBeVisible();
  await checkScreen(page, 'admin-stale-decision');
  await submitSheet(page, 'Take another look');
});

test('an admin finds, corrects, suspends and restores a member', async ({ server, openAppAs }) => {
  const admin = await createAdmin(server);
  const longName = 'Maximiliana Wolfeschlegelsteinhausens-Ibáñez';
  const member = await createUniqueMember(server, longName, { referredBy: admin.id });
  const { page } = await openAppAs(admin.id, '/admin');
  const searchField = page.getByRole('textbox', { name: 'Search' });

  await selectTab(page, 'Users');
  await searchField.fill('qqqq');
  await expect(page.getByText('Nobody found')).toBeVisible();
  await searchField.fill('IBANEZ');
  await expect(page.getByRole('button', { name: member.name })).toBeVisible();
  await checkScreen(page, 'admin-users');
  await pressButton(page, new RegExp(member.name));
  await expect(page.getByRole('button', { name: admin.name })).toBeVisible();

  await pressButton(page, /^Correct locked details/);
  await page.getByRole('textbox', { name: 'Year' }).fill('1985');
  await checkScreen(page, 'admin-correction-sheet');
  await submitSheet(page, 'Save correction');
  await expect(page.getByText('12 Apr 1985')).toBeVisible();

  await pressButton(page, /^Suspend/);
  await submitSheet(page, 'Suspend member');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await checkScreen(page, 'admin-member');

  await pressButton(page, /^Restore/);
  await submitSheet(page, 'Restore member');
  await expect(page.getByRole('button', { name: 'Suspend' })).toBeVisible();
});

test('the console has error, empty and offline states', async ({ server, openAppAs }) => {
  const person = await openAppAs((await createAdmin(server)).id, '/admin');
  const { page, goOffline } = person;
  await expect(page.getByRole('group').first()).toBeVisible();

  await abortOperation(person, 'listReports');
  await selectTab(page, 'Reports');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await checkScreen(page, 'admin-error');

  // The shared backend is seeded, so no real queue is ever empty.
  await interceptOperation(person, 'listIdChecks', (route) =>
    route.fulfill({ json: { result: { items: [], nextCursor: null } } }),
  );
  await selectTab(page, 'IDs');
  await expect(page.getByText('No IDs waiting')).toBeVisible();
  await checkScreen(page, 'admin-empty');

  await goOffline();
  await selectTab(page, 'Log');
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await checkScreen(page, 'admin-offline');
});
