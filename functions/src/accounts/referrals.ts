import type { Transaction } from 'firebase-admin/firestore';

import type { Output } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import type { UserDocument } from '../../../domain/model/user';
import { POINT_AMOUNTS } from '../../../domain/points';
import { parseReferralCode } from '../../../domain/referralCodes';
import { isBlank } from '../../../domain/text';
import type { MemberContext, ServerContext } from '../core/context';
import { countDocuments, readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { requireUser, updateUser } from '../members/updateUser';
import { isApprovedMember } from '../members/visibility';
import { addPointEntry, getPointEntries } from '../points/ledger';
import { findAccountByEmail, findAccountByReferralCode } from './findAccount';
import { readMailbox, recordPaidReferral, toMailbox } from './mailboxes';

interface Referral {
  referrerId: string;
  /** False if the newcomer's mailbox has already earned a referrer the bonus. */
  isBonusDue: boolean;
}

/** Returns the id of the code's owner, or null if there is no code or `email` has a profile. */
export async function resolveReferrerId(
  server: ServerContext,
  transaction: Transaction,
  { email, referral }: { email: string; referral: string | null },
): Promise<string | null> {
  if (referral === null || isBlank(referral)) return null;
  const existingUser = await findAccountByEmail(server, email, transaction);
  if (existingUser?.profile) return null;

  const code = parseReferralCode(referral);
  const owner = code ? await findAccountByReferralCode(server, code, transaction) : undefined;
  if (owner && toMailbox(owner.email) === toMailbox(email)) {
    throw new OperationError('ownReferralCode', { field: 'referral' });
  }
  if (!isApprovedMember(owner)) throw new OperationError('referralNotFound', { field: 'referral' });
  return owner.id;
}

export function bindReferrer(
  server: ServerContext,
  userId: string,
  referrerId: string,
): Promise<void> {
  return server.db.runTransaction(async (transaction) => {
    const user = await requireUser(server, transaction, userId);
    if (!user.profile) await updateUser(server, transaction, user, { referredBy: referrerId });
  });
}

/** Returns the referral that approves `user`'s first submission, or null if none is valid. */
export async function readValidReferral(
  server: ServerContext,
  transaction: Transaction,
  user: UserDocument,
): Promise<Referral | null> {
  if (user.profile || !user.referredBy) return null;
  const referrer = await readDocument(getUsers(server.db).doc(user.referredBy), transaction);
  const mailbox = await readMailbox(server, transaction, user.email);
  if (!isApprovedMember(referrer) || mailbox.isSuspended) return null;
  return { referrerId: referrer.id, isBonusDue: !mailbox.hasPaidReferral };
}

export function awardReferralBonus(
  server: ServerContext,
  transaction: Transaction,
  referrerId: string,
  newcomer: UserDocument,
): void {
  recordPaidReferral(server, transaction, newcomer.email);
  addPointEntry(server, transaction, {
    userId: referrerId,
    reason: 'referral',
    amount: POINT_AMOUNTS.referral,
    sourceId: newcomer.id,
    postId: null,
  });
}

/** Counts ledger entries, so aliases and unfinished sign-ups do not inflate `referredCount`. */
export async function getReferralSummary({
  db,
  caller,
}: MemberContext): Promise<Output<'getReferralSummary'>> {
  const entries = getPointEntries(db)
    .where('userId', '==', caller.id)
    .where('reason', '==', 'referral');
  return { referredCount: await countDocuments(entries) };
}
