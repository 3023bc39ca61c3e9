import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CityLabel } from '../../../domain/cities/types';
import { isBlank } from '../../../domain/text';
import { spacing } from '../../constants/theme';
import { useCitySearch } from '../../hooks/cities/useCitySearch';
import { AppText } from '../Common/AppText';
import { QueryView } from '../Common/QueryView';
import { SkeletonRows } from '../Common/SkeletonRows';
import { CityRow } from './CityRow';
import { NearestCitySection } from './NearestCitySection';
import { SearchField } from './SearchField';

type CitySearchProps = {
  offersLocation: boolean;
  suggestions: CityLabel[];
  onSelect: (city: CityLabel) => void;
};

export function CitySearch({ offersLocation, suggestions, onSelect }: CitySearchProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query, cities } = useCitySearch(searchText);
  // Mounting the rows takes far longer than the search, and must not delay the typed character.
  const deferredCities = useDeferredValue(cities);

  const renderCity = (city: CityLabel) => <CityRow key={city.id} city={city} onSelect={onSelect} />;
  const renderHint = (hint: string) => (
    <AppText variant="detail" color="hint" align="center" style={styles.hint}>
      {hint}
    </AppText>
  );

  return (
    <>
      <SearchField
        autoFocus
        label={t('cities.search')}
        value={searchText}
        onChangeText={setSearchText}
        onSubmit={() => cities[0] && onSelect(cities[0])}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        {isBlank(searchText) ? (
          <>
            {offersLocation && <NearestCitySection onSelect={onSelect} />}
            {suggestions.map(renderCity)}
            {renderHint(t('cities.prompt'))}
          </>
        ) : (
          <QueryView query={query} skeleton={<SkeletonRows />} isInline>
            {() =>
              cities.length > 0 ? deferredCities.map(renderCity) : renderHint(t('cities.noMatch'))
            }
          </QueryView>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: spacing.xxl },
});
