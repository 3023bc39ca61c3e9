import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscoverFilters } from '../../../domain/contract/discover';
import { resumeFilters, updateFilters, useDiscoverStore } from '../../stores/discoverStore';
import { countActiveFilters } from '../../utils/discover/filterValues';
import { ChipRow } from '../Common/ChipRow';
import { ChoiceChip } from '../Common/ChoiceChip';
import { ActionNotice } from '../Common/ActionNotice';
import { FiltersSheet } from './FiltersSheet';

type FilterBarProps = {
  filters: DiscoverFilters;
  /** Undefined until the search has a result. */
  resultLabel: string | undefined;
  /** False for the visitors search, which ignores `includeLocals`. */
  hasLocalsChip: boolean;
};

export function FilterBar({ filters, resultLabel, hasLocalsChip }: FilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasSuspendedFilters = useDiscoverStore(
    (state) => state.areFiltersSuspended && countActiveFilters(state.savedFilters) > 0,
  );
  const filterCount = countActiveFilters(filters);

  return (
    <>
      <ChipRow>
        <ChoiceChip
          role="button"
          icon="options-outline"
          label={
            filterCount > 0
              ? t('discover.filters.titleWithCount', { filterCount })
              : t('discover.filters.title')
          }
          onPress={() => setIsSheetOpen(true)}
        />
        <ChoiceChip
          icon="shield-checkmark-outline"
          label={t('discover.filters.verifiedOnly')}
          isSelected={filters.verifiedOnly}
          onPress={() => updateFilters({ verifiedOnly: !filters.verifiedOnly })}
        />
        {hasLocalsChip && (
          <ChoiceChip
            icon="home-outline"
            label={t('discover.filters.locals')}
            isSelected={filters.includeLocals}
            onPress={() => updateFilters({ includeLocals: !filters.includeLocals })}
          />
        )}
      </ChipRow>
      {hasSuspendedFilters && (
        <ActionNotice
          message={t('discover.filters.suspended')}
          actionLabel={t('discover.filters.resume')}
          onPress={resumeFilters}
        />
      )}
      <FiltersSheet
        isOpen={isSheetOpen}
        filters={filters}
        resultLabel={resultLabel}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
