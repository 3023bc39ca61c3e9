import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type GradientName } from '../../constants/theme';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

type FigureTileProps = { gradient: GradientName; icon: IconName; value: number; label: string };

/** In a wrapping row, tiles lay out two across. */
export function FigureTile({ gradient, icon, value, label }: FigureTileProps) {
  const { i18n } = useTranslation();

  return (
    <GradientCard gradient={gradient} style={styles.tile}>
      <IconDisc icon={icon} variant="frosted" />
      <View accessible>
        <AppText variant="sheetTitle" color="onColor" numberOfLines={1} adjustsFontSizeToFit>
          {value.toLocaleString(i18n.language)}
        </AppText>
        <AppText variant="detail" color="onColor">
          {label}
        </AppText>
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: spacing.sm,
    minHeight: 130,
    paddingBottom: spacing.md,
  },
});
