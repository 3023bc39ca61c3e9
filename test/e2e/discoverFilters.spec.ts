import { checkScreen, expect } from './support';
import { submitSheet } from './support/locators';
import {
  buildJuneRange,
  buildTrip,
  getCityId,
  getMatchCard,
  NEXT_YEAR,
  test,
} from './support/trips';

test('Verified filter', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Vince', [buildTrip('Ljubljana')], { verification: 'verified' });
  await createTraveler('Una', [buildTrip('Ljubljana')]);
  const viewer = await createTraveler('Vera', [buildTrip('Ljubljana')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await expect(page.getByRole('article')).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Verified only' }).click();

  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(getMatchCard(page, 'Vince').getByRole('img', { name: 'Verified' })).toBeVisible();
});

test('the Locals chip adds locals and counts them separately', async ({
  createTraveler,
  openAppAs,
}) => {
  await createTraveler('Lana', [], {
    profile: { homeCityId: getCityId('Zagreb'), openToLocals: true },
  });
  await createTraveler('Tim', [buildTrip('Zagreb')]);
  const viewer = await createTraveler('Vera', [buildTrip('Zagreb')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await expect(page.getByRole('article')).toHaveText([/Tim/]);

  await page.getByRole('checkbox', { name: 'Locals' }).click();

  await expect(page.getByRole('heading', { name: '1 traveler, 1 local' })).toBeVisible();
  await expect(getMatchCard(page, 'Lana')).toContainText('Lives here');
  await checkScreen(page, 'discover-locals');
});

test('filters persist across a restart until they are cleared', async ({
  createTraveler,
  openAppAs,
}) => {
  await createTraveler('Milo', [buildTrip('Sarajevo')], {
    profile: { gender: 'male', interests: ['surfing'] },
  });
  await createTraveler('Wanda', [buildTrip('Sarajevo')]);
  const viewer = await createTraveler('Vera', [buildTrip('Sarajevo')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await page.getByRole('button', { name: 'Filters' }).click();
  await checkScreen(page, 'discover-filters');
  await page.getByRole('checkbox', { name: 'Man', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Surfing' }).click();
  await submitSheet(page, 'Show 1 traveler');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Filters · 2' })).toBeVisible();
  await expect(page.getByRole('article')).toHaveText([/Milo/]);

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('the age range is set by keyboard', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Eighteen', [buildTrip('Skopje')], {
    profile: { birthDate: `${NEXT_YEAR - 19}-01-01` },
  });
  await createTraveler('Older', [buildTrip('Skopje')]);
  const viewer = await createTraveler('Vera', [buildTrip('Skopje')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await page.getByRole('button', { name: 'Filters' }).click();

  await page.getByRole('button', { name: 'Youngest, one year older' }).press('Enter');

  await expect(page.getByRole('slider', { name: 'Youngest' })).toHaveAttribute(
    'aria-valuenow',
    '19',
  );
  await submitSheet(page, 'Show 1 traveler');
  await expect(page.getByRole('article')).toHaveText([/Older/]);
});

test('the age range is set by dragging', async ({ createTraveler, openAppAs }) => {
  await createTraveler('Senior', [buildTrip('Tirana')], {
    profile: { birthDate: `${NEXT_YEAR - 75}-01-01` },
  });
  await createTraveler('Junior', [buildTrip('Tirana')], {
    profile: { birthDate: `${NEXT_YEAR - 25}-01-01` },
  });
  const viewer = await createTraveler('Vera', [buildTrip('Tirana')]);
  const { page } = await openAppAs(viewer.id, '/discover');
  await page.getByRole('button', { name: 'Filters' }).click();
  const slider = page.getByRole('slider', { name: 'Oldest' });

  await slider.dragTo(slider, { sourcePosition: { x: 160, y: 22 }, steps: 3 });

  await submitSheet(page, 'Show 1 traveler');
  await expect(page.getByRole('article')).toHaveText([/Junior/]);
});

const SUGGESTION_CASES = [
  { city: 'Tbilisi', label: '1 more within a week of your dates', expectedName: /Nearby/ },
  { city: 'Yerevan', label: '1 without filters', expectedName: /Unverified/ },
  { city: 'Baku', label: '1 local', expectedName: /Resident/ },
];

for (const { city, label, expectedName } of SUGGESTION_CASES) {
  test(`the suggestion "${label}" finds the member it counted`, async ({
    createTraveler,
    openAppAs,
  }) => {
    const verification = 'verified';
    await createTraveler('Nearby', [buildTrip(city, buildJuneRange(24, 28))], { verification });
    await createTraveler('Unverified', [buildTrip(city)]);
    await createTraveler('Resident', [], {
      verification,
      profile: { homeCityId: getCityId(city), openToLocals: true },
    });
    const viewer = await createTraveler('Vera', [buildTrip(city)]);
    const { page } = await openAppAs(viewer.id, '/discover');
    await page.getByRole('checkbox', { name: 'Verified only' }).click();
    await expect(page.getByText('No travelers match; widen your dates or filters.')).toBeVisible();
    await checkScreen(page, 'discover-empty');

    await page.getByRole('button', { name: label }).click();

    await expect(page.getByRole('article')).toHaveText([expectedName]);
  });
}
