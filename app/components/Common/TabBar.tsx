import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { TabBarItem } from './TabBarItem';

/** Reads `title`, `tabBarIcon` and a numeric `tabBarBadge` from each screen's options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  function selectTab(route: Route<string>, isSelected: boolean) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        return (
          <TabBarItem
            key={route.key}
            label={options?.title ?? route.name}
            count={Number(options?.tabBarBadge ?? 0)}
            renderIcon={options?.tabBarIcon}
            isSelected={isSelected}
            onPress={() => selectTab(route, isSelected)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
