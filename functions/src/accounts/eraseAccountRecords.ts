import type { UserDocument } from '../../../domain/model/user';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getSignInRecordReference } from '../signIn/signInRecords';
import { getEmailPointer, getReferralCodes } from './collections';
import { getMailboxReference, readMailbox } from './mailboxes';

/** Erases a deleted user's pointers and sign-in record. It is idempotent. */
export function eraseAccountRecords(
  server: ServerContext,
  user: Pick<UserDocument, 'id' | 'email' | 'referralCode'>,
): Promise<void> {
  const emailReference = getEmailPointer(server, user.email);
  const codeReference = getReferralCodes(server.db).doc(user.referralCode);

  return server.db.runTransaction(async (transaction) => {
    const emailPointer = await readDocument(emailReference, transaction);
    const codePointer = await readDocument(codeReference, transaction);
    const mailbox = await readMailbox(server, transaction, user.email);

    // The address points to another user id if its owner has signed up again.
    if (emailPointer?.userId === user.id) {
      transaction.delete(emailReference);
      transaction.delete(getSignInRecordReference(server, user.email));
    }
    if (codePointer?.userId === user.id) transaction.delete(codeReference);
    if (!mailbox.isSuspended && !mailbox.hasPaidReferral) {
      transaction.delete(getMailboxReference(server, user.email));
    }
  });
}
