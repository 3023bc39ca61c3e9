import { createMember } from '../../dev/seed/factories';
import { checkScreen, expect, test } from './support';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test('a member copies their referral code', async ({ server, openAppAs }) => {
  const member = await createMember(server, {
    profile: {
      displayName: 'Maximiliana Wolkenstein-Featherstonehaugh da Silva',
      openToLocals: true,
    },
  });
  const { page } = await openAppAs(member.id, '/you');
  await expect(page.getByText('Berlin, Germany')).toBeVisible();
  await checkScreen(page, 'you-long-name');

  await page.getByRole('button', { name: /^Referral/ }).click();
  await expect(page.getByText('Friends joined')).toBeVisible();
  await checkScreen(page, 'referral');
  await page.getByRole('button', { name: 'Copy' }).click();

  await expect.poll(() => readClipboard(page)).toBe(member.user.referralCode);
});

test('a shared invitation shows the code and fills it in at sign-in', async ({
  server,
  openApp,
  openAppAs,
}) => {
  const member = await createMember(server);
  const { referralCode } = member.user;
  const referrer = await openAppAs(member.id, '/referral');
  await referrer.page.getByRole('button', { name: 'Share' }).click();
  await expect(referrer.page.getByText('Link copied')).toBeVisible();
  const [link] = (await readClipboard(referrer.page)).match(/http\S+/);

  const { page } = await openApp(link);
  await checkScreen(page, 'link-invitation');
  await page.getByRole('button', { name: 'Copy code' }).click();
  await expect.poll(() => readClipboard(page)).toBe(referralCode);
  await page.getByRole('link', { name: 'Open in Wayfellow' }).click();
  await page.getByRole('button', { name: 'Continue with email' }).click();

  await expect(page.getByRole('textbox', { name: /Referral code/ })).toHaveValue(referralCode);
});
