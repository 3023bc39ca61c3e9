import { randomUUID } from 'node:crypto';
import { type Page } from '@playwright/test';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

import type { Actor } from '../../../dev/seed/actors';
import { createMember, patchUser } from '../../../dev/seed/factories';
import { searchCities } from '../../../domain/cities';
import type { Input } from '../../../domain/contract';
import { addDays, type Day, type DayRange } from '../../../domain/days';
import { test as base } from './fixtures';
import { chooseCity, getSheet, pressButton, submitSheet } from './locators';

type MemberOptions = NonNullable<Parameters<typeof createMember>[1]>;
type TripInput = Input<'saveTrip'>;
type CreateTraveler = (
  name: string,
  trips?: TripInput[],
  options?: MemberOptions,
) => Promise<Actor>;

export const NEXT_YEAR = new Date().getUTCFullYear() + 1;

/** Tests that count matches must each use cities that no other test uses. */
export const test = base.extend<{ createTraveler: CreateTraveler }>({
  createTraveler: [
    async ({ server }, provide) => {
      const memberIds: string[] = [];
      await provide(async (displayName, trips = [], { profile, ...options } = {}) => {
        const member = await createMember(server, {
          ...options,
          profile: { ...profile, displayName },
        });
        memberIds.push(member.id);
        for (const trip of trips) await member.call('saveTrip', trip);
        return member;
      });
      // Removes the members from the match index, so a rerun on the dev stack has the same counts.
      await Promise.all(memberIds.map((id) => patchUser(server, id, { status: 'suspended' })));
    },
    // An automatic fixture is torn down after the browser contexts have closed.
    { auto: true },
  ],
});

export function getCityId(cityName: string) {
  const [city] = searchCities(cityName);
  if (!city) throw new Error(`No city matches cityName "${cityName}"`);
  return city.id;
}

export function buildJuneRange(firstDay: number, lastDay: number): DayRange {
  const lastDayOfMay = `${NEXT_YEAR}-05-31`;
  return { startDate: addDays(lastDayOfMay, firstDay), endDate: addDays(lastDayOfMay, lastDay) };
}

/** The offsets are in days from today in UTC. */
export function buildRelativeRange(startOffset: number, endOffset: number): DayRange {
  const today = new Date().toISOString().slice(0, 10);
  return { startDate: addDays(today, startOffset), endDate: addDays(today, endOffset) };
}

/** By default a solo trip from 10 to 20 June next year. */
export function buildTrip(cityName: string, overrides: Partial<TripInput> = {}): TripInput {
  return {
    tripId: randomUUID(),
    cityId: getCityId(cityName),
    ...buildJuneRange(10, 20),
    type: 'solo',
    seekingCompanions: false,
    audience: 'everyone',
    notes: '',
    ...overrides,
  };
}

export function getMatchCard(page: Page, displayName: string) {
  return page.getByRole('article', { name: displayName, exact: true });
}

/** Sets the city in Discover or in the trip editor. */
export async function selectCity(page: Page, cityName: string) {
  await page.getByRole('button', { name: /^(City|Destination),/ }).click();
  await chooseCity(page, cityName);
}

/** Presses `day` in the open calendar, which must not display a later month. */
export async function selectDay(page: Page, day: Day) {
  const sheet = getSheet(page);
  const date = parseISO(day);
  const title = await sheet.getByRole('heading', { level: 2 }).innerText();
  let monthCount = differenceInCalendarMonths(date, parse(title, 'MMMM yyyy', date));

  for (; monthCount >= 12; monthCount -= 12) await pressButton(sheet, 'Next year');
  for (; monthCount > 0; monthCount--) await pressButton(sheet, 'Next month');
  await pressButton(sheet, String(date.getDate()));
}

export async function selectTripDates(page: Page, { startDate, endDate }: DayRange) {
  await page.getByRole('button', { name: /^Start date/ }).click();
  await selectDay(page, startDate);
  await selectDay(page, endDate);
  await submitSheet(page, 'Done');
}

export async function selectSearchDates(page: Page, { startDate, endDate }: DayRange) {
  await page.getByRole('button', { name: /^Dates,/ }).click();
  await selectDay(page, startDate);
  await selectDay(page, endDate);
  await submitSheet(page, 'Search');
}
