import { expect, test } from 'vitest';

import { listAvailableAudiences, validateTripDates } from '../../domain/trips';

function validateStart(startDate, today, savedStartDate) {
  return validateTripDates({ startDate, endDate: startDate }, today, savedStartDate);
}

test.each([
  ['2027-06-10', '2027-06-10'],
  ['2030-06-10', '2027-06-10'],
  ['2031-02-28', '2028-02-29'],
])('accepts the start %s on %s', (startDate, today) => {
  expect(validateStart(startDate, today)).toBeNull();
});

test.each([
  ['2027-06-09', '2027-06-10', 'startInPast'],
  ['2030-06-11', '2027-06-10', 'startTooFarAhead'],
  ['2031-03-01', '2028-02-29', 'startTooFarAhead'],
])('refuses the start %s on %s with %s', (startDate, today, reason) => {
  expect(validateStart(startDate, today)).toMatchObject({ reason, field: 'startDate' });
});

test('accepts a past start that is unchanged', () => {
  expect(validateStart('2027-06-05', '2027-06-10', '2027-06-05')).toBeNull();
});

test('the same-gender audience is not offered for an undisclosed gender', () => {
  expect(listAvailableAudiences('undisclosed')).toEqual(['everyone', 'verified']);
});
