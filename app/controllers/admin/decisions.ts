import type { Input } from '../../../domain/contract';
import type {
  AdminFeedbackView,
  AdminMemberView,
  IdCheckView,
  ReportView,
} from '../../../domain/contract/admin';
import { isContentLive } from '../../../domain/reports';
import { callOperation } from '../../services/apiService';
import type { DecisionKind } from './decisionKinds';

/** It captures the state on screen, so a refresh behind the open sheet cannot change its target. */
export interface Decision {
  kind: DecisionKind;
  /** The id of the member, ID check, report or message. */
  caseId: string;
  /** Null for a deleted account. */
  member: AdminMemberView | null;
  /** Text that the admin needs in view while writing the note. */
  quote?: string;
  submit: (note: string) => Promise<unknown>;
}

export function createMemberDecision(
  kind: 'approveProfile' | 'rejectProfile' | 'suspendMember' | 'restoreMember',
  member: AdminMemberView,
): Decision {
  const { id: memberId, revision } = member;
  const submit = (note: string) => callOperation(kind, { memberId, revision, note });
  return { kind, caseId: memberId, member, submit };
}

export function listIdCheckDecisions({ id, member }: IdCheckView): Decision[] {
  const createDecision = (kind: DecisionKind, decision: 'verified' | 'rejected'): Decision => ({
    kind,
    caseId: id,
    member,
    submit: (note) =>
      callOperation('decideIdCheck', { idCheckId: id, revision: member.revision, decision, note }),
  });
  return [createDecision('rejectIdCheck', 'rejected'), createDecision('verifyIdCheck', 'verified')];
}

export function listReportDecisions(report: ReportView): Decision[] {
  const { id, reportedMember: member } = report;
  const createDecision = (
    kind: DecisionKind,
    resolution: Input<'resolveReport'>['resolution'],
  ): Decision => ({
    kind,
    caseId: id,
    member,
    submit: (note) => callOperation('resolveReport', { reportId: id, resolution, note }),
  });

  const dismissal = createDecision('dismissReport', 'dismiss');
  if (!member) return [dismissal, createDecision('suspendDeletedMember', 'suspendMember')];
  const removal = createDecision(getRemovalKind(report), 'removeContent');
  if (member.status === 'suspended') return [dismissal, removal];
  return [dismissal, removal, createDecision('suspendMember', 'suspendMember')];
}

function getRemovalKind({ contentState, targetType }: ReportView): DecisionKind {
  if (!isContentLive(contentState)) return 'upholdReport';
  return targetType === 'user' ? 'removeProfileContent' : 'removeContent';
}

export function listFeedbackDecisions({ id, member, text }: AdminFeedbackView): Decision[] {
  const closeFeedback = (answer: string, note: string) =>
    callOperation('closeFeedback', { feedbackId: id, answer, note });
  const details = { caseId: id, member, quote: text };
  return [
    { ...details, kind: 'closeFeedback', submit: (note) => closeFeedback('', note) },
    { ...details, kind: 'answerFeedback', submit: (answer) => closeFeedback(answer, '') },
  ];
}
