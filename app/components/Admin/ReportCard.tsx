import { useTranslation } from 'react-i18next';

import type { ReportView } from '../../../domain/contract/admin';
import { listReportDecisions } from '../../controllers/admin/decisions';
import { getMemberName } from './adminLabels';
import { CaseCard, type DecisionProps } from './CaseCard';
import { ReportContextSection } from './ReportContextSection';
import { ReportEvidenceSection } from './ReportEvidenceSection';

type ReportCardProps = DecisionProps & { report: ReportView };

export function ReportCard({ report, onDecide }: ReportCardProps) {
  const { t } = useTranslation();
  return (
    <CaseCard
      label={t('admin.reports.card', { name: getMemberName(report.reportedMember) })}
      chip={{ label: t(`safety.reasons.${report.reason}`), icon: 'flag', tone: 'danger' }}
      time={report.createdAt}
      member={report.reportedMember}
      decisions={listReportDecisions(report)}
      onDecide={onDecide}
    >
      <ReportEvidenceSection report={report} />
      <ReportContextSection report={report} />
    </CaseCard>
  );
}
