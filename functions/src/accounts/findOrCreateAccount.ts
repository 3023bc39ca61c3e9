import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { UserDocument } from '../../../domain/model/user';
import {
  REFERRAL_ALPHABET,
  REFERRAL_PREFIX,
  REFERRAL_SUFFIX_LENGTH,
} from '../../../domain/referralCodes';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { buildSearchTerms } from '../members/searchTerms';
import { createActivitySignal } from '../wall/activity/writeActivity';
import { getEmailPointer, getReferralCodes } from './collections';
import { findAccountByEmail } from './findAccount';
import { readMailbox } from './mailboxes';

/** `email` must be normalized. The address of a deleted account gets a new account. */
export function findOrCreateAccount(server: ServerContext, email: string): Promise<UserDocument> {
  const { db, now } = server;

  return db.runTransaction(async (transaction) => {
    const existingUser = await findAccountByEmail(server, email, transaction);
    if (existingUser) return existingUser;

    const mailbox = await readMailbox(server, transaction, email);
    const userReference = getUsers(db).doc();
    const user: UserDocument = {
      id: userReference.id,
      email,
      role: 'member',
      status: mailbox.isSuspended ? 'suspended' : 'pending',
      profile: null,
      searchTerms: buildSearchTerms({ email, profile: null }),
      verification: 'none',
      referralCode: await findUnusedReferralCode(server, transaction),
      referredBy: null,
      rejectReason: null,
      timeZone: 'UTC',
      revision: 0,
      createdAt: now,
      submittedAt: null,
      deletedAt: null,
    };
    transaction.create(userReference, user);
    transaction.create(getReferralCodes(db).doc(user.referralCode), { userId: user.id });
    transaction.set(getEmailPointer(server, email), { userId: user.id });
    createActivitySignal(server, transaction, user.id);
    return user;
  });
}

async function findUnusedReferralCode(
  server: ServerContext,
  transaction: Transaction,
): Promise<string> {
  const characters = Array.from({ length: REFERRAL_SUFFIX_LENGTH }, () =>
    REFERRAL_ALPHABET.charAt(randomInt(REFERRAL_ALPHABET.length)),
  );
  const code = `${REFERRAL_PREFIX}-${characters.join('')}`;
  const owner = await readDocument(getReferralCodes(server.db).doc(code), transaction);
  return owner ? findUnusedReferralCode(server, transaction) : code;
}
