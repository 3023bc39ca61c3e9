import { Timestamp } from 'firebase-admin/firestore';

import { createActor } from '../../dev/seed/actors';
import type { Input } from '../../domain/contract';
import { PAGE_SIZE } from '../../domain/limits';
import type { ServerContext } from '../../functions/src/core/context';
import { checkScreen, expect } from './support';
import { submitSheet } from './support/locators';
import { buildRelativeRange, buildTrip, test } from './support/trips';

/** Saves `trip` with the server's clock at its `startDate`, which can then be in the past. */
function saveBackdatedTrip(server: ServerContext, memberId: string, trip: Input<'saveTrip'>) {
  const now = Timestamp.fromDate(new Date(trip.startDate));
  return createActor({ ...server, now }, memberId).call('saveTrip', trip);
}

test("a trip's overlap count opens the same number of travelers, despite a filter", async ({
  createTraveler,
  openAppAs,
}) => {
  await createTraveler('Vince', [buildTrip('Kigali')], { verification: 'verified' });
  await createTraveler('Una', [buildTrip('Kigali')]);
  const member = await createTraveler('Vera', [buildTrip('Kigali', { seekingCompanions: true })]);
  const { page } = await openAppAs(member.id, '/discover');
  await page.getByRole('checkbox', { name: 'Verified only' }).click();
  await expect(page.getByRole('heading', { name: '1 traveler' })).toBeVisible();
  await page.goto('/trips');
  const overlapButton = page.getByRole('button', { name: '2 travelers overlap' });
  await expect(overlapButton).toBeVisible();
  await checkScreen(page, 'my-trips');

  await overlapButton.click();
  await expect(page.getByRole('heading', { name: '2 travelers' })).toBeVisible();
  await checkScreen(page, 'discover-filters-suspended');

  await page.getByRole('button', { name: 'Use my filters' }).click();
  await expect(page.getByRole('heading', { name: '1 traveler' })).toBeVisible();
});

test('a trip in progress is edited', async ({ server, createTraveler, openAppAs }) => {
  const member = await createTraveler('Vera');
  await saveBackdatedTrip(server, member.id, buildTrip('Windhoek', buildRelativeRange(-3, 4)));
  const { page } = await openAppAs(member.id, '/trips');

  await page.getByRole('button', { name: /^Windhoek now/ }).click();
  await page.getByRole('radio', { name: 'Backpacking' }).click();
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText('Backpacking');
  await checkScreen(page, 'trip-editor');
  await page.getByRole('button', { name: 'Save trip' }).click();

  await expect(page.getByRole('button', { name: /^Windhoek now/ })).toContainText('Backpacking');
});

test('a trip is deleted after confirmation', async ({ createTraveler, openAppAs }) => {
  const member = await createTraveler('Vera', [buildTrip('Windhoek')]);
  const { page } = await openAppAs(member.id, '/trips');
  await page.getByRole('button', { name: /^Windhoek/ }).click();

  await page.getByRole('button', { name: 'Delete trip' }).click();
  await checkScreen(page, 'trip-delete');
  await submitSheet(page, 'Delete trip');

  await expect(page.getByRole('heading', { name: 'No trips planned' })).toBeVisible();
  await checkScreen(page, 'my-trips-empty');
  expect(await member.call('listUpcomingTrips', {})).toEqual([]);
});

test('past trips are collapsed and paged', async ({ server, createTraveler, openAppAs }) => {
  const member = await createTraveler('Vera', [buildTrip('Windhoek')]);
  for (let index = 0; index <= PAGE_SIZE; index++) {
    await saveBackdatedTrip(
      server,
      member.id,
      buildTrip('Maputo', buildRelativeRange(index - 30, index - 30)),
    );
  }
  const { page } = await openAppAs(member.id, '/trips');
  const toggle = page.getByRole('button', { name: `Past trips ${PAGE_SIZE + 1}` });
  const deleteButtons = page.getByRole('button', { name: 'Delete trip, Maputo' });
  await expect(toggle).toHaveAttribute('aria-expanded', 'false');

  await toggle.click();
  await expect(deleteButtons).toHaveCount(PAGE_SIZE);
  await checkScreen(page, 'my-trips-past');

  await page.getByRole('button', { name: 'Show earlier trips' }).click();
  await expect(deleteButtons).toHaveCount(PAGE_SIZE + 1);
});

test('a link to a missing trip says that it is not available', async ({
  createTraveler,
  openAppAs,
}) => {
  const member = await createTraveler('Vera');
  const { page } = await openAppAs(member.id, '/trip/missing');

  await expect(page.getByRole('heading', { name: 'Trip not available' })).toBeVisible();
  await checkScreen(page, 'trip-unavailable');
});
