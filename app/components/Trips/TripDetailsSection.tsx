import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../domain/limits';
import { listAvailableAudiences } from '../../../domain/trips';
import { useOwnProfile } from '../../hooks/account/useAccount';
import type { TripFormValues } from '../../hooks/trips/tripFormSchema';
import { describeFieldError } from '../../services/errorMessages';
import { listTripTypeOptions } from '../../utils/vocabularyOptions';
import { ChipGroup } from '../Common/ChipGroup';
import { Panel } from '../Common/Panel';
import { SwitchRow } from '../Common/SwitchRow';
import { TextField } from '../Common/TextField';
import { TRIP_APPEARANCE } from './tripAppearance';

export function TripDetailsSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<TripFormValues>();
  const { gender } = useOwnProfile();

  const typeOptions = listTripTypeOptions().map((option) => ({
    ...option,
    icon: TRIP_APPEARANCE[option.value].icon,
  }));
  const audienceOptions = listAvailableAudiences(gender).map((value) => ({
    value,
    label: t(`trips.audiences.${value}`),
  }));

  return (
    <Panel variant="form">
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChipGroup
            label={t('trips.editor.type')}
            options={typeOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="seekingCompanions"
        render={({ field }) => (
          <SwitchRow
            title={t('trips.seekingCompanions')}
            subtitle={t('trips.editor.seekingCompanionsHint')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="audience"
        render={({ field, fieldState }) => (
          <ChipGroup
            label={t('trips.editor.audience')}
            options={audienceOptions}
            hint={t(`trips.audienceHints.${field.value}`)}
            error={describeFieldError(fieldState.error)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            multiline
            label={t('trips.editor.notes')}
            placeholder={t('trips.editor.notesPlaceholder')}
            limit={TEXT_LIMITS.tripNotes}
            error={describeFieldError(fieldState.error)}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
    </Panel>
  );
}
