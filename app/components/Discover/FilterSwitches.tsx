import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DiscoverFilters } from '../../../domain/contract/discover';
import { updateFilters } from '../../stores/discoverStore';
import { SwitchRow } from '../Common/SwitchRow';

type FilterSwitchesProps = { filters: DiscoverFilters };

export function FilterSwitches({ filters }: FilterSwitchesProps) {
  const { t } = useTranslation();

  return (
    <View>
      <SwitchRow
        icon="shield-checkmark"
        tone="info"
        title={t('discover.filters.verifiedOnly')}
        subtitle={t('discover.filters.verifiedOnlyHint')}
        value={filters.verifiedOnly}
        onChange={(verifiedOnly) => updateFilters({ verifiedOnly })}
      />
      <SwitchRow
        icon="people"
        title={t('trips.seekingCompanions')}
        subtitle={t('discover.filters.seekingCompanionsHint')}
        value={filters.seekingCompanionsOnly}
        onChange={(seekingCompanionsOnly) => updateFilters({ seekingCompanionsOnly })}
      />
      <SwitchRow
        icon="home"
        tone="success"
        title={t('discover.filters.includeLocals')}
        subtitle={t('discover.filters.includeLocalsHint')}
        value={filters.includeLocals}
        onChange={(includeLocals) => updateFilters({ includeLocals })}
      />
    </View>
  );
}
