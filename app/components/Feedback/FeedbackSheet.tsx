import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { feedbackFieldsSchema } from '../../../domain/contract/safety';
import { TEXT_LIMITS } from '../../../domain/limits';
import { FEEDBACK_KINDS } from '../../../domain/vocabulary';
import { useOperationMutation } from '../../hooks/api/useOperationMutation';
import { useContentId } from '../../hooks/common/useContentId';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { describeFieldError } from '../../services/errorMessages';
import { showToast } from '../../services/toastService';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/ChipGroup';
import { Sheet } from '../Common/Sheet';
import { TextField } from '../Common/TextField';
import { FEEDBACK_ICONS } from './feedbackIcons';

type FeedbackSheetProps = { isOpen: boolean; onClose: () => void };

const EMPTY_FEEDBACK = { kind: 'support', text: '' } as const;

export function FeedbackSheet({ isOpen, onClose }: FeedbackSheetProps) {
  const { t } = useTranslation();
  const getContentId = useContentId();
  const { form, clearDraft } = useDraftForm('feedback', feedbackFieldsSchema, EMPTY_FEEDBACK);
  const { mutate, isPending, disabledReason } = useOperationMutation('createFeedback', {
    invalidates: ['listOwnFeedback'],
    onSuccess: () => {
      form.reset(EMPTY_FEEDBACK);
      clearDraft();
      onClose();
      showToast(t('feedback.sent'));
    },
  });
  const submitFeedback = form.handleSubmit((feedback) =>
    mutate({ ...feedback, feedbackId: getContentId(feedback) }),
  );
  const kindOptions = FEEDBACK_KINDS.map((kind) => ({
    value: kind,
    label: t(`feedback.kinds.${kind}`),
    icon: FEEDBACK_ICONS[kind],
  }));

  return (
    <Sheet
      isOpen={isOpen}
      title={t('feedback.write')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.send')}
          isBusy={isPending}
          disabledReason={disabledReason}
          onPress={() => void submitFeedback()}
        />
      }
    >
      <Controller
        control={form.control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            label={t('feedback.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={form.control}
        name="text"
        render={({ field, fieldState }) => (
          <TextField
            multiline
            label={t('feedback.text')}
            limit={TEXT_LIMITS.feedback}
            value={field.value}
            error={describeFieldError(fieldState.error)}
            onChangeText={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
