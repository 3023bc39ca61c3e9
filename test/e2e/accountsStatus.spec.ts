import { createMember, patchUser } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';
import { expectHeading, pressButton } from './support/locators';
import { createImage, pickImages } from './support/signUpSteps';

test('Pending lock', async ({ server, openAppAs }) => {
  const member = await createMember(server, { status: 'pending' });

  const { page } = await openAppAs(member.id, '/discover');

  await expect(page.getByRole('heading')).toHaveText(['Your profile is in review']);
  await expect(page.getByRole('tab')).toHaveCount(0);
  await checkScreen(page, 'status-pending');
});

test('an approval shows at once, and its button opens Discover', async ({ server, openAppAs }) => {
  const member = await createMember(server, { status: 'pending' });
  const { page } = await openAppAs(member.id);
  await expectHeading(page, 'Your profile is in review');

  await patchUser(server, member.id, { status: 'approved' });
  await expectHeading(page, "You're in!");
  await checkScreen(page, 'status-approved');
  await pressButton(page, 'Open Discover');

  await expectHeading(page, 'Discover');
});

test('a rejected person reads the reason and submits again', async ({ server, openAppAs }) => {
  const rejectReason = 'Please add a photo that shows your face.';
  const member = await createMember(server, { status: 'rejected', rejectReason });
  const { page } = await openAppAs(member.id);
  await expect(page.getByRole('alert')).toContainText(rejectReason);
  await checkScreen(page, 'status-rejected');

  await pressButton(page, 'Edit profile');
  await pickImages(page, [createImage().jpeg()]);
  await expect(page.getByRole('button', { name: 'Options for photo 1' })).toBeVisible();
  await pressButton(page, 'Submit again');

  await expectHeading(page, 'Your profile is in review');
});

test('a suspended person can sign out from the menu', async ({ server, openAppAs }) => {
  const member = await createMember(server, { status: 'suspended' });
  const { page } = await openAppAs(member.id);
  await expectHeading(page, 'Your account is suspended');
  await checkScreen(page, 'status-suspended');

  await pressButton(page, 'More options');
  await checkScreen(page, 'status-menu');
  await pressButton(page, 'Sign out');
  await expectHeading(page, 'Sign out?');
  await pressButton(page, 'Sign out');

  await expectHeading(page, 'Wayfellow');
});

test('the status is shown after an offline restart', async ({ server, openAppAs }) => {
  const member = await createMember(server, { status: 'pending' });
  const { page, goOffline } = await openAppAs(member.id);
  await expectHeading(page, 'Your profile is in review');

  await goOffline();
  await page.reload();

  await expectHeading(page, 'Your profile is in review');
  await expect(page.getByText('Offline')).toBeVisible();
  await checkScreen(page, 'status-offline');
});
