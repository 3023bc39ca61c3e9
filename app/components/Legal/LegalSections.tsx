import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LegalSectionName } from '../../../domain/legal/documents';
import { spacing, type Tone } from '../../constants/theme';
import { getServices } from '../../services/appServices';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { IconDisc } from '../Common/IconDisc';

type LegalSectionsProps = { sections: LegalSectionName[] };

const SECTION_DISCS: Record<LegalSectionName, { icon: IconName; tone: Tone }> = {
  notDating: { icon: 'people-outline', tone: 'brand' },
  notBooking: { icon: 'pricetag-outline', tone: 'warning' },
  beReal: { icon: 'person-outline', tone: 'info' },
  beKind: { icon: 'happy-outline', tone: 'points' },
  meetSafely: { icon: 'shield-checkmark-outline', tone: 'success' },
  adultsOnly: { icon: 'hand-left-outline', tone: 'danger' },
  speakUp: { icon: 'flag-outline', tone: 'brand' },
  stored: { icon: 'server-outline', tone: 'info' },
  visible: { icon: 'eye-outline', tone: 'points' },
  location: { icon: 'location-outline', tone: 'success' },
  idChecks: { icon: 'id-card-outline', tone: 'info' },
  processors: { icon: 'eye-off-outline', tone: 'brand' },
  retention: { icon: 'time-outline', tone: 'warning' },
  choices: { icon: 'options-outline', tone: 'success' },
  deletionRequest: { icon: 'mail-outline', tone: 'info' },
  deletionNow: { icon: 'flash-outline', tone: 'warning' },
  deletionLater: { icon: 'trash-outline', tone: 'danger' },
  deletionKept: { icon: 'archive-outline', tone: 'neutral' },
};

export function LegalSections({ sections }: LegalSectionsProps) {
  const { t } = useTranslation();
  const { contactEmail } = getServices().settings;

  return sections.map((section) => (
    <Card key={section} style={styles.card}>
      <View style={styles.heading}>
        <IconDisc {...SECTION_DISCS[section]} />
        <AppText role="heading" aria-level={2} variant="row" color="heading">
          {t(`legal.sections.${section}.title`)}
        </AppText>
      </View>
      <AppText selectable>{t(`legal.sections.${section}.body`, { contactEmail })}</AppText>
    </Card>
  ));
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
