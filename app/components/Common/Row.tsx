import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { PressableScale } from './PressableScale';

export type RowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colors the icon disc; `danger` also colors the title. */
  tone?: Tone;
  /** Replaces the icon disc, for example with an avatar. */
  leading?: ReactNode;
  /** Follows the title on its line, for example a verified badge. */
  titleAccessory?: ReactNode;
  /** Must not contain a control when `onPress` is set. */
  trailing?: ReactNode;
  numberOfLines?: number;
  onPress?: () => void;
  hasChevron?: boolean;
  disabledReason?: string;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Row({
  title,
  subtitle,
  icon,
  tone = 'brand',
  leading,
  titleAccessory,
  trailing,
  numberOfLines,
  onPress,
  hasChevron = !!onPress,
  disabledReason,
  'aria-label': ariaLabel,
  style,
}: RowProps) {
  const titleColor = tone === 'danger' ? 'danger' : 'heading';

  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} tone={disabledReason ? 'neutral' : tone} />)}
      <View style={styles.text}>
        <View style={styles.title}>
          <AppText
            variant="row"
            color={disabledReason ? 'hint' : titleColor}
            numberOfLines={numberOfLines}
          >
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {!!subtitle && (
          <AppText variant="detail" color="hint" numberOfLines={numberOfLines}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={sizes.icon.inline} color="fieldBorder" />}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <PressableScale
      aria-label={ariaLabel}
      disabledReason={disabledReason}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {content}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
