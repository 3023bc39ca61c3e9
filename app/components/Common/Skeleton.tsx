import { View, type DimensionValue } from 'react-native';

import { colors, radii } from '../../constants/theme';

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

/** One placeholder block. SkeletonGroup animates and labels a set of them. */
export function Skeleton({ width = '100%', height = 14, radius = radii.small }: SkeletonProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.divider }} />;
}
