/** A calendar day as `YYYY-MM-DD`. It has no time zone, and string order is date order. */
export type Day = string;

/** A range of calendar days that includes both ends. */
export interface DayRange {
  startDate: Day;
  endDate: Day;
}

export const MS_PER_DAY = 86_400_000;

/** Returns the number of days since 1970-01-01. */
export function toDayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): Day {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return fromDayNumber(toDayNumber(day) + dayCount);
}

export function countDays({ startDate, endDate }: DayRange): number {
  return toDayNumber(endDate) - toDayNumber(startDate) + 1;
}

export function intersectRanges(first: DayRange, second: DayRange): DayRange | null {
  const startDate = first.startDate > second.startDate ? first.startDate : second.startDate;
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

/** Comparing `MM-DD` strings moves a 29 February birthday to 1 March in non-leap years. */
export function computeAge(birthDate: Day, today: Day): number {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = today.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
