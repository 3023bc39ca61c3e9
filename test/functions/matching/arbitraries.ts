import fc from 'fast-check';

import { GENDERS, TRIP_AUDIENCES, TRIP_TYPES } from '../../../domain/vocabulary';
import { CITY_IDS } from '../support/testServer';

// Value ranges are small, so that random members often match each other.
const MEMBER_COUNT = 7;
const memberIndex = fc.nat(MEMBER_COUNT - 1);
const tripIndex = fc.nat(2);
const cityId = fc.constantFrom(CITY_IDS.lisbon, CITY_IDS.porto);
const interests = fc.subarray(['hiking', 'museums', 'surfing', 'boardGames']);
const languages = fc.subarray(['en', 'de', 'pt'], { minLength: 1 });
const travelStyles = fc.subarray([...TRIP_TYPES], { maxLength: 2 });
const verification = fc.constantFrom('none', 'pending', 'verified', 'verified');
const relativeRange = fc.record({ startOffset: fc.nat(10), extraDayCount: fc.nat(12) });

const profile = fc.record({
  birthDate: fc.constantFrom('1962-11-30', '1992-02-29', '1997-06-03', '2005-06-01'),
  gender: fc.constantFrom(...GENDERS, 'female'),
  interests,
  languages,
  travelStyle: travelStyles,
  homeCityId: cityId,
  openToLocals: fc.boolean(),
});

const trip = fc.record({
  cityId,
  relativeRange,
  type: fc.constantFrom(...TRIP_TYPES),
  seekingCompanions: fc.boolean(),
  audience: fc.constantFrom(...TRIP_AUDIENCES, 'everyone'),
});

const member = fc.record({
  profile,
  verification,
  timeZone: fc.constantFrom('UTC', 'Pacific/Pago_Pago', 'Pacific/Kiritimati'),
  trips: fc.array(trip, { minLength: 1, maxLength: 3 }),
});

function defineStep(action, fields) {
  return fc.record({ action: fc.constant(action), memberIndex, ...fields });
}

const step = fc.oneof(
  { weight: 3, arbitrary: defineStep('saveTrip', { tripIndex, trip }) },
  defineStep('deleteTrip', { tripIndex }),
  defineStep('editProfile', { profile, verification }),
  defineStep('toggleSuspension', {}),
  defineStep('setBlocked', {
    otherIndex: memberIndex,
    blocked: fc.constantFrom(true, true, false),
  }),
  defineStep('advanceTime', { hours: fc.nat(24 * 5), prune: fc.boolean() }),
);

const filter = fc.oneof(
  fc.record({ interests }),
  fc.record({ languages }),
  fc.record({ travelStyles }),
  fc.record({ genders: fc.subarray([...GENDERS]) }),
  fc.record({ minAge: fc.constantFrom(22, 23, 30), maxAge: fc.constantFrom(30, 35, 64) }),
  fc.constant({ verifiedOnly: true }),
  fc.constant({ seekingCompanionsOnly: true }),
  { weight: 4, arbitrary: fc.constant({ includeLocals: true }) },
);

const search = fc.record({
  memberIndex,
  kind: fc.constantFrom('city', 'route', 'visitors'),
  cityId,
  relativeRange,
  filters: fc.array(filter, { maxLength: 3 }).map((filters) => Object.assign({}, ...filters)),
});

export const scenarioArbitrary = fc.record({
  members: fc.array(member, { minLength: MEMBER_COUNT, maxLength: MEMBER_COUNT }),
  steps: fc.array(step, { maxLength: 24, size: 'max' }),
  searches: fc.array(search, { minLength: 12, maxLength: 12 }),
});
