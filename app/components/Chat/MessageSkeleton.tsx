import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { Skeleton } from '../Common/Skeleton';
import { SkeletonGroup } from '../Common/SkeletonGroup';

export function MessageSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="70%" height={76} radius={radii.card} />
      <View style={styles.own}>
        <Skeleton width="55%" height={56} radius={radii.card} />
      </View>
      <Skeleton width="45%" height={56} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end' },
});
