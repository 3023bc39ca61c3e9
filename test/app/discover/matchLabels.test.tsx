import { render, screen } from '@testing-library/react-native';

import { MatchReasonText } from '../../../app/components/Discover/MatchReasonText';
import { formatResultCount, formatTimeTogether } from '../../../app/utils/discover/matchLabels';
import type { MatchReason } from '../../../domain/contract/discover';
import { buildTripView, LISBON, PORTO } from '../trips/fixtures';

test.each([
  [0, 0, '0 travelers'],
  [1, 0, '1 traveler'],
  [0, 1, '1 local'],
  [1400, 3, '1,400 travelers, 3 locals'],
])(
  'formatResultCount formats %i travelers and %i locals as "%s"',
  (travelerCount, localCount, expected) => {
    expect(formatResultCount({ travelerCount, localCount }, 'trip')).toBe(expected);
  },
);

test.each([
  { cities: [LISBON, LISBON], expected: '9 days together' },
  { cities: [LISBON, PORTO, LISBON], expected: '2 cities, 9 days together' },
])('formatTimeTogether counts distinct cities in $expected', ({ cities, expected }) => {
  const trip = buildTripView();
  const overlaps = cities.map((city) => ({ city, trip, viewerRange: trip, sharedRange: trip }));

  expect(formatTimeTogether({ overlaps, daysTogether: 9 })).toBe(expected);
});

test.each<[MatchReason, string]>([
  [
    { kind: 'alsoOnRoute', city: { ...PORTO, name: "N'Djamena" } },
    "Also on your route in N'Djamena",
  ],
  [{ kind: 'interests', interests: ['hiking'] }, 'You both like hiking'],
  [{ kind: 'interests', interests: ['yoga', 'streetFood'] }, 'You both like yoga and street food'],
  [{ kind: 'seekingCompanions' }, 'Looking for companions'],
  [{ kind: 'language', language: 'de' }, 'You both speak German'],
  [{ kind: 'travelStyle', travelStyle: 'solo' }, 'You both take solo trips'],
  [{ kind: 'local' }, 'Happy to meet visitors'],
  [{ kind: 'sameDays' }, 'In town on the same days'],
])('MatchReasonText renders %j as "%s"', (reason, expected) => {
  render(<MatchReasonText reason={reason} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
