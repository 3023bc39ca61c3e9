import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, type ColorRole } from '../../constants/theme';
import { AppText } from './AppText';

type CountBadgeProps = { count: number; color?: ColorRole; style?: StyleProp<ViewStyle> };

const MAX_COUNT = 99;

export function CountBadge({ count, color = 'brand', style }: CountBadgeProps) {
  if (count <= 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText
        variant="caption"
        color="onColor"
        isBold
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={1}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
});
