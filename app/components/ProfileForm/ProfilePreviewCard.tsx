import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBlank } from '../../../domain/text';
import { radii, sizes, spacing } from '../../constants/theme';
import type { ProfileFormValues } from '../../hooks/profileForm/profileFormSchema';
import { AppText } from '../Common/AppText';
import { GradientCard } from '../Common/GradientCard';
import { IconDisc } from '../Common/IconDisc';
import { MediaImage } from '../Media/MediaImage';

/** Previews the form's current `displayName`, `homeCity` and first photo. */
export function ProfilePreviewCard() {
  const { t } = useTranslation();
  const { displayName = '', homeCity, photoKeys } = useWatch<ProfileFormValues>();
  const photoKey = photoKeys?.[0];

  return (
    <GradientCard gradient="sea">
      <View style={styles.row}>
        {photoKey ? (
          <MediaImage mediaKey={photoKey} style={styles.photo} />
        ) : (
          <IconDisc icon="person" variant="frosted" size={sizes.avatar.row} />
        )}
        <View style={styles.text}>
          <AppText variant="section" color="onColor" numberOfLines={1}>
            {isBlank(displayName)
              ? t('profileForm.preview.greeting')
              : t('profileForm.preview.namedGreeting', { name: displayName.trim() })}
          </AppText>
          <AppText variant="detail" color="onColor">
            {homeCity
              ? t('profileForm.preview.homeCity', { city: homeCity.name })
              : t('profileForm.preview.intro')}
          </AppText>
        </View>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: sizes.avatar.row, height: sizes.avatar.row, borderRadius: radii.control },
  text: { flex: 1 },
});
