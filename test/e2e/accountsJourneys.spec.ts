import { createMember } from '../../dev/seed/factories';
import { findAccountByEmail } from '../../functions/src/accounts/findAccount';
import { createEmail } from '../functions/signIn/signInSteps';
import { checkScreen, expect } from './support';
import { expectHeading, pressButton, selectTab } from './support/locators';
import { completeProfileSetup, signInByMail } from './support/signUpSteps';
import {
  buildRelativeRange,
  buildTrip,
  getMatchCard,
  selectCity,
  selectTripDates,
  test,
} from './support/trips';

async function approveProfile(server, email) {
  const admin = await createMember(server, { role: 'admin' });
  const { id, revision } = await findAccountByEmail(server, email);
  await admin.call('approveProfile', { memberId: id, revision, note: '' });
}

test('Referral sign-up', async ({ server, openApp, openAppAs }) => {
  const referrer = await createMember(server);
  const { page } = await openApp();

  await signInByMail(page, createEmail(), referrer.user.referralCode.toLowerCase());
  await expect(page.getByRole('note')).toContainText('A friend invited you');
  await checkScreen(page, 'setup-referred');
  await completeProfileSetup(page, 'Maya');
  await expectHeading(page, "You're in!");
  await pressButton(page, 'Open Discover');
  await expectHeading(page, 'Discover');

  const { page: referrerPage } = await openAppAs(referrer.id, '/points');
  await expect(referrerPage.getByText(/^\W*Friend joined.*\+50$/)).toBeVisible();
});

test('two people go from the mailed code to Connected', async ({
  server,
  openApp,
  createTraveler,
}) => {
  const [mayaEmail, tomasEmail] = [createEmail(), createEmail()];
  const trip = buildTrip('Valdivia', buildRelativeRange(3, 8));
  await createTraveler('Tomás', [trip], { email: tomasEmail });

  const { page: maya } = await openApp();
  await signInByMail(maya, mayaEmail);
  await completeProfileSetup(maya, 'Maya');
  await expectHeading(maya, 'Your profile is in review');
  await approveProfile(server, mayaEmail);
  await pressButton(maya, 'Open Discover');

  await maya.getByRole('button', { name: 'Going somewhere?' }).click();
  await selectCity(maya, 'Valdivia');
  await selectTripDates(maya, buildRelativeRange(5, 12));
  await pressButton(maya, 'Save trip');
  await pressButton(maya, 'Connect, Tomás');
  await expect(getMatchCard(maya, 'Tomás')).toContainText('Requested');

  const { page: tomas } = await openApp();
  await signInByMail(tomas, tomasEmail);
  await selectTab(tomas, 'Connections');
  await pressButton(tomas, 'Accept, Maya');

  await expect(getMatchCard(maya, 'Tomás')).toContainText('Connected');
});
