import { checkScreen, expect, test } from './support';
import { pressButton, selectTab, submitSheet } from './support/locators';
import { createAdmin, createUniqueMember, findCard } from './support/moderation';

async function takePhoto(page, frameName) {
  await pressButton(page, frameName);
  await submitSheet(page, 'Take photo');
}

/** Counts the staged photo files in the default store of idb-keyval. */
function countLocalPhotos(page) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('keyval-store'));
    return awaitResult(database.transaction('keyval').objectStore('keyval').count());
  });
}

test('verification leads from the camera to the badge', async ({ server, openAppAs }) => {
  const member = await createUniqueMember(server, 'Mia');
  const { page } = await openAppAs(member.id, '/verification');
  await expect(page.getByText('Not verified')).toBeVisible();
  await checkScreen(page, 'verification-none');

  await pressButton(page, 'Take a photo of your ID');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await checkScreen(page, 'verification-camera-document');
  await submitSheet(page, 'Take photo');
  await takePhoto(page, 'Take a selfie');
  await pressButton(page, 'Retake the selfie');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await checkScreen(page, 'verification-camera-selfie');
  await submitSheet(page, 'Take photo');
  await expect.poll(() => countLocalPhotos(page)).toBe(2);
  await checkScreen(page, 'verification-ready');

  await pressButton(page, 'Submit for review');
  await expect(page.getByRole('heading', { name: 'checking your photos' })).toBeVisible();
  expect(await countLocalPhotos(page)).toBe(0);
  await checkScreen(page, 'verification-pending');

  const { page: adminPage } = await openAppAs((await createAdmin(server)).id, '/admin');
  await selectTab(adminPage, 'IDs');
  const card = await findCard(adminPage, `ID check of ${member.name}`);
  const selfie = card.getByRole('button', { name: 'Selfie' }).locator('img');
  await expect(selfie).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(card, 'Verify');
  await submitSheet(adminPage, 'Verify ID');

  await expect(page.getByRole('heading', { name: "You're verified" })).toBeVisible();
  await checkScreen(page, 'verification-verified');
  await adminPage.goto(`/member/${member.id}`);
  await expect(adminPage.getByText('Verified', { exact: true })).toBeVisible();
});

test('a new try after a rejection survives going offline and a failed upload', async ({
  server,
  openAppAs,
}) => {
  const member = await createUniqueMember(server, 'Mia', { verification: 'rejected' });
  const { page, goOffline, goOnline } = await openAppAs(member.id, '/verification');
  await expect(page.getByText('Rejected')).toBeVisible();

  await goOffline();
  await takePhoto(page, 'Take a photo of your ID');
  await takePhoto(page, 'Take a selfie');
  await checkScreen(page, 'verification-rejected-offline');
  await goOnline();
  await expect(page.getByText('Take photos now')).toBeHidden();

  await page.route('**/media/id/**', (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Submit for review');
  await page.getByText('Retry').click();

  await expect(page.getByRole('heading', { name: 'checking your photos' })).toBeVisible();
});

test('a denied camera permission says how to go on', async ({ server, openAppAs }) => {
  const member = await createUniqueMember(server, 'Mia');
  const { page } = await openAppAs(member.id, '/verification', { permissions: [] });

  await pressButton(page, 'Take a selfie');
  await expect(page.getByText('Allow the camera in your settings')).toBeVisible();
  await checkScreen(page, 'verification-permission');
  await submitSheet(page, 'Open settings');
  await expect(page.getByText("your browser's site settings").first()).toBeVisible();

  await page.context().grantPermissions(['camera']);
  await takePhoto(page, 'Take a selfie');
  await expect(page.getByRole('button', { name: 'Retake the selfie' })).toBeVisible();
});
