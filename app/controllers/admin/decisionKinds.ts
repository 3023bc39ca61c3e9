import { TEXT_LIMITS } from '../../../domain/limits';
import type { Tone } from '../../constants/theme';

/** The member reads a `reason` and an `answer`. An `internal` note appears only in the log. */
export const NOTE_KINDS = {
  internal: { isRequired: false, limit: TEXT_LIMITS.adminNote },
  reason: { isRequired: true, limit: TEXT_LIMITS.adminNote },
  answer: { isRequired: true, limit: TEXT_LIMITS.feedback },
};

export const DECISION_KINDS = {
  approveProfile: { tone: 'success', noteKind: 'internal' },
  rejectProfile: { tone: 'danger', noteKind: 'reason' },
  verifyIdCheck: { tone: 'success', noteKind: 'internal' },
  rejectIdCheck: { tone: 'danger', noteKind: 'internal' },
  dismissReport: { tone: 'neutral', noteKind: 'internal' },
  upholdReport: { tone: 'warning', noteKind: 'internal' },
  removeContent: { tone: 'warning', noteKind: 'internal' },
  removeProfileContent: { tone: 'warning', noteKind: 'internal' },
  suspendMember: { tone: 'danger', noteKind: 'internal' },
  suspendDeletedMember: { tone: 'danger', noteKind: 'internal' },
  restoreMember: { tone: 'success', noteKind: 'internal' },
  answerFeedback: { tone: 'brand', noteKind: 'answer' },
  closeFeedback: { tone: 'neutral', noteKind: 'internal' },
} as const satisfies Record<string, { tone: Tone; noteKind: keyof typeof NOTE_KINDS }>;

export type DecisionKind = keyof typeof DECISION_KINDS;

/** These hide or restore content, which outdates the admin's own wall and Discover results. */
export const VISIBILITY_DECISIONS: DecisionKind[] = [
  'removeContent',
  'removeProfileContent',
  'suspendMember',
  'suspendDeletedMember',
  'restoreMember',
];
