import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { requestFieldsSchema } from '../../../domain/contract/connections';
import { TEXT_LIMITS } from '../../../domain/limits';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { useConnectionAction } from '../../hooks/connections/useConnectionAction';
import { describeFieldError } from '../../services/errorMessages';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';
import { TextField } from '../Common/TextField';
import type { MemberSheetProps } from './memberSheetProps';

/** The note stays a draft until the server has stored the request. */
export function RequestNoteSheet({ member, ...sheetProps }: MemberSheetProps) {
  const { t } = useTranslation();
  const draftKey = `requestNote/${member.id}`;
  const { form, clearDraft } = useDraftForm(draftKey, requestFieldsSchema, { note: '' });
  const { mutate, disabledReason } = useConnectionAction(() => {
    form.reset({ note: '' });
    clearDraft();
  });

  const sendRequest = form.handleSubmit(({ note }) => {
    mutate({ memberId: member.id, action: 'request', note });
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('connections.note.title')}
      footer={
        <Button
          label={t('connections.note.send')}
          disabledReason={disabledReason}
          onPress={sendRequest}
        />
      }
    >
      <Controller
        control={form.control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            multiline
            label={t('connections.note.label')}
            placeholder={t('connections.note.placeholder')}
            hint={t('connections.note.hint')}
            limit={TEXT_LIMITS.requestNote}
            value={field.value}
            onChangeText={field.onChange}
            error={describeFieldError(fieldState.error)}
          />
        )}
      />
    </Sheet>
  );
}
