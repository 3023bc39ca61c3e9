import { describe, expect, test } from 'vitest';

import { countDaysTogether, findOverlaps } from '../../../domain/matching/overlaps';
import { widenRange } from '../../../domain/matching/suggestions';

const TODAY = '2027-06-10';

function buildJuneRange(firstDay, lastDay) {
  return { startDate: `2027-06-${firstDay}`, endDate: `2027-06-${lastDay}` };
}

function buildStay(firstDay, lastDay, cityId = 'lisbon') {
  return { cityId, ...buildJuneRange(firstDay, lastDay) };
}

function countSharedDays(stays, trips, today = TODAY) {
  return countDaysTogether(findOverlaps(stays, trips, today));
}

describe('days together', () => {
  test('include both ends of a range', () => {
    expect(countSharedDays([buildStay(20, 25)], [buildStay(10, 20)])).toBe(1);
  });

  test('exclude the days between two trips', () => {
    expect(countSharedDays([buildStay(10, 20)], [buildStay(10, 11), buildStay(18, 25)])).toBe(5);
  });

  test('exclude the days before today', () => {
    expect(countSharedDays([buildStay(10, 20)], [buildStay(10, 16)], '2027-06-15')).toBe(2);
  });

  test('count once where one trip lies inside another', () => {
    expect(countSharedDays([buildStay(10, 20)], [buildStay(10, 19), buildStay(12, 13)])).toBe(10);
  });

  test('count a travel day shared in two cities once', () => {
    const route = [buildStay(10, 12), buildStay(12, 14, 'porto')];

    expect(countSharedDays(route, route)).toBe(5);
  });
});

test("the viewer's overlapping stays in one city give one overlap", () => {
  const overlaps = findOverlaps([buildStay(10, 15), buildStay(13, 20)], [buildStay(12, 25)], TODAY);

  expect(overlaps).toMatchObject([
    { viewerRange: buildJuneRange(10, 20), sharedRange: buildJuneRange(12, 20) },
  ]);
});

describe('widenRange', () => {
  test('adds a week at each end', () => {
    expect(widenRange(buildJuneRange(20, 22), TODAY)).toEqual(buildJuneRange(13, 29));
  });

  test('starts no earlier than today', () => {
    expect(widenRange(buildJuneRange(12, 14), TODAY)).toEqual(buildJuneRange(10, 21));
  });

  test('leaves a range of the maximum length unchanged', () => {
    const range = { startDate: '2028-01-01', endDate: '2028-12-31' };

    expect(widenRange(range, TODAY)).toEqual(range);
  });
});
