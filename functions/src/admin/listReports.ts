import type { Output, ParsedInput } from '../../../domain/contract';
import type { ReportView } from '../../../domain/contract/admin';
import type { MemberContext } from '../core/context';
import { countDocuments, readQuery } from '../core/firestore';
import { readPage } from '../core/paging';
import { getReports, queryOpenReports, type ReportDocument } from '../safety/collections';
import { readContentState } from '../safety/reportedContent';
import { readAdminMemberViews, readAdminSummaries } from './adminViews';

const MAX_OTHER_REPORTS = 3;

export function listReports(
  context: MemberContext,
  { cursor }: ParsedInput<'listReports'>,
): Promise<Output<'listReports'>> {
  return readPage({
    query: queryOpenReports(context.db),
    orderBy: 'createdAt',
    direction: 'asc',
    cursor,
    toItems: (reports) => {
      const reportsOnOthers = reports.filter(({ reportedId }) => reportedId !== context.caller.id);
      return toReportViews(context, reportsOnOthers);
    },
  });
}

async function toReportViews(
  context: MemberContext,
  reports: ReportDocument[],
): Promise<ReportView[]> {
  const reporterIds = reports.map((report) => report.reporterId);
  const reportedIds = reports.map((report) => report.reportedId);
  const [reporters, reportedMembers] = await Promise.all([
    readAdminSummaries(context, reporterIds),
    readAdminMemberViews(context, reportedIds),
  ]);

  return Promise.all(
    reports.map(async (report) => ({
      id: report.id,
      targetType: report.target.type,
      reason: report.reason,
      note: report.note,
      evidence: report.evidence,
      contentState: await readContentState(context, report),
      reporter: reporters.get(report.reporterId) ?? null,
      reportedMember: reportedMembers.get(report.reportedId) ?? null,
      ...(await readOtherReports(context, report)),
      createdAt: report.createdAt.toMillis(),
    })),
  );
}

async function readOtherReports(
  { db }: MemberContext,
  report: ReportDocument,
): Promise<Pick<ReportView, 'otherReports' | 'otherReportCount'>> {
  const query = getReports(db).where('reportedId', '==', report.reportedId);
  const [recentReports, reportCount] = await Promise.all([
    readQuery(query.orderBy('createdAt', 'desc').limit(MAX_OTHER_REPORTS + 1)),
    countDocuments(query),
  ]);
  const otherReports = recentReports
    .filter(({ id }) => id !== report.id)
    .slice(0, MAX_OTHER_REPORTS)
    .map(({ id, reason, status, createdAt }) => ({
      id,
      reason,
      status,
      createdAt: createdAt.toMillis(),
    }));
  return { otherReports, otherReportCount: reportCount - 1 };
}
