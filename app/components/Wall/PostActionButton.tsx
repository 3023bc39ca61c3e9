import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../../constants/colors';
import { sizes } from '../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../Common/AppText';
import { Icon, type IconName } from '../Common/Icon';
import { PressableScale } from '../Common/PressableScale';

type PostActionButtonProps = {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  text?: string;
  color?: ColorRole;
  disabledReason?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function PostActionButton({
  label,
  icon,
  text,
  color = 'hint',
  style,
  ...pressableProps
}: PostActionButtonProps) {
  return (
    <PressableScale {...pressableProps} aria-label={label} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={sizes.icon.heading} color={color} />}
      {!!text && (
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {text}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
