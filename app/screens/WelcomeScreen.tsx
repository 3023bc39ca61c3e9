import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Appear } from '../components/Common/Appear';
import { AppText } from '../components/Common/AppText';
import { BrandMark } from '../components/Common/BrandMark';
import { Button } from '../components/Common/Button';
import { FocusedStatusBar } from '../components/Common/FocusedStatusBar';
import { NightBackdrop } from '../components/Common/NightBackdrop';
import { Notice } from '../components/Common/Notice';
import { PromiseCarousel } from '../components/SignIn/PromiseCarousel';
import { SignInSheet } from '../components/SignIn/SignInSheet';
import { MAX_BAR_FONT_SCALE, spacing } from '../constants/theme';
import { useSessionStore } from '../stores/sessionStore';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <NightBackdrop isStill={isSheetOpen}>
      <FocusedStatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Appear style={styles.brand}>
            <BrandMark />
            <AppText
              role="heading"
              variant="display"
              color="onColor"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.name}
            >
              {t('common.appName')}
            </AppText>
            <AppText variant="input" color="onNightMuted" align="center">
              {t('signIn.welcome.tagline')}
            </AppText>
          </Appear>
          <View style={styles.carousel}>
            <PromiseCarousel />
          </View>
          {hasExpired && <Notice icon="time" message={t('signIn.welcome.expired')} />}
          <Button label={t('signIn.welcome.start')} onPress={() => setIsSheetOpen(true)} />
          <AppText variant="caption" color="onNightMuted" align="center">
            {t('signIn.welcome.audience')}
          </AppText>
        </ScrollView>
      </SafeAreaView>
      <SignInSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </NightBackdrop>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xxl },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  name: { marginTop: spacing.md },
  carousel: { flexGrow: 1, justifyContent: 'center' },
});
