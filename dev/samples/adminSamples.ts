import type { AccountStatus } from '../../domain/model/user';
import { createMember, patchUser } from '../seed/factories';
import {
  buildSampleFeedback,
  buildSampleIdCheck,
  buildSampleReport,
  type SampleContext,
} from './arrange';
import type { Samples } from './Samples';

async function prepareMemberDecision({ server, other }: SampleContext, status: AccountStatus) {
  const { revision } = await patchUser(server, other.id, { status });
  return { memberId: other.id, revision, note: 'Checked.' };
}

async function addIdCheck({ other }: SampleContext): Promise<string> {
  const idCheck = buildSampleIdCheck(other);
  await other.call('submitIdCheck', idCheck);
  return idCheck.idCheckId;
}

async function addReport({ server, other }: SampleContext): Promise<string> {
  const reporter = await createMember(server);
  const report = buildSampleReport(other.id);
  await reporter.call('createReport', report);
  return report.reportId;
}

async function addFeedback({ other }: SampleContext): Promise<string> {
  const feedback = buildSampleFeedback();
  await other.call('createFeedback', feedback);
  return feedback.feedbackId;
}

export const ADMIN_READ_SAMPLES = {
  getQueueCounts: () => ({}),
  listPendingProfiles: async (context) => {
    await prepareMemberDecision(context, 'pending');
    return { cursor: null };
  },
  listIdChecks: async (context) => {
    await addIdCheck(context);
    return { cursor: null };
  },
  listReports: async (context) => {
    await addReport(context);
    return { cursor: null };
  },
  listOpenFeedback: async (context) => {
    await addFeedback(context);
    return { cursor: null };
  },
  searchMembers: () => ({ query: 'alex', cursor: null }),
  getMember: ({ other }) => ({ memberId: other.id }),
  listAdminActions: async (context) => {
    await context.caller.call('approveProfile', await prepareMemberDecision(context, 'pending'));
    return { cursor: null };
  },
} satisfies Partial<Samples>;

export const ADMIN_WRITE_SAMPLES = {
  approveProfile: (context) => prepareMemberDecision(context, 'pending'),
  rejectProfile: (context) => prepareMemberDecision(context, 'pending'),
  suspendMember: (context) => prepareMemberDecision(context, 'approved'),
  restoreMember: (context) => prepareMemberDecision(context, 'suspended'),
  correctProfile: async (context) => ({
    ...(await prepareMemberDecision(context, 'approved')),
    birthDate: '1990-01-31',
    gender: 'male',
  }),
  decideIdCheck: async (context) => {
    const idCheckId = await addIdCheck(context);
    const { revision } = await context.caller.call('getMember', { memberId: context.other.id });
    return { idCheckId, revision, decision: 'verified', note: 'Checked.' };
  },
  resolveReport: async (context) => ({
    reportId: await addReport(context),
    resolution: 'dismiss',
    note: 'Checked.',
  }),
  closeFeedback: async (context) => ({
    feedbackId: await addFeedback(context),
    answer: 'Thank you!',
    note: 'Checked.',
  }),
} satisfies Partial<Samples>;
