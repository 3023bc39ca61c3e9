import { useTranslation } from 'react-i18next';

import type { OverlapSummary } from '../../../domain/contract/discover';
import { Chip } from '../Common/Chip';

type OverlapChipProps = { overlap: OverlapSummary };

export function OverlapChip({ overlap: { cities, daysTogether } }: OverlapChipProps) {
  const { t } = useTranslation();
  const location = t('connections.card.cities', { count: cities.length, city: cities[0]?.name });
  const label = t('connections.card.overlap', { count: daysTogether, location });
  return <Chip icon="calendar-outline" tone="info" label={label} />;
}
