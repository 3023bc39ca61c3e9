import { tz } from '@date-fns/tz';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { startOfYear } from 'date-fns/startOfYear';
import { AggregateField, Timestamp, type Query } from 'firebase-admin/firestore';

import type { PointTotals } from '../../../domain/contract/points';
import type { PointEntryDocument } from '../../../domain/model/points';
import type { MemberContext } from '../core/context';
import { getPointEntries } from './ledger';

export async function getPointTotals({ db, caller, now }: MemberContext): Promise<PointTotals> {
  const entries = getPointEntries(db).where('userId', '==', caller.id);
  const localNow = tz(caller.timeZone)(now.toDate());
  const sumAmountsSince = (start: Date) =>
    sumAmounts(entries.where('createdAt', '>=', Timestamp.fromDate(start)));

  const [total, year, quarter, month] = await Promise.all([
    sumAmounts(entries),
    sumAmountsSince(startOfYear(localNow)),
    sumAmountsSince(startOfQuarter(localNow)),
    sumAmountsSince(startOfMonth(localNow)),
  ]);
  return { total, year, quarter, month };
}

async function sumAmounts(query: Query<PointEntryDocument>): Promise<number> {
  const snapshot = await query.aggregate({ sum: AggregateField.sum('amount') }).get();
  return snapshot.data().sum;
}
