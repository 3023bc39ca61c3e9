import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useOwnProfile } from '../../hooks/account/useAccount';
import type { TripFormValues } from '../../hooks/trips/tripFormSchema';
import { describeFieldError } from '../../services/errorMessages';
import { formatCityWithCountry } from '../../utils/trips/tripLabels';
import { PickerField } from '../Common/PickerField';
import { CityPickerSheet } from '../Pickers/CityPickerSheet';

export function TripCityField() {
  const { t } = useTranslation();
  const { travelCities } = useOwnProfile();
  const { field, fieldState } = useController<TripFormValues, 'city'>({ name: 'city' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="location-outline"
        label={t('trips.editor.city')}
        placeholder={t('trips.editor.cityPlaceholder')}
        value={field.value && formatCityWithCountry(field.value)}
        error={describeFieldError(fieldState.error)}
        onPress={() => setIsSheetOpen(true)}
      />
      <CityPickerSheet
        isOpen={isSheetOpen}
        title={t('trips.editor.city')}
        suggestions={travelCities}
        onSelect={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
