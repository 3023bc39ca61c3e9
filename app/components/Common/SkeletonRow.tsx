import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { Skeleton } from './Skeleton';

type SkeletonRowProps = { avatarSize?: number };

export function SkeletonRow({ avatarSize = sizes.avatar.row }: SkeletonRowProps) {
  const avatarRadius = avatarSize > sizes.avatar.row ? radii.card : radii.pill;

  return (
    <View style={styles.row}>
      <Skeleton width={avatarSize} height={avatarSize} radius={avatarRadius} />
      <View style={styles.lines}>
        <Skeleton width="45%" height={16} />
        <Skeleton width="75%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
