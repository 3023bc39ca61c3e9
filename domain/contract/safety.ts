import { z } from 'zod';

import { encodeIssue } from '../errors';
import { TEXT_LIMITS } from '../limits';
import {
  createMediaKeySchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  pageRequestSchema,
} from '../schemas/fields';
import { FEEDBACK_KINDS, REPORT_REASONS, type FeedbackKind } from '../vocabulary';
import { declareOutput, type Contract } from './operation';
import type { EpochMs, Page } from './views';

const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('user'), memberId: idSchema }),
  z.object({ type: z.literal('post'), postId: idSchema }),
  z.object({ type: z.literal('comment'), postId: idSchema, commentId: idSchema }),
  z.object({ type: z.literal('message'), memberId: idSchema, messageId: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, encodeIssue('required')),
  note: createTextSchema(TEXT_LIMITS.reportNote),
});

export const feedbackFieldsSchema = z.object({
  kind: z.enum(FEEDBACK_KINDS),
  text: createRequiredTextSchema(TEXT_LIMITS.feedback),
});

export interface FeedbackView {
  id: string;
  kind: FeedbackKind;
  text: string;
  status: 'open' | 'closed';
  answer: string | null;
  createdAt: EpochMs;
}

export const safetyContract = {
  /** A report on a member also copies the note of their connection request to the caller. */
  createReport: {
    input: reportFieldsSchema.extend({ reportId: idSchema, target: reportTargetSchema }),
    output: declareOutput(),
  },
  submitIdCheck: {
    input: z.object({
      idCheckId: idSchema,
      docKey: createMediaKeySchema('id'),
      selfieKey: createMediaKeySchema('id'),
    }),
    output: declareOutput(),
  },
  createFeedback: {
    input: feedbackFieldsSchema.extend({ feedbackId: idSchema }),
    output: declareOutput(),
    allowsUnapproved: true,
  },
  listOwnFeedback: {
    input: pageRequestSchema,
    output: declareOutput<Page<FeedbackView>>(),
    allowsUnapproved: true,
  },
  exportData: {
    input: z.object({}),
    output: declareOutput<Record<string, unknown>>(),
    allowsUnapproved: true,
  },
  deleteAccount: { input: z.object({}), output: declareOutput(), allowsUnapproved: true },
} satisfies Contract;
