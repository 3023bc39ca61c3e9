import { StyleSheet, View } from 'react-native';

import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Tab, type TabListProps } from './Tab';

export function Segments<Value extends string>({
  options,
  value: selectedValue,
  onChange,
}: TabListProps<Value>) {
  return (
    <View role="tablist" style={styles.list}>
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
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="chip" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {label}
            </AppText>
            <CountBadge count={count} color={color} />
          </Tab>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', gap: spacing.sm },
  segment: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    minHeight: sizes.touchTarget,
    padding: spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    borderRadius: radii.control,
    backgroundColor: colors.neutralWash,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandWash },
});
