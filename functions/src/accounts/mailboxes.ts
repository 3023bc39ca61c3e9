import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getCollection, readDocument } from '../core/firestore';
import { computeKeyedHash } from '../core/hashing';

/** `mailboxes/{hash of the mailbox}`. It outlives account deletion and holds no user id. */
interface MailboxDocument {
  hasPaidReferral?: boolean;
  isSuspended?: boolean;
}

const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/** Returns one value for all aliases of a normalized address: `+tags`, and dots at Gmail. */
export function toMailbox(email: string): string {
  const [localPart = '', domain = ''] = email.split('@');
  const untaggedPart = localPart.replace(/\+.*/, '');
  return GMAIL_DOMAINS.includes(domain)
    ? `${untaggedPart.replaceAll('.', '')}@gmail.com`
    : `${untaggedPart}@${domain}`;
}

export function getMailboxReference(server: ServerContext, email: string) {
  const mailboxes = getCollection<MailboxDocument>(server.db, 'mailboxes');
  return mailboxes.doc(computeKeyedHash(server, 'mailbox', toMailbox(email)));
}

export async function readMailbox(
  server: ServerContext,
  transaction: Transaction,
  email: string,
): Promise<MailboxDocument> {
  return (await readDocument(getMailboxReference(server, email), transaction)) ?? {};
}

/** While `isSuspended` is true, a new account for any alias of `email` starts suspended. */
export function recordMailboxSuspension(
  server: ServerContext,
  transaction: Transaction,
  email: string,
  isSuspended: boolean,
): void {
  transaction.set(getMailboxReference(server, email), { isSuspended }, { merge: true });
}

export function recordPaidReferral(
  server: ServerContext,
  transaction: Transaction,
  email: string,
): void {
  transaction.set(getMailboxReference(server, email), { hasPaidReferral: true }, { merge: true });
}
