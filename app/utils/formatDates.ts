import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

import type { EpochMs } from '../../domain/contract/views';
import type { Day, DayRange } from '../../domain/days';
import { i18n } from '../locales/i18n';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Returns the calendar day of `time` in the device's time zone. */
export function toLocalDay(time: Date | EpochMs): Day {
  return format(time, 'yyyy-MM-dd');
}

export function getToday(): Day {
  return toLocalDay(Date.now());
}

/** "18 Jun", with the year if it is not the current one. */
export function formatDate(time: Date | EpochMs): string {
  const isCurrentYear = isSameYear(time, Date.now());
  return format(time, i18n.t(isCurrentYear ? 'dates.patterns.date' : 'dates.patterns.fullDate'));
}

export function formatDay(day: Day): string {
  return formatDate(parseISO(day));
}

/** "18–25 Jun", or "28 Jun – 3 Jul" across months. */
export function formatDayRange({ startDate, endDate }: DayRange): string {
  const end = formatDay(endDate);
  if (startDate === endDate) return end;

  const start = parseISO(startDate);
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return i18n.t('dates.rangeInMonth', { start: start.getDate(), end });
  }
  return i18n.t('dates.range', { start: format(start, i18n.t('dates.patterns.date')), end });
}

/** "Today", "Yesterday" or the date. */
export function formatDayLabel(time: EpochMs): string {
  const elapsedDays = differenceInCalendarDays(Date.now(), time);
  if (elapsedDays === 0) return i18n.t('dates.today');
  return elapsedDays === 1 ? i18n.t('dates.yesterday') : formatDate(time);
}

/** Follows the device's 12- or 24-hour setting. */
export function formatClockTime(time: EpochMs): string {
  const { uses24hourClock } = getCalendars()[0];
  return format(time, i18n.t(uses24hourClock ? 'dates.patterns.time24' : 'dates.patterns.time12'));
}

/** "now", "5 min", "3 h" or "2 d", and the date after a week. */
export function formatElapsedTime(time: EpochMs): string {
  const minutes = Math.floor((Date.now() - time) / 60_000);
  if (minutes < 1) return i18n.t('dates.elapsed.now');
  if (minutes < MINUTES_PER_HOUR) return i18n.t('dates.elapsed.minutes', { value: minutes });
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('dates.elapsed.hours', { value: Math.floor(minutes / MINUTES_PER_HOUR) });
  }
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days < 7 ? i18n.t('dates.elapsed.days', { value: days }) : formatDate(time);
}
