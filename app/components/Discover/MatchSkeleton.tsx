import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../constants/theme';
import { Card } from '../Common/Card';
import { Skeleton } from '../Common/Skeleton';
import { SkeletonGroup } from '../Common/SkeletonGroup';

type MatchSkeletonProps = { hasSearchPanel?: boolean };

const CARD_COUNT = 3;

export function MatchSkeleton({ hasSearchPanel = false }: MatchSkeletonProps) {
  return (
    <SkeletonGroup>
      {hasSearchPanel && (
        <>
          <Skeleton height={112} radius={radii.panel} />
          <Skeleton width="80%" height={36} radius={radii.pill} />
          <Skeleton width="45%" height={24} />
        </>
      )}
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <View style={styles.summary}>
            <Skeleton width={sizes.avatar.card} height={sizes.avatar.card} radius={radii.card} />
            <View style={styles.lines}>
              <Skeleton width="55%" height={18} />
              <Skeleton width="85%" />
              <Skeleton height={6} />
            </View>
          </View>
          <Skeleton height={sizes.touchTarget} radius={radii.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.md },
});
