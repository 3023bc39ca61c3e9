import { ScrollView, StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Tab, type TabListProps } from './Tab';

export function UnderlineTabs<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: TabListProps<Value>) {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {options.map(({ value, label, count = 0 }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'brand' : 'hint';
        return (
          <Tab
            key={value}
            label={label}
            count={count}
            isSelected={isSelected}
            onPress={() => onChange(value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="label" color={color}>
              {label}
            </AppText>
            <CountBadge count={count} color={color} />
          </Tab>
        );
      })}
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
