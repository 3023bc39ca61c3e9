import { expect, test } from 'vitest';

import { LANGUAGE_CODES } from '../../../domain/languages';
import { COUNT_LIMITS } from '../../../domain/limits';
import { INTERESTS, TRIP_TYPES } from '../../../domain/vocabulary';
import { PAGE_SOFT_CAP } from '../../../functions/src/matching/choosePage';
import { decodeEntry, encodeEntry } from '../../../functions/src/matching/entryFormat';
import { encodeSet } from '../../../functions/src/matching/fieldCodecs';

const cityId = '2267057';
const trip = {
  cityId,
  startDate: '2027-06-10',
  endDate: '2027-06-20',
  type: 'work',
  seekingCompanions: true,
  audience: 'verifiedSameGender',
};
const traits = {
  birthDate: '1962-11-30',
  gender: 'nonbinary',
  isVerified: true,
  interests: ['streetFood', 'boardGames'],
  travelStyle: ['solo', 'family'],
  languages: ['pt', 'en'],
};
const candidate = { id: 'a'.repeat(20), traits, localCityId: cityId, trips: [trip] };

test('decoding reverses encoding', () => {
  expect(decodeEntry(encodeEntry(candidate, cityId), cityId)).toEqual(candidate);
});

test('every interest has a bit of its own in the mask', () => {
  const masks = INTERESTS.map((interest) => encodeSet(INTERESTS, [interest]));

  expect(new Set(masks).size).toBe(INTERESTS.length);
});

// Fails if the layout or the order of a vocabulary changes, which needs a new format version.
test('the layout of format version 1 is stable', () => {
  expect(encodeEntry(candidate, cityId)).toBe(
    `1|${candidate.id}|1|g6r,g71,4,1,2|-1zx,2,1,4zsoy,9,pt,en`,
  );
});

test("a full page of the largest entries is below half of Firestore's 1 MiB limit", () => {
  const languages = LANGUAGE_CODES.slice(0, COUNT_LIMITS.languages);
  const largest = {
    ...candidate,
    traits: { ...traits, interests: INTERESTS, travelStyle: TRIP_TYPES, languages },
    trips: Array(COUNT_LIMITS.upcomingTrips).fill(trip),
  };

  const entryBytes = Buffer.byteLength(largest.id + encodeEntry(largest, cityId));

  expect(entryBytes * PAGE_SOFT_CAP).toBeLessThan(512 * 1024);
});
