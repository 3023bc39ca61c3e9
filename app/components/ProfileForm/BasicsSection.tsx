import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../domain/limits';
import { hasLockedFields } from '../../../domain/profileRules';
import { useAccount } from '../../hooks/account/useAccount';
import { useProfileField } from '../../hooks/profileForm/useProfileField';
import { listGenderOptions } from '../../utils/vocabularyOptions';
import { ChipGroup } from '../Common/ChipGroup';
import { TextField } from '../Common/TextField';
import { BirthDateField } from './BirthDateField';
import { LockedFieldsSection } from './LockedFieldsSection';

export function BasicsSection() {
  const { t } = useTranslation();
  const account = useAccount();
  const { registerInput, ...displayName } = useProfileField('displayName');
  const birthDate = useProfileField('birthDate');
  const gender = useProfileField('gender');

  return (
    <>
      <TextField
        ref={registerInput}
        icon="person-outline"
        label={t('profileForm.name.label')}
        placeholder={t('profileForm.name.placeholder')}
        hint={account.verification === 'verified' ? t('profileForm.edit.badge.hint') : undefined}
        value={displayName.value}
        error={displayName.error}
        limit={TEXT_LIMITS.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={displayName.onChange}
      />
      {hasLockedFields(account) ? (
        <LockedFieldsSection />
      ) : (
        <>
          <BirthDateField {...birthDate} />
          <ChipGroup
            {...gender}
            label={t('profileForm.gender.label')}
            hint={t('profileForm.gender.hint')}
            error={gender.error && t('profileForm.gender.required')}
            options={listGenderOptions()}
          />
        </>
      )}
    </>
  );
}
