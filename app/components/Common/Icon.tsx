import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes, type ColorRole } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the enclosing control or the adjacent text provides the accessible name. */
export function Icon({ name, size = sizes.icon.field, color = 'body' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
