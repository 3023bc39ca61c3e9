import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiscoverFilters } from '../../../domain/contract/discover';
import { spacing } from '../../constants/theme';
import { clearFilters, updateFilters } from '../../stores/discoverStore';
import { countActiveFilters } from '../../utils/discover/filterValues';
import {
  listGenderOptions,
  listInterestOptions,
  listTripTypeOptions,
} from '../../utils/vocabularyOptions';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/ChipGroup';
import { Sheet } from '../Common/Sheet';
import { LanguageField } from '../Pickers/LanguageField';
import { AgeRangeField } from './AgeRangeField';
import { FilterSwitches } from './FilterSwitches';

type FiltersSheetProps = {
  isOpen: boolean;
  filters: DiscoverFilters;
  resultLabel: string | undefined;
  onClose: () => void;
};

/** Each change applies immediately, so the button shows the current result count. */
export function FiltersSheet({ isOpen, filters, resultLabel, onClose }: FiltersSheetProps) {
  const { t } = useTranslation();

  const footer = (
    <View style={styles.actions}>
      <Button
        label={t('discover.filters.clearAll')}
        variant="plain"
        disabled={countActiveFilters(filters) === 0}
        onPress={clearFilters}
        style={styles.clear}
      />
      <Button
        label={
          resultLabel
            ? t('discover.filters.show', { results: resultLabel })
            : t('discover.filters.showResults')
        }
        onPress={onClose}
        style={styles.submit}
      />
    </View>
  );

  return (
    <Sheet isOpen={isOpen} title={t('discover.filters.title')} footer={footer} onClose={onClose}>
      <FilterSwitches filters={filters} />
      <AgeRangeField value={filters} onChange={updateFilters} />
      <ChipGroup
        multiple
        label={t('discover.filters.gender')}
        options={listGenderOptions()}
        value={filters.genders}
        onChange={(genders) => updateFilters({ genders })}
      />
      <ChipGroup
        multiple
        label={t('discover.filters.travelStyle')}
        options={listTripTypeOptions()}
        value={filters.travelStyles}
        onChange={(travelStyles) => updateFilters({ travelStyles })}
      />
      <LanguageField
        label={t('discover.filters.languages')}
        placeholder={t('discover.filters.anyLanguage')}
        value={filters.languages}
        onChange={(languages) => updateFilters({ languages })}
      />
      <ChipGroup
        multiple
        label={t('discover.filters.interests')}
        options={listInterestOptions()}
        value={filters.interests}
        onChange={(interests) => updateFilters({ interests })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  clear: { paddingHorizontal: spacing.sm },
  submit: { flex: 1, paddingHorizontal: spacing.md },
});
