import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfileField } from '../../hooks/profileForm/useProfileField';
import { formatCityWithCountry } from '../../utils/trips/tripLabels';
import { PickerField } from '../Common/PickerField';
import { SwitchRow } from '../Common/SwitchRow';
import { CityPickerSheet } from '../Pickers/CityPickerSheet';

export function HomeSection() {
  const { t } = useTranslation();
  const homeCity = useProfileField('homeCity');
  const openToLocals = useProfileField('openToLocals');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <PickerField
        icon="home-outline"
        label={t('profileForm.homeCity.label')}
        placeholder={t('profileForm.homeCity.placeholder')}
        hint={t('profileForm.homeCity.hint')}
        value={homeCity.value && formatCityWithCountry(homeCity.value)}
        error={homeCity.error && t('profileForm.homeCity.required')}
        onPress={() => setIsPickerOpen(true)}
      />
      <SwitchRow
        icon="cafe"
        tone="success"
        title={t('profileForm.visitors.title')}
        subtitle={t('profileForm.visitors.subtitle')}
        value={openToLocals.value}
        onChange={openToLocals.onChange}
      />
      <CityPickerSheet
        offersLocation
        isOpen={isPickerOpen}
        title={t('profileForm.homeCity.label')}
        onSelect={homeCity.onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
