import { buildDaySegments } from '../../../app/utils/discover/daySegments';

function buildRange(start: string, end: string) {
  return { startDate: `2028-${start}`, endDate: `2028-${end}` };
}

describe('buildDaySegments', () => {
  test('returns one segment per day for a short search', () => {
    const segments = buildDaySegments([
      { viewerRange: buildRange('06-18', '06-21'), sharedRange: buildRange('06-19', '06-20') },
    ]);

    expect(segments.map(({ isShared }) => isShared)).toEqual([false, true, true, false]);
  });

  test('returns one shared segment for a one-day search', () => {
    const range = buildRange('06-18', '06-18');

    expect(buildDaySegments([{ viewerRange: range, sharedRange: range }])).toMatchObject([
      { dayCount: 1, isShared: true },
    ]);
  });

  test('merges the days of a 366-day search into runs', () => {
    const segments = buildDaySegments([
      { viewerRange: buildRange('01-01', '12-31'), sharedRange: buildRange('02-01', '02-01') },
    ]);

    expect(segments).toMatchObject([
      { dayCount: 31, isShared: false },
      { dayCount: 1, isShared: true },
      { dayCount: 334, isShared: false },
    ]);
  });

  test('includes a day once when two trips share it', () => {
    const viewerRange = buildRange('06-18', '06-21');
    const segments = buildDaySegments([
      { viewerRange, sharedRange: buildRange('06-18', '06-19') },
      { viewerRange, sharedRange: buildRange('06-19', '06-20') },
    ]);

    expect(segments.map(({ isShared }) => isShared)).toEqual([true, true, true, false]);
  });

  test("omits the days between a route's trips", () => {
    const segments = buildDaySegments([
      { viewerRange: buildRange('06-01', '06-02'), sharedRange: buildRange('06-01', '06-01') },
      { viewerRange: buildRange('09-01', '09-01'), sharedRange: buildRange('09-01', '09-01') },
    ]);

    expect(segments.map(({ isShared }) => isShared)).toEqual([true, false, true]);
  });
});
