import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripView } from '../../../domain/contract/trips';
import { colors, radii } from '../../constants/theme';
import { useOwnProfile } from '../../hooks/account/useAccount';
import { editSearch } from '../../stores/discoverStore';
import type { ActiveSearch } from '../../utils/discover/activeSearch';
import { formatSearchFields } from '../../utils/discover/searchLabels';
import { CityPickerSheet } from '../Pickers/CityPickerSheet';
import { SearchBarButton } from './SearchBarButton';
import { SearchDatesSheet } from './SearchDatesSheet';

type SearchBarProps = { search: ActiveSearch; upcomingTrips: TripView[] };

export function SearchBar({ search, upcomingTrips }: SearchBarProps) {
  const { t } = useTranslation();
  const { travelCities } = useOwnProfile();
  const [openSheet, setOpenSheet] = useState<'city' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { cityText, datesText } = formatSearchFields(search, upcomingTrips);

  return (
    <View style={styles.bar}>
      <SearchBarButton
        icon="location"
        label={t('discover.search.city')}
        value={cityText}
        onPress={() => setOpenSheet('city')}
        style={styles.city}
      />
      <SearchBarButton
        icon="calendar-outline"
        label={t('discover.search.dates')}
        value={datesText}
        onPress={() => setOpenSheet('dates')}
        style={styles.dates}
      />
      <CityPickerSheet
        isOpen={openSheet === 'city'}
        title={t('discover.search.cityTitle')}
        suggestions={travelCities}
        onSelect={(city) => editSearch({ city, range: search.range })}
        onClose={closeSheet}
      />
      <SearchDatesSheet
        isOpen={openSheet === 'dates'}
        initialRange={search.range}
        onSelect={(range) => editSearch({ city: search.city, range })}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surface },
  city: { flex: 1, paddingEnd: 0 },
  dates: { maxWidth: '55%' },
});
