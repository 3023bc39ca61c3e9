import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/layout';
import { Skeleton } from '../Common/Skeleton';
import { SkeletonGroup } from '../Common/SkeletonGroup';

const TILE_COUNT = 4;
const TILE_HEIGHT = 130;

export function PointsSkeleton() {
  return (
    <SkeletonGroup style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.tile}>
          <Skeleton height={TILE_HEIGHT} radius={radii.panel} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
