import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { adminContract, type Input } from '../../../domain/contract';
import type { AdminMemberView } from '../../../domain/contract/admin';
import { callOperation } from '../../services/apiService';
import { showToast } from '../../services/toastService';
import { useDraftForm } from '../common/useDraftForm';
import { birthDateSchema, toFormValues } from '../profileForm/profileFormSchema';
import { useAdminAction } from './useAdminAction';

const correctionFormSchema = adminContract.correctProfile.input.extend({
  birthDate: birthDateSchema,
});

export function useCorrectionForm({ id, revision, profile }: AdminMemberView, onDone: () => void) {
  const { t } = useTranslation();
  const { birthDate, gender } = toFormValues(profile);
  const { form, clearDraft } = useDraftForm(`correction:${id}:${revision}`, correctionFormSchema, {
    memberId: id,
    revision,
    birthDate,
    gender,
    note: '',
  });

  const { runAction, state } = useAdminAction(
    (input: Input<'correctProfile'>) => callOperation('correctProfile', input),
    () => {
      clearDraft();
      onDone();
      showToast(t('admin.correction.done'));
    },
  );

  const { control } = form;
  return {
    birthDate: useController({ control, name: 'birthDate' }),
    gender: useController({ control, name: 'gender' }),
    note: useController({ control, name: 'note' }),
    submitCorrection: form.handleSubmit(runAction),
    state,
  };
}
