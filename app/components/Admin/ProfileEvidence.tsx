import { useTranslation } from 'react-i18next';

import type { Profile } from '../../../domain/model/user';
import { listIdentityFacts, listTravelFacts } from './adminLabels';
import { EvidencePhotos } from './EvidencePhotos';
import { FactList } from './FactList';
import { Quote } from './Quote';

type ProfileEvidenceProps = { profile: Profile };

export function ProfileEvidence({ profile }: ProfileEvidenceProps) {
  const { t } = useTranslation();
  return (
    <>
      <EvidencePhotos mediaKeys={profile.photoKeys} />
      {profile.bio !== '' && <Quote label={t('admin.profiles.bio')} text={profile.bio} />}
      <FactList facts={[...listIdentityFacts(profile), ...listTravelFacts(profile)]} />
    </>
  );
}
