import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripView } from '../../../domain/contract/trips';
import { spacing } from '../../constants/theme';
import type { ActiveSearch } from '../../utils/discover/activeSearch';
import { GradientCard } from '../Common/GradientCard';
import { Icon } from '../Common/Icon';
import { CardFooterLink } from '../Common/CardFooterLink';
import { SearchBar } from './SearchBar';
import { SearchShortcuts } from './SearchShortcuts';

type SearchPanelProps = { search: ActiveSearch; upcomingTrips: TripView[] };

export function SearchPanel({ search, upcomingTrips }: SearchPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <GradientCard gradient="sea" style={styles.panel}>
      <SearchBar search={search} upcomingTrips={upcomingTrips} />
      <SearchShortcuts search={search} upcomingTrips={upcomingTrips} />
      {search.kind === 'custom' && (
        <CardFooterLink
          leading={<Icon name="add-circle" color="onColor" />}
          label={t('discover.search.saveAsTrip')}
          onPress={() => navigation.navigate('TripEditor', { source: 'search' })}
        />
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6, padding: spacing.md, paddingBottom: 6 },
});
