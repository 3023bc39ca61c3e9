import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NOTE_KINDS } from '../../controllers/admin/decisionKinds';
import { describeFieldError } from '../../services/errorMessages';
import { TextField } from '../Common/TextField';

type NoteFieldProps = {
  kind: keyof typeof NOTE_KINDS;
  field: { value: string; onChange: (value: string) => void };
  error: FieldError | undefined;
};

export function NoteField({ kind, field, error }: NoteFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      multiline
      label={t(`admin.notes.${kind}.label`)}
      hint={t(`admin.notes.${kind}.hint`)}
      value={field.value}
      onChangeText={field.onChange}
      limit={NOTE_KINDS[kind].limit}
      error={describeFieldError(error)}
    />
  );
}
