import { useTranslation } from 'react-i18next';

import type { QueueCounts } from '../../../domain/contract/admin';
import { usePagedQuery } from '../../hooks/api/usePagedQuery';
import { EmptyState } from '../Common/EmptyState';
import { QueryList } from '../Common/QueryList';
import { SkeletonCards } from '../Common/SkeletonCards';
import { ApprovalCard } from './ApprovalCard';
import type { DecisionProps } from './CaseCard';
import { FeedbackCard } from './FeedbackCard';
import { IdCheckCard } from './IdCheckCard';
import { ReportCard } from './ReportCard';

type QueueListProps = DecisionProps & { queue: keyof QueueCounts };

const QUEUE_OPERATIONS = {
  profiles: 'listPendingProfiles',
  idChecks: 'listIdChecks',
  reports: 'listReports',
  feedback: 'listOpenFeedback',
} as const;

export function QueueList({ queue, onDecide }: QueueListProps) {
  const { t } = useTranslation();
  const { query, items } = usePagedQuery(QUEUE_OPERATIONS[queue], {}, { staleTime: 0 });

  function renderCard(item: (typeof items)[number]) {
    if ('docKey' in item) return <IdCheckCard idCheck={item} onDecide={onDecide} />;
    if ('evidence' in item) return <ReportCard report={item} onDecide={onDecide} />;
    if ('answer' in item) return <FeedbackCard feedback={item} onDecide={onDecide} />;
    return <ApprovalCard member={item} onDecide={onDecide} />;
  }

  return (
    <QueryList
      query={query}
      items={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderCard(item)}
      skeleton={<SkeletonCards />}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t(`admin.empty.${queue}.title`)}
          message={t(`admin.empty.${queue}.message`)}
        />
      }
    />
  );
}
