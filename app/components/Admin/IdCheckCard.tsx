import { useTranslation } from 'react-i18next';

import type { IdCheckView } from '../../../domain/contract/admin';
import { listIdCheckDecisions } from '../../controllers/admin/decisions';
import { getMemberName, listIdentityFacts } from './adminLabels';
import { CaseCard, type DecisionProps } from './CaseCard';
import { EvidencePhotos } from './EvidencePhotos';
import { FactList } from './FactList';

type IdCheckCardProps = DecisionProps & { idCheck: IdCheckView };

export function IdCheckCard({ idCheck, onDecide }: IdCheckCardProps) {
  const { t } = useTranslation();
  const { member, docKey, selfieKey } = idCheck;
  const avatarKeys = member.profile?.photoKeys.slice(0, 1) ?? [];

  return (
    <CaseCard
      label={t('admin.idChecks.card', { name: getMemberName(member) })}
      chip={{ label: t('admin.idChecks.kind'), icon: 'id-card', tone: 'info' }}
      time={idCheck.createdAt}
      member={member}
      decisions={listIdCheckDecisions(idCheck)}
      onDecide={onDecide}
    >
      <EvidencePhotos
        mediaKeys={[docKey, selfieKey, ...avatarKeys]}
        captions={[
          t('admin.idChecks.document'),
          t('admin.idChecks.selfie'),
          t('admin.idChecks.profilePhoto'),
        ]}
      />
      {member.profile && <FactList facts={listIdentityFacts(member.profile)} />}
    </CaseCard>
  );
}
