import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type { ReportEvidence, ReportStatus } from '../../../domain/contract/admin';
import type { FeedbackView, ReportTarget } from '../../../domain/contract/safety';
import type { ReportReason } from '../../../domain/vocabulary';
import { getCollection } from '../core/firestore';

export type StoredReportTarget =
  | Exclude<ReportTarget, { type: 'message' }>
  | { type: 'message'; conversationId: string; messageId: string };

/** `reports/{reportId}` */
export interface ReportDocument {
  id: string;
  /** Null after the reporter's account is erased. */
  reporterId: string | null;
  reportedId: string;
  target: StoredReportTarget;
  reason: ReportReason;
  note: string;
  evidence: ReportEvidence;
  status: ReportStatus;
  createdAt: Timestamp;
  /** When the daily job empties `evidence`. Null while the report is open, and after the purge. */
  purgeAt: Timestamp | null;
}

/** `idChecks/{idCheckId}` */
export interface IdCheckDocument {
  id: string;
  userId: string;
  docKey: string;
  selfieKey: string;
  status: 'pending' | 'verified' | 'rejected';
  reviewerId: string | null;
  createdAt: Timestamp;
  decidedAt: Timestamp | null;
  /** When the daily job removes both images. Null before the decision, and after the purge. */
  purgeAt: Timestamp | null;
}

/** `feedback/{feedbackId}` */
export interface FeedbackDocument extends Omit<FeedbackView, 'createdAt'> {
  userId: string;
  /** True from storing `answer` until the mail server accepts it. */
  hasUnsentAnswer: boolean;
  createdAt: Timestamp;
}

export const getReports = (db: Firestore) => getCollection<ReportDocument>(db, 'reports');
export const getIdChecks = (db: Firestore) => getCollection<IdCheckDocument>(db, 'idChecks');
export const getFeedback = (db: Firestore) => getCollection<FeedbackDocument>(db, 'feedback');

export const queryOpenReports = (db: Firestore) => getReports(db).where('status', '==', 'open');
