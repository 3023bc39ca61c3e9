import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { Card } from './Card';
import { SkeletonGroup } from './SkeletonGroup';
import { SkeletonRow } from './SkeletonRow';

type SkeletonRowsProps = { count?: number };

export function SkeletonRows({ count = 5 }: SkeletonRowsProps) {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        {Array.from({ length: count }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxl },
});
