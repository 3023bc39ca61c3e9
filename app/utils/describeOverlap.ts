import type { OverlapSummary } from '../../domain/contract/discover';
import { i18n } from '../locales/i18n';

const MAX_NAMED_CITY_COUNT = 2;

/** "Lisbon · 6 days together" */
export function describeOverlap({ cities, daysTogether }: OverlapSummary): string {
  const location =
    cities.length <= MAX_NAMED_CITY_COUNT
      ? cities.map(({ name }) => name).join(', ')
      : i18n.t('connections.overlap.cities', { total: cities.length });
  return i18n.t('connections.overlap.summary', { count: daysTogether, location });
}
