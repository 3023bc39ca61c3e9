import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import type { UserDocument } from '../model/user';
import {
  createRequiredTextSchema,
  createTextSchema,
  daySchema,
  idSchema,
  pageRequestSchema,
} from '../schemas/fields';
import { GENDERS, type ReportReason } from '../vocabulary';
import { declareOutput, type Contract } from './operation';
import type { FeedbackView, ReportTarget } from './safety';
import type { EpochMs, MemberSummary, Page } from './views';

export interface QueueCounts {
  profiles: number;
  idChecks: number;
  reports: number;
  feedback: number;
}

export interface AdminMemberView extends Pick<
  UserDocument,
  'id' | 'email' | 'role' | 'status' | 'profile' | 'verification' | 'rejectReason' | 'revision'
> {
  referrer: MemberSummary | null;
  createdAt: EpochMs;
  submittedAt: EpochMs | null;
}

export interface IdCheckView {
  id: string;
  member: AdminMemberView;
  docKey: string;
  selfieKey: string;
  createdAt: EpochMs;
}

export type ReportStatus = 'open' | 'actioned' | 'dismissed';
export type ContentState = 'unchanged' | 'changed' | 'deletedByAuthor' | 'removedByAdmin';

/** A copy of the content at the time of the report. For a member, their bio and photos. */
export interface ReportEvidence {
  /** The author's name at that time. */
  displayName: string;
  text: string;
  imageKeys: string[];
  /** The post that a reported message shares. It is not copied, as it may have another author. */
  sharedPostId: string | null;
  /** The note of the reported member's connection request to the reporter, or empty. */
  requestNote: string;
}

export interface ReportView {
  id: string;
  targetType: ReportTarget['type'];
  reason: ReportReason;
  note: string;
  evidence: ReportEvidence;
  contentState: ContentState;
  /** Null, like `reportedMember`, after that account is deleted. */
  reporter: MemberSummary | null;
  reportedMember: AdminMemberView | null;
  /** The most recent other reports on `reportedMember`, newest first. */
  otherReports: { id: string; reason: ReportReason; status: ReportStatus; createdAt: EpochMs }[];
  otherReportCount: number;
  createdAt: EpochMs;
}

export type AdminFeedbackView = FeedbackView & { member: AdminMemberView };

export type AdminActionName =
  | 'approveProfile'
  | 'rejectProfile'
  | 'verifyIdCheck'
  | 'rejectIdCheck'
  | 'dismissReport'
  | 'upholdReport'
  | 'removeContent'
  | 'suspendMember'
  | 'restoreMember'
  | 'correctProfile'
  | 'answerFeedback'
  | 'closeFeedback'
  | 'grantAdmin'
  | 'revokeAdmin';

export type AdminTargetType = ReportTarget['type'] | 'idCheck' | 'report' | 'feedback';

export interface AdminActionView {
  id: string;
  action: AdminActionName;
  targetType: AdminTargetType;
  /** `operator` stands for the role script. Null, like `subject`, for a deleted account. */
  admin: MemberSummary | 'operator' | null;
  /** The member whom the target belongs to. */
  subject: MemberSummary | null;
  note: string;
  createdAt: EpochMs;
}

/** The maximum length of an e-mail address. */
export const MAX_MEMBER_QUERY_LENGTH = 254;

const decisionSchema = z.object({ note: createTextSchema(TEXT_LIMITS.adminNote) });
const revisionSchema = z.int().min(0);
const memberDecisionSchema = decisionSchema.extend({
  memberId: idSchema,
  revision: revisionSchema,
});

/** Queues are oldest first. A decision on an outdated state fails with `staleState`. */
export const adminContract = {
  getQueueCounts: { input: z.object({}), output: declareOutput<QueueCounts>() },

  listPendingProfiles: {
    input: pageRequestSchema,
    output: declareOutput<Page<AdminMemberView>>(),
  },
  approveProfile: { input: memberDecisionSchema, output: declareOutput() },
  /** `note` is shown to the member as the reason. */
  rejectProfile: {
    input: memberDecisionSchema.extend({ note: createRequiredTextSchema(TEXT_LIMITS.adminNote) }),
    output: declareOutput(),
  },

  listIdChecks: { input: pageRequestSchema, output: declareOutput<Page<IdCheckView>>() },
  /** `revision` is the member's, so a name changed during the review is not verified. */
  decideIdCheck: {
    input: decisionSchema.extend({
      idCheckId: idSchema,
      revision: revisionSchema,
      decision: z.enum(['verified', 'rejected']),
    }),
    output: declareOutput(),
  },

  /** Omits reports on the caller, which would name the reporter. */
  listReports: { input: pageRequestSchema, output: declareOutput<Page<ReportView>>() },
  resolveReport: {
    input: decisionSchema.extend({
      reportId: idSchema,
      resolution: z.enum(['dismiss', 'removeContent', 'suspendMember']),
    }),
    output: declareOutput(),
  },

  listOpenFeedback: { input: pageRequestSchema, output: declareOutput<Page<AdminFeedbackView>>() },
  /** Mails `answer` to the member unless it is empty. */
  closeFeedback: {
    input: decisionSchema.extend({
      feedbackId: idSchema,
      answer: createTextSchema(TEXT_LIMITS.feedback),
    }),
    output: declareOutput(),
  },

  /** Matches word prefixes of a name or an address. An empty `query` lists the newest members. */
  searchMembers: {
    input: pageRequestSchema.extend({ query: createTextSchema(MAX_MEMBER_QUERY_LENGTH) }),
    output: declareOutput<Page<AdminMemberView>>(),
  },
  getMember: { input: z.object({ memberId: idSchema }), output: declareOutput<AdminMemberView>() },
  suspendMember: { input: memberDecisionSchema, output: declareOutput() },
  restoreMember: { input: memberDecisionSchema, output: declareOutput() },
  correctProfile: {
    input: memberDecisionSchema.extend({ birthDate: daySchema, gender: z.enum(GENDERS) }),
    output: declareOutput(),
  },

  listAdminActions: { input: pageRequestSchema, output: declareOutput<Page<AdminActionView>>() },
} satisfies Contract;
