import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Tab } from './Tab';

type TabBarItemProps = {
  label: string;
  count: number;
  renderIcon: BottomTabNavigationOptions['tabBarIcon'];
  isSelected: boolean;
  onPress: () => void;
};

export function TabBarItem({ label, count, renderIcon, isSelected, onPress }: TabBarItemProps) {
  const color = isSelected ? 'brand' : 'body';

  return (
    <Tab label={label} count={count} isSelected={isSelected} onPress={onPress} style={styles.tab}>
      <View style={[styles.icon, isSelected && styles.selectedIcon]}>
        {renderIcon?.({ focused: isSelected, color: colors[color], size: sizes.icon.tab })}
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </Tab>
  );
}

const styles = StyleSheet.create({
  // Width follows the label, so the longest one is not truncated on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.sm,
  },
  icon: {
    width: 48,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedIcon: { backgroundColor: colors.brandWash },
  badge: { position: 'absolute', top: -spacing.xxs, right: -spacing.xxs },
  dot: { width: 4, height: 4, borderRadius: radii.pill },
  selectedDot: { backgroundColor: colors.brand },
});
