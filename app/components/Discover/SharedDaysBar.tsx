import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripOverlap } from '../../../domain/contract/discover';
import { colors, radii } from '../../constants/theme';
import { buildDaySegments } from '../../utils/discover/daySegments';

type SharedDaysBarProps = { overlaps: TripOverlap[] };

/** Decorative: the adjacent text states the dates and the number of shared days. */
export function SharedDaysBar({ overlaps }: SharedDaysBarProps) {
  const segments = useMemo(() => buildDaySegments(overlaps), [overlaps]);

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(({ startDate, dayCount, isShared }) => (
        <View
          key={startDate}
          style={[styles.segment, isShared && styles.shared, { flex: dayCount }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, overflow: 'hidden', marginVertical: 6 },
  segment: {
    // Keeps one shared day visible in a 366-day search.
    minWidth: 4,
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  shared: { backgroundColor: colors.info },
});
