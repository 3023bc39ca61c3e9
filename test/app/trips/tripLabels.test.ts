import { formatCountdown, formatUniqueTripLabel } from '../../../app/utils/trips/tripLabels';
import { addDays } from '../../../domain/days';
import { buildTripView, PORTO } from './fixtures';

test.each([
  [-3, 'now'],
  [0, 'now'],
  [1, 'tomorrow'],
  [59, 'in 59 days'],
  [60, 'in 2 months'],
  [88, 'in 3 months'],
])('formatCountdown formats a start in %i days as "%s"', (dayCount, expected) => {
  const today = '2020-06-01';

  expect(formatCountdown(addDays(today, dayCount), today)).toBe(expected);
});

describe('formatUniqueTripLabel', () => {
  const trip = buildTripView();

  test("returns the city's name for the only trip there", () => {
    expect(formatUniqueTripLabel(trip, [trip, buildTripView({ city: PORTO })])).toBe('Lisbon');
  });

  test('adds the start date when two trips have the same city', () => {
    expect(formatUniqueTripLabel(trip, [trip, buildTripView()])).toBe('Lisbon · 10 Jun 2020');
  });
});
