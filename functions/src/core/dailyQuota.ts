import type { Firestore, Timestamp, Transaction } from 'firebase-admin/firestore';

import { OperationError } from '../../../domain/errors';
import { DAILY_QUOTAS, type DailyQuotaKind } from '../../../domain/limits';
import type { AccountContext } from './context';
import { getCollection, readDocument } from './firestore';
import { addDaysToTimestamp, getCallerToday } from './time';

/** `dailyUsage/{uid}_{day}`, deleted by a TTL policy on `expiresAt`. */
interface DailyUsageDocument extends Partial<Record<DailyQuotaKind, number>> {
  userId: string;
  expiresAt: Timestamp;
}

/** Longer than one calendar day lasts across all time zones. */
const USAGE_TTL_DAYS = 3;

interface DailyQuota {
  usedCount: number;
  /** Adds the increment to the transaction. Call it after the transaction's last read. */
  consume: () => void;
}

export const getDailyUsage = (db: Firestore) => getCollection<DailyUsageDocument>(db, 'dailyUsage');

/** Throws `dailyQuotaReached` if the caller has no `kind` quota left today. */
export async function requireDailyQuota(
  context: AccountContext,
  transaction: Transaction,
  kind: DailyQuotaKind,
): Promise<DailyQuota> {
  const userId = context.caller.id;
  const reference = getDailyUsage(context.db).doc(`${userId}_${getCallerToday(context)}`);
  const usedCount = (await readDocument(reference, transaction))?.[kind] ?? 0;
  const limit = DAILY_QUOTAS[kind];
  if (usedCount >= limit) throw new OperationError('dailyQuotaReached', { limit });

  const expiresAt = addDaysToTimestamp(context.now, USAGE_TTL_DAYS);
  return {
    usedCount,
    consume: () => {
      transaction.set(reference, { userId, expiresAt, [kind]: usedCount + 1 }, { merge: true });
    },
  };
}
