import { getCalendars } from 'expo-localization';

import {
  formatClockTime,
  formatDayLabel,
  formatDayRange,
  formatElapsedTime,
  toLocalDay,
} from '../../../app/utils/formatDates';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

/** A date and time without an offset is parsed in the local time zone. */
const parseLocalTime = (dateTime) => new Date(dateTime).getTime();

beforeAll(() => jest.useFakeTimers({ now: parseLocalTime('2027-06-18T00:30') }));

test.each(['2027-06-18T00:00', '2027-06-18T23:59'])('toLocalDay keeps the date of %s', (time) => {
  expect(toLocalDay(parseLocalTime(time))).toBe('2027-06-18');
});

test.each([
  ['2027-06-18', '2027-06-18', '18 Jun'],
  ['2027-06-18', '2027-06-25', '18–25 Jun'],
  ['2027-06-28', '2027-07-03', '28 Jun – 3 Jul'],
  ['2027-12-28', '2028-01-03', '28 Dec – 3 Jan 2028'],
  ['2027-06-20', '2028-06-10', '20 Jun – 10 Jun 2028'],
  ['2028-02-28', '2028-02-29', '28–29 Feb 2028'],
])('formatDayRange formats %s to %s as "%s"', (startDate, endDate, expected) => {
  expect(formatDayRange({ startDate, endDate })).toBe(expected);
});

test.each([
  ['2027-06-18T00:00', 'Today'],
  ['2027-06-17T23:59', 'Yesterday'],
  ['2027-06-16T23:59', '16 Jun'],
  ['2026-12-31T12:00', '31 Dec 2026'],
])('formatDayLabel formats %s as "%s"', (time, expected) => {
  expect(formatDayLabel(parseLocalTime(time))).toBe(expected);
});

test.each([
  ['2027-06-18T00:35', 'now'],
  ['2027-06-18T00:29:01', 'now'],
  ['2027-06-18T00:29', '1 min'],
  ['2027-06-17T23:31', '59 min'],
  ['2027-06-17T23:30', '1 h'],
  ['2027-06-17T00:30', '1 d'],
  ['2027-06-11T00:31', '6 d'],
  ['2027-06-11T00:30', '11 Jun'],
])('formatElapsedTime formats %s as "%s"', (time, expected) => {
  expect(formatElapsedTime(parseLocalTime(time))).toBe(expected);
});

test.each([
  [true, '17:05'],
  [false, '5:05 PM'],
])('formatClockTime with uses24hourClock %s returns "%s"', (uses24hourClock, expected) => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);

  expect(formatClockTime(parseLocalTime('2027-06-18T17:05'))).toBe(expected);
});
