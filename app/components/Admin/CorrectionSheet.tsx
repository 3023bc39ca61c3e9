import { useTranslation } from 'react-i18next';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { useCorrectionForm } from '../../hooks/admin/useCorrectionForm';
import { describeFieldError } from '../../services/errorMessages';
import { listGenderOptions } from '../../utils/vocabularyOptions';
import { ChipGroup } from '../Common/ChipGroup';
import { BirthDateField } from '../ProfileForm/BirthDateField';
import { AdminActionSheet, type SheetControlProps } from './AdminActionSheet';
import { NoteField } from './NoteField';

type CorrectionSheetProps = SheetControlProps & { member: AdminMemberView };

export function CorrectionSheet({ member, ...sheetProps }: CorrectionSheetProps) {
  const { t } = useTranslation();
  const { birthDate, gender, note, submitCorrection, state } = useCorrectionForm(
    member,
    sheetProps.onClose,
  );

  return (
    <AdminActionSheet
      {...sheetProps}
      title={t('admin.correction.title')}
      message={t('admin.correction.message')}
      confirmLabel={t('admin.correction.confirm')}
      state={state}
      onConfirm={submitCorrection}
    >
      <BirthDateField
        isOwnDate={false}
        value={birthDate.field.value}
        onChange={birthDate.field.onChange}
        error={describeFieldError(birthDate.fieldState.error)}
      />
      <ChipGroup
        label={t('admin.facts.gender')}
        options={listGenderOptions()}
        value={gender.field.value}
        onChange={gender.field.onChange}
      />
      <NoteField kind="internal" field={note.field} error={note.fieldState.error} />
    </AdminActionSheet>
  );
}
