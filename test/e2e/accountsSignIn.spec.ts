import { createMember } from '../../dev/seed/factories';
import { createEmail, toWrongCode } from '../functions/signIn/signInSteps';
import { checkScreen, expect, readSignInCode, test } from './support';
import { expectHeading, getTextbox, pressButton } from './support/locators';
import { dropResponse } from './support/network';
import { requestSignInCode, signInByMail } from './support/signUpSteps';

test('an invalid address is explained beside the field', async ({ openApp }) => {
  const { page } = await openApp();
  await expectHeading(page, 'Wayfellow');
  await checkScreen(page, 'welcome');

  await pressButton(page, 'Continue with email');
  await getTextbox(page, 'Email').fill('maya@');
  await pressButton(page, 'Send code');

  await expect(page.getByRole('alert')).toHaveText('Enter an email address like name@example.com.');
  await checkScreen(page, 'sign-in-email');
});

test('after a wrong code, a pasted sentence with the right one signs in', async ({ openApp }) => {
  const { page } = await openApp();
  const code = await requestSignInCode(page, createEmail());

  await page.keyboard.type(toWrongCode(code));
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await checkScreen(page, 'sign-in-wrong-code');
  await page.keyboard.type('12');
  await checkScreen(page, 'sign-in-code');
  await page.keyboard.insertText(`For the next 10 minutes, use ${code}.`);

  await expectHeading(page, 'The basics');
});

test('a sign-in survives a restart', async ({ server, openApp }) => {
  const member = await createMember(server);
  const { page } = await openApp();
  await signInByMail(page, member.user.email.toUpperCase());
  await expectHeading(page, 'Discover');

  await page.reload();

  await expectHeading(page, 'Discover');
});

test('Resend is available after a countdown', async ({ openApp }) => {
  const { page, setSystemTime } = await openApp();
  await requestSignInCode(page, createEmail());
  await expect(page.getByRole('button', { name: /^Resend in \d+ s$/ })).toBeDisabled();

  await setSystemTime(Date.now() + 61_000);

  await expect(page.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('a mistyped address can be changed', async ({ openApp }) => {
  const { page } = await openApp();
  const email = createEmail();
  await requestSignInCode(page, createEmail());

  await pressButton(page, 'Change email');
  await getTextbox(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await getTextbox(page, 'Sign-in code').fill(await readSignInCode(email));

  await expectHeading(page, 'The basics');
});

test('the same code works again after a lost response', async ({ openApp }) => {
  const { page, allowError } = await openApp();
  allowError(/ERR_FAILED/);
  await page.route('**/verifyCode', dropResponse, { times: 1 });
  await signInByMail(page, createEmail());
  await expect(page.getByRole('alert')).toContainText("That didn't go through");

  await pressButton(page, 'Sign in');

  await expectHeading(page, 'The basics');
});

test('after "Code not found" a person continues without a code', async ({ openApp }) => {
  const { page } = await openApp();
  await signInByMail(page, createEmail(), 'WAY-222222');
  await expect(page.getByRole('alert')).toHaveText('Code not found');
  await checkScreen(page, 'sign-in-referral-not-found');

  await pressButton(page, 'Continue without a code');

  await expectHeading(page, 'The basics');
});

test('an invitation link fills in the referral code', async ({ openApp }) => {
  const { page } = await openApp('/join/WAY-K7MOQI');

  await pressButton(page, 'Continue with email');

  await expect(getTextbox(page, 'Referral code (optional)')).toHaveValue('WAY-K7MOQI');
});

test('an expired sign-in is explained and keeps the draft', async ({ server, openAppAs }) => {
  const newcomer = await createMember(server, { profile: null });
  const { page } = await openAppAs(newcomer.id);
  await getTextbox(page, 'Name').fill('Maya');

  await server.auth.deleteUser(newcomer.id);
  await page.reload();
  await expect(page.getByRole('note')).toContainText('Your sign-in has expired');
  await checkScreen(page, 'welcome-expired');
  await signInByMail(page, newcomer.user.email);

  await expect(getTextbox(page, 'Name')).toHaveValue('Maya');
});
