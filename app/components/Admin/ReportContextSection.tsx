import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReportView } from '../../../domain/contract/admin';
import { formatDate } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Notice } from '../Common/Notice';

type ReportContextSectionProps = { report: ReportView };

/** The reporter's note, and the other reports on the same person. */
export function ReportContextSection({ report }: ReportContextSectionProps) {
  const { t } = useTranslation();
  const reporterName = report.reporter?.displayName ?? t('admin.log.deletedMember');
  const historyLines = report.otherReports.map(({ reason, status, createdAt }) =>
    t('admin.reports.otherReport', {
      date: formatDate(createdAt),
      reason: t(`safety.reasons.${reason}`),
      status: t(`admin.reports.statuses.${status}`),
    }),
  );

  return (
    <>
      <View>
        <AppText variant="caption" color="hint">
          {t('admin.reports.reportedBy', { name: reporterName })}
        </AppText>
        {report.note !== '' && <AppText variant="detail">{report.note}</AppText>}
      </View>
      {report.otherReportCount > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={t('admin.reports.otherReports', { count: report.otherReportCount })}
          message={historyLines.join('\n')}
        />
      )}
    </>
  );
}
