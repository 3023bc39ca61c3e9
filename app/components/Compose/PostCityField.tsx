import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CityLabel } from '../../../domain/cities/types';
import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { useOwnProfile } from '../../hooks/account/useAccount';
import { useUpcomingTrips } from '../../hooks/trips/useUpcomingTrips';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { PressableScale } from '../Common/PressableScale';
import { CityPickerSheet } from '../Pickers/CityPickerSheet';

type PostCityFieldProps = { city: CityLabel | null; onChange: (city: CityLabel | null) => void };

export function PostCityField({ city, onChange }: PostCityFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { homeCity } = useOwnProfile();
  const { data: trips = [] } = useUpcomingTrips();
  const ownCities = [homeCity, ...trips.map((trip) => trip.city)];
  const ownCitiesById = new Map(ownCities.map((ownCity) => [ownCity.id, ownCity]));

  return (
    <View style={styles.field}>
      <PressableScale onPress={() => setIsPickerOpen(true)} style={styles.picker}>
        <Icon name={city ? 'location' : 'location-outline'} color="brand" />
        <View style={styles.text}>
          <AppText variant="label" color="heading">
            {city?.name ?? t('compose.city.add')}
          </AppText>
          <AppText variant="caption" color="hint">
            {city?.country ?? t('compose.city.hint')}
          </AppText>
        </View>
        {!city && <Icon name="chevron-forward" size={sizes.icon.inline} color="fieldBorder" />}
      </PressableScale>
      {city && (
        <IconButton
          icon="close"
          variant="plain"
          label={t('compose.city.remove')}
          onPress={() => onChange(null)}
        />
      )}
      <CityPickerSheet
        isOpen={isPickerOpen}
        title={t('compose.city.title')}
        suggestions={[...ownCitiesById.values()]}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.well,
  },
  picker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
