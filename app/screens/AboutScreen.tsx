import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../components/Common/AppText';
import { BrandMark } from '../components/Common/BrandMark';
import { Card } from '../components/Common/Card';
import { GradientCard } from '../components/Common/GradientCard';
import { LinkedText } from '../components/Common/LinkedText';
import { Panel } from '../components/Common/Panel';
import { Row } from '../components/Common/Row';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { SectionHeading } from '../components/Common/SectionHeading';
import { spacing } from '../constants/theme';
import type { ScreenProps } from '../navigation/types';
import { getServices } from '../services/appServices';
import { copyText } from '../services/clipboardService';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  const { contactEmail } = getServices().settings;

  function composeEmail() {
    // `openURL` rejects on a phone that has no mail app.
    Linking.openURL(`mailto:${contactEmail}`).catch(() => copyText(contactEmail));
  }

  return (
    <Screen title={t('settings.about.title')} onBack={() => navigation.goBack()}>
      <ScrollBody>
        <GradientCard gradient="night" style={styles.brandCard}>
          <BrandMark size={72} />
          <AppText variant="sheetTitle" color="onColor">
            {t('common.appName')}
          </AppText>
          <AppText variant="detail" color="onNightMuted">
            {t('settings.about.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </GradientCard>
        <Panel>
          <Row
            icon="people-outline"
            tone="brand"
            title={t('legal.documents.guidelines.title')}
            onPress={() => navigation.navigate('Guidelines')}
          />
          <Row
            icon="lock-closed-outline"
            tone="success"
            title={t('legal.documents.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <Row
            icon="mail-outline"
            tone="info"
            title={t('settings.about.contact')}
            subtitle={contactEmail}
            onPress={composeEmail}
          />
        </Panel>
        <SectionHeading icon="ribbon-outline" title={t('settings.about.credits')} />
        <Card>
          <LinkedText text={t('settings.about.creditsText')} />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brandCard: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xxl },
});
