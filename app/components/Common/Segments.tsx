import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { OptionTabs, type TabListProps } from './OptionTabs';

export function Segments<Value extends string>(props: TabListProps<Value>) {
  return (
    <View role="tablist" style={styles.list}>
      <OptionTabs
        {...props}
        textVariant="chip"
        tabStyle={styles.segment}
        selectedTabStyle={styles.selected}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', gap: spacing.sm },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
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
