import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchSuggestions } from '../../../domain/contract/discover';
import { spacing } from '../../constants/theme';
import type { CitySearch } from '../../utils/discover/activeSearch';
import { EmptyState } from '../Common/EmptyState';
import { SuggestionsPanel } from './SuggestionsPanel';

type NoMatchesSectionProps = { search: CitySearch; suggestions: SearchSuggestions | null };

export function NoMatchesSection({ search, suggestions }: NoMatchesSectionProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.section}>
      <EmptyState
        icon="telescope-outline"
        tone="info"
        title={t('discover.empty.title')}
        message={t('discover.empty.message')}
      />
      {suggestions && <SuggestionsPanel search={search} suggestions={suggestions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
