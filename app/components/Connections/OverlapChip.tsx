import { useTranslation } from 'react-i18next';

import type { OverlapSummary } from '../../../domain/contract/discover';
import { Chip } from '../Common/Chip';

type OverlapChipProps = { overlap: OverlapSummary };

export function OverlapChip({ overlap: { cities, daysTogether } }: OverlapChipProps) {
  const { t } = useTranslation();
  const [city, otherCity] = cities.map(({ name }) => name);
  const location =
    cities.length === 2
      ? t('connections.card.twoCities', { city, otherCity })
      : t('connections.card.cities', { count: cities.length, city });
  const label = t('connections.card.overlap', { count: daysTogether, location });
  return <Chip icon="calendar-outline" tone="info" label={label} />;
}
