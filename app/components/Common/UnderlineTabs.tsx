import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { OptionTabs, type TabListProps } from './OptionTabs';

export function UnderlineTabs<Value extends string>(props: TabListProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      <OptionTabs
        {...props}
        textVariant="label"
        tabStyle={styles.tab}
        selectedTabStyle={styles.selected}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: spacing.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.brand },
});
