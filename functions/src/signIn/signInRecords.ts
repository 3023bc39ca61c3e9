import type { Timestamp, Transaction } from 'firebase-admin/firestore';

import type { EpochMs } from '../../../domain/contract/views';
import type { ServerContext } from '../core/context';
import { getCollection, readDocument } from '../core/firestore';
import { computeKeyedHash } from '../core/hashing';
import { addDaysToTimestamp } from '../core/time';

export interface IssuedCode {
  hash: string;
  issuedAt: EpochMs;
  failureCount: number;
  /** Set when the code is accepted. */
  redemption: { attemptId: string | null } | null;
}

export interface SignInRecord {
  code: IssuedCode | null;
  mailTimes: EpochMs[];
  /** When the address's failure budget is full again. Each failure adds one refill interval. */
  failureBudgetFullAt: EpochMs;
}

/** `signInRecords/{hash of the address}`, deleted by a TTL policy on `expiresAt`. */
type SignInRecordDocument = SignInRecord & { expiresAt: Timestamp };

/** Longer than an empty failure budget takes to refill. */
const RECORD_TTL_DAYS = 1;

const EMPTY_RECORD: SignInRecord = { code: null, mailTimes: [], failureBudgetFullAt: 0 };

export function getSignInRecordReference(server: ServerContext, email: string) {
  const records = getCollection<SignInRecordDocument>(server.db, 'signInRecords');
  return records.doc(computeKeyedHash(server, 'signIn', email));
}

/** TTL deletion can lag by a day, so an expired document is treated as missing. */
export async function readSignInRecord(
  server: ServerContext,
  transaction: Transaction,
  email: string,
): Promise<SignInRecord> {
  const record = await readDocument(getSignInRecordReference(server, email), transaction);
  return record && record.expiresAt.toMillis() > server.now.toMillis() ? record : EMPTY_RECORD;
}

export function writeSignInRecord(
  server: ServerContext,
  transaction: Transaction,
  email: string,
  record: SignInRecord,
): void {
  const expiresAt = addDaysToTimestamp(server.now, RECORD_TTL_DAYS);
  transaction.set(getSignInRecordReference(server, email), { ...record, expiresAt });
}

export function hashCode(server: ServerContext, email: string, code: string): string {
  return computeKeyedHash(server, 'code', email, code);
}
