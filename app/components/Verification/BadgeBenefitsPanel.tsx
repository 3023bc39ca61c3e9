import { useTranslation } from 'react-i18next';

import { useAccount, useOwnProfile } from '../../hooks/account/useAccount';
import { Panel } from '../Common/Panel';
import { Row } from '../Common/Row';
import { VerifiedBadge } from '../Common/VerifiedBadge';
import { MemberAvatar } from '../Members/MemberAvatar';

type BadgeBenefitsPanelProps = { status: 'pending' | 'verified' };

export function BadgeBenefitsPanel({ status }: BadgeBenefitsPanelProps) {
  const { t } = useTranslation();
  const { id } = useAccount();
  const { displayName, photoKeys } = useOwnProfile();

  return (
    <Panel>
      <Row
        leading={<MemberAvatar member={{ id, displayName, photoKey: photoKeys[0] ?? null }} />}
        title={displayName}
        titleAccessory={<VerifiedBadge />}
        subtitle={t(`verification.benefits.preview.${status}`)}
      />
      <Row
        icon="search"
        tone="info"
        title={t('verification.benefits.searches.title')}
        subtitle={t('verification.benefits.searches.message')}
      />
      <Row
        icon="airplane"
        tone="success"
        title={t('verification.benefits.trips.title')}
        subtitle={t('verification.benefits.trips.message')}
      />
    </Panel>
  );
}
