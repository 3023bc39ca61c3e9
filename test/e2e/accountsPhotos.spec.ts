import { join } from 'node:path';

import sharp from 'sharp';

import { buildProfileInput, createMember } from '../../dev/seed/factories';
import { readUser } from '../functions/support/testServer';
import { checkScreen, expect, storePhoto, test } from './support';
import { expectHeading, pressButton } from './support/locators';
import { createImage, pickImages } from './support/signUpSteps';
import { stackConfig } from './support/stack';

let member;

test.beforeEach(async ({ server }) => {
  member = await createMember(server);
});

/** Saves the open editor and returns the stored photo keys. */
async function savePhotos(server, page) {
  await expect(page.getByText('Main', { exact: true })).toBeVisible();
  await pressButton(page, 'Save');
  await expectHeading(page, 'Discover');
  return (await readUser(server, member)).profile.photoKeys;
}

function openStoredImage(key) {
  return sharp(join(stackConfig.mediaDirectory, key));
}

async function storeThreePhotos(server) {
  const photoKeys = await Promise.all(
    [1, 2, 3].map(() => storePhoto(server, 'profile', member.id)),
  );
  await member.call('saveProfile', buildProfileInput({ photoKeys }));
  return photoKeys;
}

test('a rotated 4000×3000 JPEG is stored upright without EXIF', async ({ server, openAppAs }) => {
  // Orientation 6 rotates clockwise, which moves the white left half to the top.
  const image = createImage({ width: 2000, height: 3000, background: 'white' })
    .extend({ right: 2000, background: 'black' })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } })
    .jpeg();
  const { page } = await openAppAs(member.id, '/edit-profile');

  await pickImages(page, [image]);
  const [key] = await savePhotos(server, page);

  const metadata = await openStoredImage(key).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
  expect(metadata.exif).toBeUndefined();
  const topRightPixel = openStoredImage(key).extract({ left: 1199, top: 0, width: 1, height: 1 });
  expect([...(await topRightPixel.raw().toBuffer())]).toEqual([255, 255, 255]);
});

test('a transparent PNG is stored on white', async ({ server, openAppAs }) => {
  const { page } = await openAppAs(member.id, '/edit-profile');

  await pickImages(page, [createImage({ background: 'transparent' }).png()]);
  const [key] = await savePhotos(server, page);

  const { channels } = await openStoredImage(key).stats();
  expect(channels.map((channel) => channel.min)).toEqual([255, 255, 255]);
});

test('a failed upload offers Retry', async ({ server, openAppAs }) => {
  const { page, allowError } = await openAppAs(member.id, '/edit-profile');
  allowError(/ERR_FAILED/);
  await page.route(`**/media/profile/${member.id}/*`, (route) => route.abort(), { times: 1 });
  await pickImages(page, [createImage().jpeg()]);
  const retryButton = page.getByRole('button', { name: 'Retry uploading photo 1' });
  await expect(retryButton).toBeVisible();
  await checkScreen(page, 'edit-profile-upload-failed');

  await retryButton.click();
  const [key] = await savePhotos(server, page);

  expect(await openStoredImage(key).metadata()).toMatchObject({ format: 'jpeg', width: 600 });
});

test('the menu makes a photo the main one', async ({ server, openAppAs }) => {
  const [first, second, third] = await storeThreePhotos(server);
  const { page } = await openAppAs(member.id, '/edit-profile');

  await pressButton(page, 'Options for photo 3');
  await checkScreen(page, 'edit-profile-photo-menu');
  await pressButton(page, 'Make main photo');

  expect(await savePhotos(server, page)).toEqual([third, first, second]);
});

test('holding and dragging a photo moves it', async ({ server, openAppAs }) => {
  const [first, second, third] = await storeThreePhotos(server);
  const { page } = await openAppAs(member.id, '/edit-profile');
  const photo = page.getByRole('img', { name: 'Photo 1' });
  await photo.hover({ position: { x: 20, y: 20 } });
  const start = await photo.boundingBox();

  await page.mouse.down();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(start.width);
  await page.mouse.move(start.x + 20 + 2 * start.width, start.y + 20, { steps: 5 });
  await page.mouse.up();

  expect(await savePhotos(server, page)).toEqual([second, third, first]);
});
