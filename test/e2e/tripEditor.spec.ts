import { checkScreen, expect } from './support';
import { getButton } from './support/locators';
import { dropResponse, interceptOperation } from './support/network';
import {
  buildJuneRange,
  buildRelativeRange,
  buildTrip,
  getMatchCard,
  NEXT_YEAR,
  selectCity,
  selectSearchDates,
  selectTripDates,
  test,
} from './support/trips';

test('Trip dates', async ({ createTraveler, openAppAs }) => {
  const member = await createTraveler('Vera');
  const { page } = await openAppAs(member.id, '/trip');
  await selectCity(page, 'Valletta');

  await selectTripDates(page, buildJuneRange(20, 10));
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByRole('alert')).toHaveText('End date must be on or after start date');
  await checkScreen(page, 'trip-editor-date-error');
  expect(await member.call('listUpcomingTrips', {})).toEqual([]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`a trip saved in ${timezoneId} keeps its calendar days`, async ({
    createTraveler,
    openAppAs,
  }) => {
    const member = await createTraveler('Vera');
    const { page } = await openAppAs(member.id, '/trips', { timezoneId });
    await getButton(page, 'Add a trip').click();

    await selectCity(page, 'Lisbon');
    await selectTripDates(page, buildJuneRange(10, 20));
    await page.getByRole('button', { name: 'Save trip' }).click();

    await expect(
      page.getByRole('button', { name: `10–20 Jun ${NEXT_YEAR} · 11 days` }),
    ).toBeVisible();
    expect(await member.call('listUpcomingTrips', {})).toMatchObject([buildJuneRange(10, 20)]);
  });

  test(`a search in ${timezoneId} matches a trip's last day and not the next`, async ({
    createTraveler,
    openAppAs,
  }) => {
    const name = `Traveler ${timezoneId}`;
    await createTraveler(name, [buildTrip('Lisbon', buildJuneRange(10, 20))]);
    const viewer = await createTraveler('Vera');
    const { page } = await openAppAs(viewer.id, '/discover', { timezoneId });
    await selectCity(page, 'Lisbon');

    await selectSearchDates(page, buildJuneRange(20, 25));
    await expect(getMatchCard(page, name)).toContainText(/10–20 Jun.*1 day together/);

    await selectSearchDates(page, buildJuneRange(21, 25));
    await expect(page.getByRole('heading', { name: /^\d+ traveler/ })).toBeVisible();
    await expect(getMatchCard(page, name)).toBeHidden();
  });
}

test('a trip for verified members is hidden from the others', async ({
  createTraveler,
  openAppAs,
}) => {
  const trip = buildTrip('Muscat');
  const author = await createTraveler('Asha', [trip]);
  const verified = await createTraveler('Vince', [buildTrip('Muscat')], {
    verification: 'verified',
  });
  const unverified = await createTraveler('Una', [buildTrip('Muscat')]);
  const { page } = await openAppAs(author.id, `/trip/${trip.tripId}`);

  await page.getByRole('radio', { name: 'Verified, my gender' }).click();
  await expect(page.getByText('Gender is as stated on each profile.')).toBeVisible();
  await checkScreen(page, 'trip-editor-audience');
  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();

  const { page: verifiedPage } = await openAppAs(verified.id, '/discover');
  await expect(getMatchCard(verifiedPage, 'Asha')).toBeVisible();
  const { page: unverifiedPage } = await openAppAs(unverified.id, '/discover');
  await expect(unverifiedPage.getByRole('article')).toHaveText([/Vince/]);
});

test('a draft survives a restart until it is discarded', async ({ createTraveler, openAppAs }) => {
  const member = await createTraveler('Vera');
  const { page } = await openAppAs(member.id, '/trip');
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await expect(notesField).toBeVisible();
  await checkScreen(page, 'trip-editor-new');
  await notesField.fill('Ferries and forts');

  await page.reload();
  await expect(notesField).toHaveValue('Ferries and forts');
  await checkScreen(page, 'trip-editor-draft');

  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(notesField).toHaveValue('');
});

test("the server's refusal appears under the dates and keeps the notes", async ({
  createTraveler,
  openAppAs,
}) => {
  const member = await createTraveler('Vera');
  const { page, setSystemTime } = await openAppAs(member.id, '/trip');
  await selectCity(page, 'Valletta');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ferries and forts');
  // With a device clock that is two days behind, only the server can refuse the start date.
  const range = buildRelativeRange(-2, 3);
  await setSystemTime(`${range.startDate}T12:00:00Z`);

  await selectTripDates(page, range);
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByRole('alert')).toHaveText("Start date can't be earlier than today");
  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Ferries and forts');
});

test('a draft left by a lost response does not overwrite the stored trip', async ({
  createTraveler,
  openAppAs,
}) => {
  const member = await createTraveler('Vera');
  const person = await openAppAs(member.id, '/trip');
  const { page } = person;
  await selectCity(page, 'Valletta');
  await selectTripDates(page, buildRelativeRange(2, 3));
  const stopIntercepting = await interceptOperation(person, 'saveTrip', dropResponse);
  await page.getByRole('button', { name: 'Save trip' }).click();
  await expect(page.getByText("That didn't go through.")).toBeVisible();
  stopIntercepting();

  await selectCity(page, 'Windhoek');
  await page.getByRole('button', { name: 'Save trip' }).press('Enter');

  await expect.poll(() => member.call('listUpcomingTrips', {})).toHaveLength(2);
});

test('a trip deleted on another device is saved again only after a warning', async ({
  createTraveler,
  openAppAs,
}) => {
  const trip = buildTrip('Windhoek');
  const member = await createTraveler('Vera', [trip]);
  const { page } = await openAppAs(member.id, `/trip/${trip.tripId}`);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ferries and forts');
  await member.call('deleteTrip', { tripId: trip.tripId });

  await getButton(page, 'Save trip').click();
  await expect(page.getByText('This trip was deleted.')).toBeVisible();
  await getButton(page, 'Save trip').click();

  await expect
    .poll(() => member.call('listUpcomingTrips', {}))
    .toMatchObject([{ notes: 'Ferries and forts' }]);
});
