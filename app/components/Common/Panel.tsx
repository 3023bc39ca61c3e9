import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../constants/theme';

type PanelProps = {
  /** `rows` draws a divider between children; `form` pads and spaces them. */
  variant?: 'rows' | 'form';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

function insertDividers(children: ReactNode) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <View style={styles.divider} />}
        {child}
      </Fragment>
    ));
}

export function Panel({ variant = 'rows', style, children }: PanelProps) {
  return (
    <View style={[styles.panel, styles[variant], style]}>
      {variant === 'rows' ? insertDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.panel, backgroundColor: colors.surface },
  rows: { ...shadows.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  form: { ...shadows.panel, gap: spacing.lg, padding: spacing.xl },
  divider: { height: sizes.border, backgroundColor: colors.divider },
});
