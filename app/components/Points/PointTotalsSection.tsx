import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PointTotals } from '../../../domain/contract/points';
import { spacing } from '../../constants/layout';
import { FigureTile } from '../Common/FigureTile';

type PointTotalsSectionProps = { totals: PointTotals };

const TILES = [
  { period: 'total', gradient: 'dusk', icon: 'trophy-outline' },
  { period: 'year', gradient: 'sea', icon: 'calendar-outline' },
  { period: 'quarter', gradient: 'lagoon', icon: 'pie-chart-outline' },
  { period: 'month', gradient: 'forest', icon: 'today-outline' },
] as const;

export function PointTotalsSection({ totals }: PointTotalsSectionProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {TILES.map(({ period, ...tileProps }) => (
        <FigureTile
          key={period}
          {...tileProps}
          value={totals[period]}
          label={t(`points.periods.${period}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
