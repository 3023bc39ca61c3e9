import type { adminContract, AdminOperationName, ParsedInput } from '../../../domain/contract';
import type { Handlers } from '../core/handlers';
import { createAuditedHandler, type AuditedHandler } from './auditedHandler';
import { planFeedbackClosure } from './feedbackDecision';
import { planIdCheckDecision } from './idCheckDecision';
import { listAdminActions } from './listAdminActions';
import { listReports } from './listReports';
import {
  planApproval,
  planCorrection,
  planRejection,
  planRestoration,
  planSuspension,
} from './memberDecisions';
import { getMember, searchMembers } from './memberLookup';
import { getQueueCounts, listIdChecks, listOpenFeedback, listPendingProfiles } from './queues';
import { planReportResolution } from './reportDecision';

/** Every operation that is not named as a query compiles only with an audited handler. */
type AdminHandlers = {
  [Name in AdminOperationName]: Name extends `${'get' | 'list' | 'search'}${string}`
    ? Handlers<typeof adminContract>[Name]
    : AuditedHandler<ParsedInput<Name>>;
};

export const adminHandlers: AdminHandlers = {
  getQueueCounts,
  listPendingProfiles,
  listIdChecks,
  listReports,
  listOpenFeedback,
  listAdminActions,
  searchMembers,
  getMember,
  approveProfile: createAuditedHandler('approveProfile', planApproval),
  rejectProfile: createAuditedHandler('rejectProfile', planRejection),
  decideIdCheck: createAuditedHandler('decideIdCheck', planIdCheckDecision),
  resolveReport: createAuditedHandler('resolveReport', planReportResolution),
  closeFeedback: createAuditedHandler('closeFeedback', planFeedbackClosure),
  suspendMember: createAuditedHandler('suspendMember', planSuspension),
  restoreMember: createAuditedHandler('restoreMember', planRestoration),
  correctProfile: createAuditedHandler('correctProfile', planCorrection),
};
