import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileView } from '../../../domain/contract/discover';
import { findSharedTraits } from '../../../domain/matching/traits';
import { colors, radii, spacing } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/account/useAccount';
import { Chip } from '../Common/Chip';
import { Notice } from '../Common/Notice';
import { TRIP_APPEARANCE } from '../Trips/tripAppearance';
import { MemberPostsSection } from '../Wall/MemberPostsSection';
import { ChipSection } from './ChipSection';
import { BODY_OVERLAP } from './heroLayout';
import { IntroSection } from './IntroSection';
import { PhotoStripSection } from './PhotoStripSection';
import { ProfileTripsSection } from './ProfileTripsSection';
import { SharedTraitsSection } from './SharedTraitsSection';

type ProfileBodyProps = { profile: ProfileView; isOwnProfile: boolean };

export function ProfileBody({ profile, isOwnProfile }: ProfileBodyProps) {
  const { t } = useTranslation();
  const ownProfile = useOwnProfile();
  const sharedTraits = isOwnProfile ? null : findSharedTraits(ownProfile, profile);

  return (
    <View style={styles.body}>
      <IntroSection profile={profile} sharedInterests={sharedTraits?.interests ?? []} />
      {isOwnProfile && <Notice icon="eye-outline" message={t('profile.ownNotice')} />}
      {sharedTraits && <SharedTraitsSection traits={sharedTraits} />}
      <ProfileTripsSection trips={profile.trips} isOwnProfile={isOwnProfile} />
      <PhotoStripSection photoKeys={profile.photoKeys} />
      <ChipSection icon="earth-outline" title={t('profile.travelCities')}>
        {profile.travelCities.map((city) => (
          <Chip key={city.id} icon="location-outline" label={city.name} />
        ))}
      </ChipSection>
      <ChipSection icon="trail-sign-outline" title={t('profile.travelStyle')}>
        {profile.travelStyle.map((style) => (
          <Chip
            key={style}
            icon={TRIP_APPEARANCE[style].icon}
            label={t(`vocabulary.tripTypes.${style}`)}
          />
        ))}
      </ChipSection>
      <MemberPostsSection memberId={profile.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    gap: spacing.xl,
    marginTop: -BODY_OVERLAP,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
  },
});
