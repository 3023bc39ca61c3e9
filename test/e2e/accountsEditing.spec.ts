import { buildProfileInput, createMember } from '../../dev/seed/factories';
import { readUser } from '../functions/support/testServer';
import { checkScreen, expect, storePhoto, test } from './support';
import { expectHeading, getTextbox, pressButton } from './support/locators';
import { LONG_NAME } from './support/members';

const ARABIC_BIO = 'أحب السفر البطيء والأسواق القديمة.';

let member;
let page;

test.beforeEach(async ({ server, openAppAs }) => {
  member = await createMember(server, { verification: 'verified' });
  const photoKeys = [await storePhoto(server, 'profile', member.id)];
  await member.call('saveProfile', buildProfileInput({ photoKeys }));
  ({ page } = await openAppAs(member.id, '/edit-profile'));
  await expectHeading(page, 'Edit profile');
});

test('birth date and gender are shown as locked', async () => {
  await expect(page.getByText('Birth date and gender are locked')).toBeVisible();
  await expect(getTextbox(page, 'Day of birth')).toHaveCount(0);
  await checkScreen(page, 'edit-profile');
});

test('an unsaved edit survives a restart and is then saved', async ({ server }) => {
  await getTextbox(page, 'Bio').fill(ARABIC_BIO);
  await checkScreen(page, 'edit-profile-right-to-left');

  await page.reload();
  await expect(page.getByRole('note')).toContainText('We kept your changes');
  await pressButton(page, 'Save');

  await expectHeading(page, 'Discover');
  expect((await readUser(server, member)).profile.bio).toBe(ARABIC_BIO);
});

test('a bio of joined emoji is refused one unit past the limit, and kept', async () => {
  const bio = `${'👩‍🚀'.repeat(100)}!`;
  await getTextbox(page, 'Bio').fill(bio);

  await pressButton(page, 'Save');

  await expect(page.getByText('1 too many · 501/500')).toBeVisible();
  await expect(page.getByText('Keep it to 500 characters or fewer.')).toBeVisible();
  await expect(getTextbox(page, 'Bio')).toHaveValue(bio);
});

test('a new name clears the badge after a warning', async ({ server }) => {
  await getTextbox(page, 'Name').fill(LONG_NAME);

  await pressButton(page, 'Save');
  await expectHeading(page, 'Change your name?');
  await checkScreen(page, 'edit-profile-badge-warning');
  await pressButton(page, 'Change name and remove badge');

  await expectHeading(page, 'Discover');
  expect(await readUser(server, member)).toMatchObject({
    verification: 'none',
    profile: { displayName: LONG_NAME },
  });
});

test('leaving with unsaved changes asks first', async () => {
  await getTextbox(page, 'Bio').fill('Not saved');

  await pressButton(page, 'Back');
  await expectHeading(page, 'Discard your changes?');
  await checkScreen(page, 'edit-profile-discard');
  await pressButton(page, 'Discard');

  await expectHeading(page, 'Discover');
});
