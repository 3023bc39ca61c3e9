import { PAGE_SIZE } from '../../domain/limits';
import { checkScreen, expect } from './support';
import { expectHeading, getButton, scrollToItem, selectTab } from './support/locators';
import { LONG_NAME, RIGHT_TO_LEFT_NAME } from './support/members';
import { abortOperation } from './support/network';
import {
  buildJuneRange,
  buildRelativeRange,
  buildTrip,
  getCityId,
  getMatchCard,
  NEXT_YEAR,
  selectCity,
  selectDay,
  selectSearchDates,
  test,
} from './support/trips';

test('Date overlap', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Odile', [buildTrip('Lisbon', buildJuneRange(10, 20))]);
  const viewer = await createTraveler('Bruno');
  const { page } = await openAppAs(viewer.id, '/discover');

  await selectCity(page, 'Lisbon');
  await selectSearchDates(page, buildJuneRange(18, 25));

  await expect(getMatchCard(page, 'Odile')).toContainText(`Lisbon · 10–20 Jun ${NEXT_YEAR} · Solo`);
  await expect(getMatchCard(page, 'Odile')).toContainText('3 days together');
});

test('Discover opens on the next trip, and a chip selects another', async ({
  createTraveler,
  openAppAs,
}) => {
  const laterTrip = buildJuneRange(21, 25);
  await createTraveler(LONG_NAME, [buildTrip('Tallinn')], { verification: 'verified' });
  await createTraveler(RIGHT_TO_LEFT_NAME, [buildTrip('Tallinn', buildJuneRange(19, 22))]);
  await createTraveler('Rasa', [buildTrip('Riga', laterTrip)]);
  const viewer = await createTraveler('Vera', [buildTrip('Riga', laterTrip), buildTrip('Tallinn')]);
  const { page } = await openAppAs(viewer.id, '/discover');

  await expect(page.getByRole('article')).toContainText([LONG_NAME, RIGHT_TO_LEFT_NAME]);
  await expect(getMatchCard(page, LONG_NAME)).toContainText('You both like hiking');
  await checkScreen(page, 'discover');

  await page.getByRole('radio', { name: 'Riga' }).click();
  await expect(page.getByRole('article')).toHaveText([/Rasa/]);
});

test('My route ranks travelers across all trips', async ({ createTraveler, openAppAs }) => {
  const buildRoute = () => [
    buildTrip('Quito', buildJuneRange(1, 3)),
    buildTrip('Cusco', buildJuneRange(4, 6)),
    buildTrip('Sucre', buildJuneRange(7, 9)),
  ];
  await createTraveler('Omar', [buildTrip('Cusco', buildJuneRange(5, 12))]);
  await createTraveler('Tess', buildRoute());
  const viewer = await createTraveler('Vera', buildRoute());
  const { page } = await openAppAs(viewer.id, '/discover');

  await page.getByRole('radio', { name: 'My route' }).click();

  await expect(page.getByRole('article')).toHaveText([
    /Tess.*3 cities, 9 days together/,
    /Omar.*2 days together/,
  ]);
  await checkScreen(page, 'discover-route');
});

test('a member without trips sees visitors and an invitation', async ({
  createTraveler,
  openAppAs,
}) => {
  await createTraveler('Gus', [buildTrip('Hobart', buildRelativeRange(3, 7))]);
  const viewer = await createTraveler('Vera', [], { profile: { homeCityId: getCityId('Hobart') } });
  const { page } = await openAppAs(viewer.id, '/discover');

  await expect(page.getByRole('heading', { name: '1 visitor' })).toBeVisible();
  await expect(getMatchCard(page, 'Gus')).toBeVisible();
  await checkScreen(page, 'discover-visitors');

  await page.getByRole('button', { name: 'Going somewhere?' }).click();
  await expect(page.getByRole('heading', { name: 'New trip' })).toBeVisible();
});

test('a search is saved as a trip', async ({ createTraveler, openAppAs }) => {
  const viewer = await createTraveler('Vera', [buildTrip('Bergen')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await selectCity(page, 'Trondheim');
  await checkScreen(page, 'discover-custom-search');

  await page.getByRole('button', { name: 'Save as a trip' }).click();
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByRole('radio', { name: 'Trondheim' })).toBeChecked();
  expect(await viewer.call('listUpcomingTrips', {})).toContainEqual(
    expect.objectContaining({
      city: expect.objectContaining({ name: 'Trondheim' }),
      ...buildJuneRange(10, 20),
    }),
  );
});

test('a search longer than 366 days is refused', async ({ createTraveler, openAppAs }) => {
  const viewer = await createTraveler('Vera', [buildTrip('Bergen')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await page.getByRole('button', { name: /^Dates,/ }).click();
  await page.getByRole('tab', { name: 'End date' }).click();
  await checkScreen(page, 'discover-dates');

  await selectDay(page, `${NEXT_YEAR + 1}-06-20`);

  await expect(page.getByRole('alert')).toHaveText('Choose 366 days or fewer.');
  await expect(getButton(page, 'Search')).toBeDisabled();
});

test('results refresh when Discover regains focus', async ({ createTraveler, openAppAs }) => {
  const viewer = await createTraveler('Vera', [buildTrip('Tartu')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await expect(page.getByRole('heading', { name: '0 travelers' })).toBeVisible();

  await selectTab(page, 'You');
  await createTraveler('Nils', [buildTrip('Tartu')]);
  await selectTab(page, 'Discover');

  await expect(getMatchCard(page, 'Nils')).toBeVisible();
});

test('scrolling loads the matches after the first page', async ({ createTraveler, openAppAs }) => {
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, (_, index) =>
      createTraveler(`Traveler ${index}`, [buildTrip('Daugavpils')]),
    ),
  );
  // One shared day ranks this member below the whole first page.
  await createTraveler('Nils', [buildTrip('Daugavpils', buildJuneRange(20, 25))]);
  const viewer = await createTraveler('Vera', [buildTrip('Daugavpils')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await expectHeading(page, `${PAGE_SIZE + 1} travelers`);

  await scrollToItem(getMatchCard(page, 'Nils'));

  await expect(getMatchCard(page, 'Nils')).toContainText('1 day together');
});

test('a failed search is retried', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Nils', [buildTrip('Kaunas')]);
  const viewer = await createTraveler('Vera', [buildTrip('Kaunas')]);
  const person = await openAppAs(viewer.id, '/discover');
  const { page } = person;
  await expect(getMatchCard(page, 'Nils')).toBeVisible();
  const stopAborting = await abortOperation(person, 'searchMatches');

  await page.getByRole('radio', { name: 'My route' }).click();
  await expect(page.getByRole('heading', { name: "That didn't load" })).toBeVisible();
  await checkScreen(page, 'discover-error');
  stopAborting();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getMatchCard(page, 'Nils')).toBeVisible();
});

test('loaded results stay visible offline', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Nils', [buildTrip('Vilnius')]);
  const viewer = await createTraveler('Vera', [buildTrip('Vilnius')]);
  const { page, goOffline } = await openAppAs(viewer.id, '/discover');
  await expect(getMatchCard(page, 'Nils')).toBeVisible();

  await goOffline();
  await page.getByRole('radio', { name: 'Visitors' }).click();
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await checkScreen(page, 'discover-offline');
  await page.getByRole('radio', { name: 'Vilnius' }).click();

  await expect(getMatchCard(page, 'Nils')).toBeVisible();
});
