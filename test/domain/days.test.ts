import { describe, expect, test } from 'vitest';

import { addDays, computeAge, countDays, intersectRanges } from '../../domain/days';

const trip = { startDate: '2027-06-10', endDate: '2027-06-20' };

describe('day ranges', () => {
  test('countDays includes both ends', () => {
    expect(countDays(trip)).toBe(11);
  });

  test('ranges that share only their boundary day intersect on it', () => {
    const intersection = intersectRanges(trip, { startDate: '2027-06-20', endDate: '2027-06-25' });
    expect(intersection).toEqual({ startDate: '2027-06-20', endDate: '2027-06-20' });
  });

  test('adjacent ranges do not intersect', () => {
    expect(intersectRanges(trip, { startDate: '2027-06-21', endDate: '2027-06-25' })).toBeNull();
  });

  test('addDays crosses a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });
});

test.each([
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
  ['2000-06-10', '2027-06-09', 26],
  ['2000-06-10', '2027-06-10', 27],
])('computeAge for birth date %s on %s is %i', (birthDate, today, expectedAge) => {
  expect(computeAge(birthDate, today)).toBe(expectedAge);
});
