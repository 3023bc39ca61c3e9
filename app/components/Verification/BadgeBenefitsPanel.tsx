import { useTranslation } from 'react-i18next';

import { useAccount, useOwnProfile } from '../../hooks/account/useAccount';
import { Panel } from '../Common/Panel';
import { Row } from '../Common/Row';
import { VerifiedBadge } from '../Common/VerifiedBadge';
import { MemberAvatar } from '../Members/MemberAvatar';

export function BadgeBenefitsPanel() {
  const { t } = useTranslation();
  const { id, verification } = useAccount();
  const { displayName, photoKeys } = useOwnProfile();

  return (
    <Panel>
      {verification === 'verified' && (
        <Row
          leading={<MemberAvatar member={{ id, displayName, photoKey: photoKeys[0] ?? null }} />}
          title={displayName}
          titleAccessory={<VerifiedBadge />}
          subtitle={t('verification.benefits.preview')}
        />
      )}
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
