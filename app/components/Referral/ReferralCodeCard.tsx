import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { GradientCard } from '../Common/GradientCard';
import { IconDisc } from '../Common/IconDisc';

type ReferralCodeCardProps = { code: string };

const NOTCH_SIZE = 20;

export function ReferralCodeCard({ code }: ReferralCodeCardProps) {
  const { t } = useTranslation();

  return (
    <GradientCard gradient="clay" style={styles.card}>
      <View style={styles.header}>
        <IconDisc icon="gift-outline" variant="frosted" size={sizes.disc.banner} />
        <View style={styles.headerText}>
          <AppText variant="figure" color="onColor">
            {t('referral.codeTitle')}
          </AppText>
          <AppText variant="detail" color="onColor">
            {t('referral.codeSubtitle')}
          </AppText>
        </View>
      </View>
      <View style={styles.divider}>
        <View style={styles.notch} />
        <View style={styles.line} />
        <View style={styles.notch} />
      </View>
      <View style={styles.inset}>
        <AppText
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          variant="screenTitle"
          color="heading"
          align="center"
          style={styles.code}
        >
          {code}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.lg - NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
  line: { flex: 1, borderWidth: sizes.border, borderStyle: 'dashed', borderColor: colors.frost },
  inset: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  code: { letterSpacing: 2 },
});
