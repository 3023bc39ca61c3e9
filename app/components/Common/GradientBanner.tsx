import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, type GradientName } from '../../constants/theme';
import { AppText } from './AppText';
import { GradientCard } from './GradientCard';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';

type GradientBannerProps = {
  gradient: GradientName;
  icon: IconName;
  title: string;
  subtitle: string;
  onPress: () => void;
};

export function GradientBanner({ gradient, icon, title, subtitle, onPress }: GradientBannerProps) {
  return (
    <GradientCard gradient={gradient} onPress={onPress} style={styles.banner}>
      <IconDisc icon={icon} variant="frosted" />
      <View style={styles.text}>
        <AppText variant="section" color="onColor">
          {title}
        </AppText>
        <AppText variant="detail" color="onColor">
          {subtitle}
        </AppText>
      </View>
      <View style={styles.arrow}>
        <Icon name="arrow-forward" size={sizes.icon.inline} color="onColor" />
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', minHeight: 80 },
  text: { flex: 1 },
  arrow: {
    width: sizes.disc.button,
    height: sizes.disc.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.frost,
  },
});
