import { expect, test } from 'vitest';

import { findMatch } from './fixtures';

const LOCAL = { localCityId: 'lisbon', trips: [] };

test.each([
  [{ interests: ['hiking', 'yoga'] }, { interests: ['yoga'] }],
  [{ languages: ['de', 'pt'] }, { languages: ['en', 'pt'] }],
  [{ genders: ['male', 'nonbinary'] }, { gender: 'nonbinary' }],
  [{ travelStyles: ['work'] }, { travelStyle: ['work'] }],
  [{ travelStyles: ['work'] }, { trips: [{ type: 'work' }] }],
  [{ minAge: 30, maxAge: 30 }, { birthDate: '1997-06-01' }],
  [{ verifiedOnly: true }, { isVerified: true }],
  [{ seekingCompanionsOnly: true }, { trips: [{ seekingCompanions: true }] }],
  [{ includeLocals: true }, LOCAL],
  [{ includeLocals: true, seekingCompanionsOnly: true }, LOCAL],
])('the filters %j keep %j', (filters, candidate) => {
  expect(findMatch({ filters }, candidate)).toBeDefined();
});

test.each([
  [{ interests: ['hiking', 'yoga'] }, { interests: ['coffee'] }],
  [{ languages: ['de', 'pt'] }, { languages: ['en'] }],
  [{ genders: ['male', 'nonbinary'] }, { gender: 'undisclosed' }],
  [{ travelStyles: ['work'] }, { travelStyle: ['group'] }],
  [{ travelStyles: ['work'] }, { trips: [{}, { cityId: 'porto', type: 'work' }] }],
  [{ minAge: 30 }, { birthDate: '1997-06-02' }],
  [{ maxAge: 29 }, { birthDate: '1997-06-01' }],
  [{ verifiedOnly: true }, { isVerified: false }],
  [{ verifiedOnly: true, interests: ['yoga'] }, { isVerified: true }],
  [{ seekingCompanionsOnly: true }, { trips: [{ seekingCompanions: false }] }],
  [{ includeLocals: false }, LOCAL],
  [{ includeLocals: true }, { ...LOCAL, localCityId: 'porto' }],
  [{ includeLocals: true, verifiedOnly: true }, LOCAL],
  [{ includeLocals: true, travelStyles: ['work'] }, LOCAL],
])('the filters %j exclude %j', (filters, candidate) => {
  expect(findMatch({ filters }, candidate)).toBeUndefined();
});

test('a trip outside the audience cannot satisfy a filter', () => {
  const trips = [{}, { seekingCompanions: true, audience: 'verified' }];

  expect(findMatch({ filters: { seekingCompanionsOnly: true } }, { trips })).toBeUndefined();
});

test('two undisclosed genders are not the same gender', () => {
  const viewer = { gender: 'undisclosed', isVerified: true };
  const candidate = { gender: 'undisclosed', trips: [{ audience: 'verifiedSameGender' }] };

  expect(findMatch({ viewer }, candidate)).toBeUndefined();
});

test('a local with an overlapping trip matches as a traveler', () => {
  const match = findMatch({ filters: { includeLocals: true } }, { localCityId: 'lisbon' });

  expect(match).toMatchObject({ localCityId: null, daysTogether: 11 });
});
