import { expect } from '@playwright/test';
import sharp from 'sharp';

import { readSignInCode } from './inbox';
import { chooseCity, expectHeading, getTextbox, pressButton } from './locators';

/** Goes from Welcome to the code boxes and returns the mailed code. */
export async function requestSignInCode(page, email, referral?) {
  await pressButton(page, 'Continue with email');
  await getTextbox(page, 'Email').fill(email);
  if (referral) await getTextbox(page, 'Referral code (optional)').fill(referral);
  await pressButton(page, 'Send code');
  await expectHeading(page, 'Check your email');
  return readSignInCode(email.trim());
}

export async function signInByMail(page, email, referral?) {
  const code = await requestSignInCode(page, email, referral);
  await getTextbox(page, 'Sign-in code').fill(code);
}

export async function fillBasics(page, displayName) {
  await getTextbox(page, 'Name').fill(displayName);
  await getTextbox(page, 'Day of birth').fill('1995-04-12');
  await page.getByRole('radio', { name: 'Woman' }).click();
}

export function createImage({ width = 600, height = 600, background = 'teal' } = {}) {
  return sharp({ create: { width, height, background, channels: 4 } });
}

/** Answers the photo picker with sharp `images` that have an output format. */
export async function pickImages(page, images) {
  const files = [];
  for (const image of images) {
    const { data, info } = await image.toBuffer({ resolveWithObject: true });
    files.push({ name: `photo.${info.format}`, mimeType: `image/${info.format}`, buffer: data });
  }
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(files);
}

export async function advanceToAboutStep(page, displayName) {
  await fillBasics(page, displayName);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Home city, Choose your city');
  await chooseCity(page, 'Leipzig');
  await pressButton(page, 'Continue');
  await expectHeading(page, 'About you');
}

export async function completeProfileSetup(page, displayName) {
  await advanceToAboutStep(page, displayName);
  await pressButton(page, 'Continue');
  await pickImages(page, [createImage().jpeg()]);
  await expect(page.getByRole('button', { name: 'Options for photo 1' })).toBeVisible();
  await pressButton(page, 'Submit profile');
}
