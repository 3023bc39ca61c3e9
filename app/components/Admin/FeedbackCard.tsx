import { useTranslation } from 'react-i18next';

import type { AdminFeedbackView } from '../../../domain/contract/admin';
import { listFeedbackDecisions } from '../../controllers/admin/decisions';
import { getMemberName } from './adminLabels';
import { CaseCard, type DecisionProps } from './CaseCard';
import { Quote } from './Quote';

type FeedbackCardProps = DecisionProps & { feedback: AdminFeedbackView };

const KIND_STYLES = {
  bug: { icon: 'bug', tone: 'danger' },
  idea: { icon: 'bulb', tone: 'warning' },
  support: { icon: 'help-buoy', tone: 'info' },
} as const;

export function FeedbackCard({ feedback, onDecide }: FeedbackCardProps) {
  const { t } = useTranslation();
  return (
    <CaseCard
      label={t('admin.feedback.card', { name: getMemberName(feedback.member) })}
      chip={{ ...KIND_STYLES[feedback.kind], label: t(`feedback.kinds.${feedback.kind}`) }}
      time={feedback.createdAt}
      member={feedback.member}
      decisions={listFeedbackDecisions(feedback)}
      onDecide={onDecide}
    >
      <Quote text={feedback.text} />
    </CaseCard>
  );
}
