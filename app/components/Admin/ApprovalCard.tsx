import { useTranslation } from 'react-i18next';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { createMemberDecision } from '../../controllers/admin/decisions';
import { getMemberName } from './adminLabels';
import { CaseCard, type DecisionProps } from './CaseCard';
import { ProfileEvidence } from './ProfileEvidence';

type ApprovalCardProps = DecisionProps & { member: AdminMemberView };

export function ApprovalCard({ member, onDecide }: ApprovalCardProps) {
  const { t } = useTranslation();
  return (
    <CaseCard
      label={t('admin.profiles.card', { name: getMemberName(member) })}
      chip={{ label: t('admin.profiles.kind'), icon: 'person-add', tone: 'warning' }}
      time={member.submittedAt ?? member.createdAt}
      member={member}
      decisions={[
        createMemberDecision('rejectProfile', member),
        createMemberDecision('approveProfile', member),
      ]}
      onDecide={onDecide}
    >
      {member.profile && <ProfileEvidence profile={member.profile} />}
    </CaseCard>
  );
}
