import { millisecondsInHour, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';

import type { EpochMs } from '../../../domain/contract/views';
import { OperationError, type ErrorReason } from '../../../domain/errors';
import type { IssuedCode, SignInRecord } from './signInRecords';

export const CODE_LIFETIME_MINUTES = 10;
export const RESEND_DELAY_SECONDS = 60;
export const MAILS_PER_HOUR_PER_ADDRESS = 5;
const MAX_FAILURES_PER_CODE = 5;
const MAX_FAILURES_PER_ADDRESS = 10;
const FAILURE_REFILL_INTERVAL_MS = millisecondsInHour;

export function isCodeExpired(code: IssuedCode, now: EpochMs): boolean {
  return now >= code.issuedAt + CODE_LIFETIME_MINUTES * millisecondsInMinute;
}

/** A redeemed code imposes no delay, so signing in again on a second device needs no wait. */
export function assertResendAllowed({ code }: SignInRecord, now: EpochMs): void {
  if (!code || code.redemption) return;
  const resendAt = code.issuedAt + RESEND_DELAY_SECONDS * millisecondsInSecond;
  assertTimeReached(resendAt, now, 'resendTooSoon');
}

/** Returns the past hour's `mailTimes` plus `now`. Throws if that would exceed `hourlyLimit`. */
export function appendMailTime(mailTimes: EpochMs[], now: EpochMs, hourlyLimit: number): EpochMs[] {
  const recentTimes = mailTimes.filter((time) => time > now - millisecondsInHour);
  if (recentTimes.length >= hourlyLimit) {
    assertTimeReached(Math.min(...recentTimes) + millisecondsInHour, now, 'tooManyAttempts');
  }
  return [...recentTimes, now];
}

/** `retryAfterSeconds` is absent from the error if only the code is exhausted: a resend helps. */
export function assertAttemptAllowed(record: SignInRecord, code: IssuedCode, now: EpochMs): void {
  const nextAttemptAt =
    record.failureBudgetFullAt - (MAX_FAILURES_PER_ADDRESS - 1) * FAILURE_REFILL_INTERVAL_MS;
  assertTimeReached(nextAttemptAt, now, 'tooManyAttempts');
  if (code.failureCount >= MAX_FAILURES_PER_CODE) {
    throw new OperationError('tooManyAttempts', { limit: MAX_FAILURES_PER_CODE });
  }
}

export function addFailure(record: SignInRecord, code: IssuedCode, now: EpochMs): SignInRecord {
  return {
    ...record,
    code: { ...code, failureCount: code.failureCount + 1 },
    failureBudgetFullAt: Math.max(record.failureBudgetFullAt, now) + FAILURE_REFILL_INTERVAL_MS,
  };
}

function assertTimeReached(allowedAt: EpochMs, now: EpochMs, reason: ErrorReason): void {
  if (now >= allowedAt) return;
  const retryAfterSeconds = Math.ceil((allowedAt - now) / millisecondsInSecond);
  throw new OperationError(reason, { retryAfterSeconds });
}
