import { useTranslation } from 'react-i18next';

import type { ReportView } from '../../../domain/contract/admin';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { SharedPostCard } from '../Wall/SharedPostCard';
import { EvidencePhotos } from './EvidencePhotos';
import { Quote } from './Quote';

type ReportEvidenceSectionProps = { report: ReportView };

export function ReportEvidenceSection({ report }: ReportEvidenceSectionProps) {
  const { t } = useTranslation();
  const { evidence, contentState, targetType, reportedMember } = report;
  const currentName = reportedMember?.profile?.displayName ?? evidence.displayName;

  return (
    <>
      <Quote label={t(`admin.reports.evidence.${targetType}`)} text={evidence.text}>
        {evidence.text === '' && <AppText color="hint">{t('admin.reports.noText')}</AppText>}
        <EvidencePhotos mediaKeys={evidence.imageKeys} />
        {!!evidence.sharedPostId && <SharedPostCard postId={evidence.sharedPostId} />}
        {contentState !== 'unchanged' && (
          <Chip
            label={t(`admin.reports.contentStates.${contentState}`)}
            icon={contentState === 'changed' ? 'create-outline' : 'trash-outline'}
            tone="warning"
            size="compact"
          />
        )}
      </Quote>
      {currentName !== evidence.displayName && (
        <Quote label={t('admin.reports.formerName')} text={evidence.displayName} />
      )}
      {evidence.requestNote !== '' && (
        <Quote label={t('admin.reports.requestNote')} text={evidence.requestNote} />
      )}
    </>
  );
}
