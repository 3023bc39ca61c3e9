import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CityLabel } from '../../../domain/cities/types';
import { COUNT_LIMITS } from '../../../domain/limits';
import { spacing } from '../../constants/theme';
import { ChoiceChip } from '../Common/ChoiceChip';
import { Field } from '../Common/Field';
import { CityPickerSheet } from '../Pickers/CityPickerSheet';

type TravelCitiesFieldProps = { value: CityLabel[]; onChange: (cities: CityLabel[]) => void };

export function TravelCitiesField({ value: cities, onChange }: TravelCitiesFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const max = COUNT_LIMITS.travelCities;

  function addCity(city: CityLabel) {
    if (!cities.some(({ id }) => id === city.id)) onChange([...cities, city]);
  }

  return (
    <Field label={t('profileForm.travelCities.label')} hint={t('profileForm.travelCities.hint')}>
      <View style={styles.chips}>
        {cities.map((city) => (
          <ChoiceChip
            key={city.id}
            isSelected
            role="button"
            icon="close"
            label={city.name}
            aria-label={t('profileForm.travelCities.remove', { city: city.name })}
            onPress={() => onChange(cities.filter(({ id }) => id !== city.id))}
          />
        ))}
        <ChoiceChip
          role="button"
          icon="add"
          label={t('profileForm.travelCities.add')}
          disabledReason={cities.length < max ? undefined : t('common.selectionLimit', { max })}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <CityPickerSheet
        isOpen={isPickerOpen}
        title={t('profileForm.travelCities.add')}
        onSelect={addCity}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
