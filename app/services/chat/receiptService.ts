import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  where,
  type DocumentSnapshot,
  type Unsubscribe,
  type WithFieldValue,
} from 'firebase/firestore';

import type { ReceiptDocument } from '../../../domain/model/chat';
import { toEpochMicros, type EpochMicros } from '../../../domain/model/timestamp';
import type { Receipt } from '../../utils/chat/types';
import { isPermissionDenied } from '../firebase/isPermissionDenied';
import { getConversationReference, toTimestamp, type ChatContext } from './conversationService';

/** Uses a query, because a listener on a missing document can miss its creation. */
export function listenToPartnerReceipt(
  context: ChatContext,
  onReceipt: (receipt: Receipt) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  return onSnapshot(
    query(getReceiptsReference(context), where(documentId(), '==', context.partnerId)),
    ({ docs: [snapshot] }) => {
      // After an offline cold start, Firestore reports every query as empty.
      if (snapshot) onReceipt(toReceipt(snapshot));
    },
    onError,
  );
}

export async function fetchOwnReceipt(context: ChatContext): Promise<Receipt> {
  return toReceipt(await getDocFromServer(getOwnReceiptReference(context)));
}

export function writeDeliveredMark(context: ChatContext, sentAt: EpochMicros): Promise<void> {
  return advanceOwnReceipt(context, 'deliveredUpTo', sentAt);
}

export function writeSeenMark(context: ChatContext, sentAt: EpochMicros): Promise<void> {
  return advanceOwnReceipt(context, 'seenUpTo', sentAt, { seenAt: serverTimestamp() });
}

/** Rejects unless the stored `mark` has reached `sentAt`, so that the caller retries. */
async function advanceOwnReceipt(
  context: ChatContext,
  mark: keyof Receipt,
  sentAt: EpochMicros,
  extraFields: WithFieldValue<ReceiptDocument> = {},
): Promise<void> {
  const fields = { ...extraFields, [mark]: toTimestamp(sentAt) };
  try {
    await setDoc(getOwnReceiptReference(context), fields, { merge: true });
  } catch (error) {
    if (!isPermissionDenied(error)) throw error;
    // The rules also deny the write when another device of the member is further ahead.
    if ((await fetchOwnReceipt(context))[mark] < sentAt) throw error;
  }
}

function getReceiptsReference(context: ChatContext) {
  return collection(getConversationReference(context), 'receipts');
}

function getOwnReceiptReference(context: ChatContext) {
  return doc(getReceiptsReference(context), context.userId);
}

function toReceipt(snapshot: DocumentSnapshot): Receipt {
  const { deliveredUpTo, seenUpTo }: ReceiptDocument = snapshot.data() ?? {};
  return {
    deliveredUpTo: deliveredUpTo ? toEpochMicros(deliveredUpTo) : 0,
    seenUpTo: seenUpTo ? toEpochMicros(seenUpTo) : 0,
  };
}
