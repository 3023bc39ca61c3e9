import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AccountMenu } from '../components/AccountStatus/AccountMenu';
import { StatusSection } from '../components/AccountStatus/StatusSection';
import { AppText } from '../components/Common/AppText';
import { BrandMark } from '../components/Common/BrandMark';
import { FocusedStatusBar } from '../components/Common/FocusedStatusBar';
import { NightBackdrop } from '../components/Common/NightBackdrop';
import { OfflineBanner } from '../components/Common/OfflineBanner';
import { sizes, spacing } from '../constants/theme';

export function AccountStatusScreen() {
  const { t } = useTranslation();

  return (
    <NightBackdrop isStill>
      <FocusedStatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <View style={styles.bar}>
          <BrandMark size={sizes.disc.button} />
          <AppText variant="figure" color="onColor" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AccountMenu variant="dark" />
        </View>
        <OfflineBanner />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <StatusSection />
        </ScrollView>
      </SafeAreaView>
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  name: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.page,
    paddingBottom: sizes.control,
  },
});
