import { Image, type ImageSource } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { AppText } from './AppText';
import { getAvatarGradient, getInitials } from './avatarFallback';
import { Gradient } from './Gradient';
import { Icon } from './Icon';

type AvatarProps = {
  /** Selects the gradient behind the initials. */
  id: string;
  name: string;
  /** An image source is accepted for a photo that needs headers or a cache key. */
  uri?: string | ImageSource | null;
  size?: number;
  shape?: 'circle' | 'rounded';
  hasRing?: boolean;
  isDeleted?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Decorative: the adjacent text names the member. Initials show until the photo has loaded. */
export function Avatar({
  id,
  name,
  uri,
  size = sizes.avatar.row,
  shape = 'circle',
  hasRing = false,
  isDeleted = false,
  style,
}: AvatarProps) {
  const initials = getInitials(name);
  const frame = {
    width: size,
    height: size,
    borderRadius: shape === 'circle' ? size / 2 : radii.card,
  };
  const ring = { boxShadow: `0 0 0 ${size > sizes.avatar.row ? 4 : 2}px ${colors.surface}` };

  return (
    <View aria-hidden style={[styles.avatar, frame, hasRing && ring, style]}>
      {!isDeleted && <Gradient name={getAvatarGradient(id)} style={StyleSheet.absoluteFill} />}
      {isDeleted || !initials ? (
        <View>
          <Icon name="person" size={size / 2} color={isDeleted ? 'fieldBorder' : 'onColor'} />
        </View>
      ) : (
        <AppText
          variant="row"
          color="onColor"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.6 }}
        >
          {initials}
        </AppText>
      )}
      {!isDeleted && !!uri && (
        <Image
          source={uri}
          recyclingKey={id}
          accessibilityLabel=""
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.divider,
  },
});
