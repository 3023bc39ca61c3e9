import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, typography, type ColorRole, type TextVariant } from '../../constants/theme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
  isBold?: boolean;
};

export function AppText({
  variant = 'reading',
  color = 'body',
  align,
  isBold,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        isBold && styles.bold,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps or truncates instead of pushing its siblings off the screen.
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
});
