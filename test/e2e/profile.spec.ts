import { buildProfileInput } from '../../dev/seed/factories';
import { linkPaths } from '../../domain/links';
import { checkScreen, expect, storePhoto } from './support';
import { getSheet } from './support/locators';
import { LONG_NAME } from './support/members';
import { buildJuneRange, buildTrip, getMatchCard, test } from './support/trips';

test('a card opens a profile with what the two members share', async ({
  createTraveler,
  openAppAs,
}) => {
  await createTraveler(LONG_NAME, [buildTrip('Antananarivo', { notes: 'Lemurs first.' })], {
    verification: 'verified',
    profile: {
      bio: 'أحب المشي في المدن القديمة.',
      interests: ['museums', 'hiking'],
      languages: ['ar', 'en'],
    },
  });
  const viewer = await createTraveler('Vera', [buildTrip('Antananarivo', buildJuneRange(15, 25))]);
  const { page } = await openAppAs(viewer.id, '/discover');

  await getMatchCard(page, LONG_NAME).getByRole('button').first().click();

  await expect(page.getByRole('group', { name: 'Upcoming trips' })).toContainText(
    /6 days together.*Lemurs first\./,
  );
  await expect(page.getByRole('listitem', { name: 'shared with you' })).toHaveText([/Hiking/]);
  await expect(page.getByRole('group', { name: 'What you share' })).toContainText('English');
  await checkScreen(page, 'profile');
});

test('Message appears only once connected', async ({ createTraveler, openAppAs }) => {
  const member = await createTraveler('Hanna', [], { profile: { openToLocals: true } });
  const viewer = await createTraveler('Vera');
  await viewer.call('updateConnection', { memberId: member.id, action: 'request' });
  const { page } = await openAppAs(viewer.id, linkPaths.profile(member.id));
  await expect(page.getByRole('button', { name: 'Requested, Hanna' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Message' })).toBeHidden();

  await member.call('updateConnection', { memberId: viewer.id, action: 'accept' });

  await expect(page.getByRole('button', { name: 'Message' })).toBeVisible();
  await checkScreen(page, 'profile-connected');
});

test('a photo opens in the viewer', async ({ server, createTraveler, openAppAs }) => {
  const member = await createTraveler('Alex');
  const photoKeys = [
    await storePhoto(server, 'profile', member.id),
    await storePhoto(server, 'profile', member.id),
  ];
  await member.call('saveProfile', buildProfileInput({ photoKeys }));
  const viewer = await createTraveler('Vera');
  const { page } = await openAppAs(viewer.id, linkPaths.profile(member.id));

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();

  await expect(getSheet(page, 'Photos')).toContainText('2 of 2');
  await checkScreen(page, 'profile-photo');
});

test('a profile is not available after it is blocked from its menu', async ({
  createTraveler,
  openAppAs,
}) => {
  const member = await createTraveler('Hanna');
  const viewer = await createTraveler('Vera');
  const { page } = await openAppAs(viewer.id, linkPaths.profile(member.id));

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await getSheet(page, 'Block this person?').getByRole('button', { name: 'Block' }).click();

  await expect(page.getByRole('heading', { name: 'Not available' })).toBeVisible();
  await checkScreen(page, 'profile-unavailable');
});

test("a member's own profile has Edit instead of Connect", async ({
  createTraveler,
  openAppAs,
}) => {
  const member = await createTraveler('Vera', [
    buildTrip('Windhoek', { type: 'family', audience: 'verified' }),
  ]);
  const { page } = await openAppAs(member.id, linkPaths.profile(member.id));

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Connect|More options/ })).toBeHidden();
  await checkScreen(page, 'profile-own');
});
