import type { Day } from '../../domain/days';
import { extractDigits } from '../../domain/digits';

export const DATE_PART_NAMES = ['day', 'month', 'year'] as const;
export type DatePartName = (typeof DATE_PART_NAMES)[number];

/** A date as typed into three inputs. Any part can be incomplete. */
export type DateParts = Record<DatePartName, string>;

const MAX_LENGTHS = { day: 2, month: 2, year: 4 };
const MAX_FIRST_DIGITS = { day: 3, month: 1, year: 9 };

export function splitDay(date: Day): DateParts {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** The result has the form of a `Day`, but may not be a valid date. */
export function joinDateParts({ day, month, year }: DateParts): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function hasAllDateParts({ day, month, year }: DateParts): boolean {
  return day !== '' && month !== '' && year.length === MAX_LENGTHS.year;
}

/** True if no further digit can follow, as after "12", or after "4" for a day. */
export function isDatePartComplete(name: DatePartName, digits: string): boolean {
  return digits.length === MAX_LENGTHS[name] || Number(digits[0]) > MAX_FIRST_DIGITS[name];
}

/** Sets one part from `text`, or all three if `text` is a pasted ISO or day-first date. */
export function updateDateParts(parts: DateParts, name: DatePartName, text: string): DateParts {
  const [first, month, last] = text.match(/\d+/g) ?? [];
  if (first && month && last) {
    const isYearFirst = first.length === MAX_LENGTHS.year;
    return isYearFirst ? { day: last, month, year: first } : { day: first, month, year: last };
  }
  return { ...parts, [name]: extractDigits(text).slice(0, MAX_LENGTHS[name]) };
}
