import { useTranslation } from 'react-i18next';

import type { SearchSuggestions } from '../../../domain/contract/discover';
import { widenRange } from '../../../domain/matching/suggestions';
import { clearFilters, editSearch, updateFilters } from '../../stores/discoverStore';
import type { CitySearch } from '../../utils/discover/activeSearch';
import { formatDayRange, getToday } from '../../utils/formatDates';
import { Panel } from '../Common/Panel';
import { Row } from '../Common/Row';

type SuggestionsPanelProps = { search: CitySearch; suggestions: SearchSuggestions };

/** Each row applies exactly the change that the server counted. */
export function SuggestionsPanel({ search, suggestions }: SuggestionsPanelProps) {
  const { t } = useTranslation();
  const { nearbyDatesCount, unfilteredCount, localCount } = suggestions;
  if (nearbyDatesCount + unfilteredCount + localCount === 0) return null;

  const widenedRange = widenRange(search.range, getToday());
  return (
    <Panel>
      {nearbyDatesCount > 0 && (
        <Row
          icon="calendar"
          tone="info"
          title={t('discover.empty.nearbyDates', { count: nearbyDatesCount })}
          subtitle={t('discover.empty.nearbyDatesHint', { dates: formatDayRange(widenedRange) })}
          onPress={() => editSearch({ city: search.city, range: widenedRange })}
        />
      )}
      {unfilteredCount > 0 && (
        <Row
          icon="options"
          title={t('discover.empty.unfiltered', { count: unfilteredCount })}
          subtitle={t('discover.empty.unfilteredHint')}
          onPress={clearFilters}
        />
      )}
      {localCount > 0 && (
        <Row
          icon="home"
          tone="success"
          title={t('discover.results.locals', { count: localCount })}
          subtitle={t('discover.empty.localsHint')}
          onPress={() => updateFilters({ includeLocals: true })}
        />
      )}
    </Panel>
  );
}
