import { expect, test } from 'vitest';

import { selectMatchReason } from '../../../domain/matching/reasons';
import { findMatch } from './fixtures';

const VIEWER = {
  interests: ['yoga', 'hiking', 'coffee'],
  languages: ['en', 'de'],
  travelStyle: ['work'],
};

function selectReason(candidate, routeCity = null) {
  const match = findMatch({ viewer: VIEWER, filters: { includeLocals: true } }, candidate);
  return selectMatchReason(match, routeCity);
}

test('another shared city comes before every other reason', () => {
  const city = { id: 'porto', name: 'Porto', country: 'Portugal' };

  expect(selectReason(VIEWER, city)).toEqual({ kind: 'alsoOnRoute', city });
});

test.each([
  [{ kind: 'interests', interests: ['yoga', 'hiking'] }, VIEWER],
  [{ kind: 'seekingCompanions' }, { languages: ['en'], trips: [{ seekingCompanions: true }] }],
  [{ kind: 'language', language: 'de' }, { languages: ['en', 'de'] }],
  [{ kind: 'language', language: 'en' }, { languages: ['en'] }],
  [{ kind: 'travelStyle', travelStyle: 'work' }, { travelStyle: ['work'] }],
  [{ kind: 'local' }, { localCityId: 'lisbon', trips: [] }],
  [{ kind: 'sameDays' }, {}],
])('the reason is %j for %j', (expected, candidate) => {
  expect(selectReason(candidate)).toEqual(expected);
});
