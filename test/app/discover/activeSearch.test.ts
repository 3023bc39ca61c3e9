import { resolveSearch } from '../../../app/utils/discover/activeSearch';
import { buildTripView, LISBON, PORTO } from '../trips/fixtures';

const viewer = {
  upcomingTrips: [buildTripView(), buildTripView({ id: 'porto', city: PORTO })],
  homeCity: PORTO,
  today: '2020-06-01',
};

describe('resolveSearch', () => {
  test('defaults to the next trip', () => {
    expect(resolveSearch(null, viewer)).toMatchObject({ kind: 'trip', city: LISBON });
  });

  test('returns the selected trip', () => {
    expect(resolveSearch({ kind: 'trip', tripId: 'porto' }, viewer).city).toEqual(PORTO);
  });

  test('falls back to the next trip when the selected trip is deleted', () => {
    expect(resolveSearch({ kind: 'trip', tripId: 'deleted' }, viewer).city).toEqual(LISBON);
  });

  test('falls back from an empty route to 30 days of visitors', () => {
    expect(resolveSearch({ kind: 'route' }, { ...viewer, upcomingTrips: [] })).toEqual({
      kind: 'visitors',
      city: PORTO,
      range: { startDate: '2020-06-01', endDate: '2020-06-30' },
    });
  });

  test('searches a trip in progress from today', () => {
    const { range } = resolveSearch(null, { ...viewer, today: '2020-06-15' });

    expect(range).toEqual({ startDate: '2020-06-15', endDate: '2020-06-20' });
  });
});
