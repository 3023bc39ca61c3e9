import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/account/useAccount';
import { formatDay } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Field } from '../Common/Field';
import { Icon } from '../Common/Icon';

export function LockedFieldsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { birthDate, gender } = useOwnProfile();

  return (
    <View style={styles.section}>
      <View style={styles.fields}>
        <Field label={t('profileForm.birthDate.label')} style={styles.field}>
          <AppText>{formatDay(birthDate)}</AppText>
        </Field>
        <Field label={t('profileForm.gender.label')} style={styles.field}>
          <AppText>{t(`vocabulary.genders.${gender}`)}</AppText>
        </Field>
        <Icon name="lock-closed" color="hint" />
      </View>
      <AppText variant="caption" color="hint">
        {t('profileForm.locked.message')}
      </AppText>
      <Button
        variant="plain"
        size="compact"
        label={t('profileForm.locked.action')}
        onPress={() => navigation.navigate('Feedback')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginHorizontal: -spacing.lg, marginVertical: -spacing.md },
});
