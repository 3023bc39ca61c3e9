import { timingSafeEqual } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Output, ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import { findOrCreateAccount } from '../accounts/findOrCreateAccount';
import { bindReferrer, resolveReferrerId } from '../accounts/referrals';
import type { ServerContext } from '../core/context';
import { addFailure, assertAttemptAllowed, isCodeExpired } from './signInLimits';
import { hashCode, readSignInRecord, writeSignInRecord, type IssuedCode } from './signInRecords';
import { syncAuthRecord } from './authRecords';

type RedemptionResult = { isAccepted: false } | { isAccepted: true; referrerId: string | null };

export async function verifyCode(
  server: ServerContext,
  input: ParsedInput<'verifyCode'>,
): Promise<Output<'verifyCode'>> {
  const { db, auth } = server;
  const result = await db.runTransaction((transaction) => redeemCode(server, transaction, input));
  // Thrown after the commit: throwing inside the transaction would roll back the failure count.
  if (!result.isAccepted) throw new OperationError('wrongCode');

  const user = await findOrCreateAccount(server, input.email);
  if (result.referrerId) await bindReferrer(server, user.id, result.referrerId);
  await syncAuthRecord(server, user);
  // A claim inside the custom token would override every later `setCustomUserClaims`.
  return { token: await auth.createCustomToken(user.id) };
}

async function redeemCode(
  server: ServerContext,
  transaction: Transaction,
  input: ParsedInput<'verifyCode'>,
): Promise<RedemptionResult> {
  const { email, attemptId } = input;
  const now = server.now.toMillis();
  const record = await readSignInRecord(server, transaction, email);
  const { code } = record;
  // A guess that cannot succeed is not counted, so it cannot lock the address's owner out.
  if (!code || isCodeExpired(code, now) || !isRedeemableBy(code, attemptId)) {
    return { isAccepted: false };
  }

  assertAttemptAllowed(record, code, now);
  const submittedHash = hashCode(server, email, input.code);
  if (!timingSafeEqual(Buffer.from(submittedHash), Buffer.from(code.hash))) {
    writeSignInRecord(server, transaction, email, addFailure(record, code, now));
    return { isAccepted: false };
  }

  // A refused referral code throws before the write, which leaves the mailed code unused.
  const referrerId = await resolveReferrerId(server, transaction, input);
  const redeemedCode = { ...code, redemption: { attemptId } };
  writeSignInRecord(server, transaction, email, { ...record, code: redeemedCode });
  return { isAccepted: true, referrerId };
}

function isRedeemableBy({ redemption }: IssuedCode, attemptId: string | null): boolean {
  return redemption === null || (attemptId !== null && redemption.attemptId === attemptId);
}
