import { useTranslation } from 'react-i18next';

import { COUNT_LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { useProfileField } from '../../hooks/profileForm/useProfileField';
import { listInterestOptions, listTripTypeOptions } from '../../utils/vocabularyOptions';
import { ChipGroup } from '../Common/ChipGroup';
import { TextField } from '../Common/TextField';
import { LanguageField } from '../Pickers/LanguageField';
import { TravelCitiesField } from './TravelCitiesField';

export function AboutSection() {
  const { t } = useTranslation();
  const { registerInput, ...bio } = useProfileField('bio');
  const languages = useProfileField('languages');
  const interests = useProfileField('interests');
  const travelStyle = useProfileField('travelStyle');
  const travelCities = useProfileField('travelCities');

  return (
    <>
      <TextField
        ref={registerInput}
        multiline
        label={t('profileForm.bio.label')}
        placeholder={t('profileForm.bio.placeholder')}
        value={bio.value}
        error={bio.error}
        limit={TEXT_LIMITS.bio}
        onChangeText={bio.onChange}
      />
      <LanguageField
        {...languages}
        label={t('profileForm.languages.label')}
        placeholder={t('profileForm.languages.placeholder')}
      />
      <ChipGroup
        {...interests}
        multiple
        max={COUNT_LIMITS.interests}
        label={t('profileForm.interests.label')}
        hint={t('profileForm.interests.hint', { max: COUNT_LIMITS.interests })}
        options={listInterestOptions()}
      />
      <ChipGroup
        {...travelStyle}
        multiple
        label={t('profileForm.travelStyle.label')}
        options={listTripTypeOptions()}
      />
      <TravelCitiesField {...travelCities} />
    </>
  );
}
