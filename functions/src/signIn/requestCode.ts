import { randomInt } from 'node:crypto';

import { error as logError } from 'firebase-functions/logger';

import type { Output, ParsedInput } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/signInCodes';
import type { ServerContext } from '../core/context';
import { translate } from '../locales/translate';
import { consumeIpMailQuota } from './ipMailQuota';
import {
  appendMailTime,
  assertResendAllowed,
  CODE_LIFETIME_MINUTES,
  MAILS_PER_HOUR_PER_ADDRESS,
  RESEND_DELAY_SECONDS,
} from './signInLimits';
import { hashCode, readSignInRecord, writeSignInRecord, type SignInRecord } from './signInRecords';

/** Never looks up the account, so the result cannot reveal whether one exists. */
export async function requestCode(
  server: ServerContext,
  { email }: ParsedInput<'requestCode'>,
  ipAddress: string,
): Promise<Output<'requestCode'>> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const hash = hashCode(server, email, code);
  const previousRecord = await storeCode(server, email, hash, ipAddress);

  try {
    await sendCodeMail(server, email, code);
  } catch (error) {
    logError('Failed to send a sign-in mail', error);
    await rollBackCode(server, email, hash, previousRecord);
    throw new OperationError('mailFailed');
  }
  return { resendAfterSeconds: RESEND_DELAY_SECONDS };
}

/** Enforces the mail limits, replaces the address's code and returns the previous record. */
function storeCode(
  server: ServerContext,
  email: string,
  hash: string,
  ipAddress: string,
): Promise<SignInRecord> {
  const now = server.now.toMillis();

  return server.db.runTransaction(async (transaction) => {
    const record = await readSignInRecord(server, transaction, email);
    assertResendAllowed(record, now);
    const mailTimes = appendMailTime(record.mailTimes, now, MAILS_PER_HOUR_PER_ADDRESS);
    await consumeIpMailQuota(server, transaction, ipAddress);

    const code = { hash, issuedAt: now, failureCount: 0, redemption: null };
    writeSignInRecord(server, transaction, email, { ...record, code, mailTimes });
    return record;
  });
}

function sendCodeMail(server: ServerContext, email: string, code: string): Promise<void> {
  const { contactEmail } = server.settings;
  const subject = translate('signInMail.subject', { code });
  const body = translate('signInMail.body', { code, contactEmail, minutes: CODE_LIFETIME_MINUTES });
  return server.mail.send(email, subject, body);
}

/** The IP quota is not refunded, so undeliverable addresses cannot be tried without limit. */
function rollBackCode(
  server: ServerContext,
  email: string,
  unsentHash: string,
  { code, mailTimes }: SignInRecord,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const record = await readSignInRecord(server, transaction, email);
    if (record.code?.hash !== unsentHash) return;
    writeSignInRecord(server, transaction, email, { ...record, code, mailTimes });
  });
}
