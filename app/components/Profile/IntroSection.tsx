import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProfileView } from '../../../domain/contract/discover';
import { getLanguageName } from '../../../domain/languages';
import type { Interest } from '../../../domain/vocabulary';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { VerifiedBadge } from '../Common/VerifiedBadge';
import { MemberAvatar } from '../Members/MemberAvatar';
import { InterestList } from './InterestList';

type IntroSectionProps = { profile: ProfileView; sharedInterests: Interest[] };

export function IntroSection({ profile, sharedInterests }: IntroSectionProps) {
  const { t } = useTranslation();
  const city = profile.homeCity.name;
  const languages = profile.languages.map(getLanguageName).join(', ');

  return (
    <View style={styles.section}>
      <MemberAvatar member={profile} size={sizes.avatar.profile} hasRing style={styles.avatar} />
      <View style={styles.identity}>
        <View style={styles.nameRow}>
          <AppText role="heading" aria-level={1} variant="sheetTitle" color="heading">
            {t('profile.nameWithAge', { name: profile.displayName, age: profile.age })}
          </AppText>
          {profile.isVerified && <VerifiedBadge variant="chip" />}
        </View>
        <AppText variant="detail" color="hint">
          {languages
            ? t('profile.homeCityAndLanguages', { city, languages })
            : t('profile.homeCity', { city })}
        </AppText>
      </View>
      {profile.openToLocals && (
        <Chip icon="home" tone="success" label={t('profile.openToLocals', { city })} />
      )}
      {profile.bio !== '' && <AppText>{profile.bio}</AppText>}
      <InterestList interests={profile.interests} sharedInterests={sharedInterests} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  avatar: { marginTop: -sizes.avatar.profile / 2, marginStart: spacing.xs },
  identity: { gap: spacing.xxs },
  nameRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
