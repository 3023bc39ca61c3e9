import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, tones, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
  /** Rendered below the message, for example a compact button. */
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'info',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  style,
  children,
}: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'note'}
      style={[styles.notice, { backgroundColor: tones[tone].wash }, style]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.text}>
        {!!title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  text: { flex: 1, gap: spacing.xxs },
});
