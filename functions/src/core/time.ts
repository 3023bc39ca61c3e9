import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { Timestamp } from 'firebase-admin/firestore';

import { MS_PER_DAY, type Day } from '../../../domain/days';
import type { AccountContext } from './context';

export function getDayInTimeZone(time: Timestamp, timeZone: string): Day {
  return format(time.toDate(), 'yyyy-MM-dd', { in: tz(timeZone) });
}

export function getCallerToday({ now, caller }: AccountContext): Day {
  return getDayInTimeZone(now, caller.timeZone);
}

export function addDaysToTimestamp(time: Timestamp, dayCount: number): Timestamp {
  return Timestamp.fromMillis(time.toMillis() + dayCount * MS_PER_DAY);
}
