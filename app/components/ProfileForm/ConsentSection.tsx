import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';

export function ConsentSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.section}>
      <AppText
        variant="caption"
        color="hint"
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('profileForm.setup.consent')}
      </AppText>
      <View style={styles.links}>
        <Button
          variant="plain"
          size="compact"
          label={t('profileForm.setup.guidelines')}
          onPress={() => navigation.navigate('Guidelines')}
        />
        <Button
          variant="plain"
          size="compact"
          label={t('profileForm.setup.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginBottom: -spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
