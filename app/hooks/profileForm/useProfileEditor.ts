import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ParsedInput } from '../../../domain/contract';
import { hasLockedFields, shouldClearBadge } from '../../../domain/profileRules';
import { discardPhoto } from '../../controllers/photos/uploadController';
import { showToast } from '../../services/toastService';
import { useAccount } from '../account/useAccount';
import { toFormValues } from './profileFormSchema';
import { findInvalidSection } from './profileSections';
import { useProfileForm } from './useProfileForm';

export function useProfileEditor() {
  const { t } = useTranslation();
  const account = useAccount();
  const { form, sections, saveAction, hasDraft, clearDraft } = useProfileForm('profileEdit');
  const [isDraftRestored] = useState(hasDraft);
  const [unconfirmedInput, setUnconfirmedInput] = useState<ParsedInput<'saveProfile'> | null>(null);

  const submitForm = form.handleSubmit(
    (input) => {
      if (shouldClearBadge(account, input.displayName)) setUnconfirmedInput(input);
      else saveAction.mutate(input);
    },
    (errors) => {
      const section = t(`profileForm.sections.${findInvalidSection(errors)}`);
      showToast(t('profileForm.edit.invalid', { section }));
    },
  );

  function submitChanges() {
    // The form's values can predate the approval or an admin's correction.
    if (hasLockedFields(account)) {
      const { birthDate, gender } = toFormValues(account.profile);
      form.setValue('birthDate', birthDate);
      form.setValue('gender', gender);
    }
    return submitForm();
  }

  function confirmNameChange() {
    if (unconfirmedInput) saveAction.mutate(unconfirmedInput);
    setUnconfirmedInput(null);
  }

  function discardChanges() {
    for (const key of form.getValues('photoKeys')) void discardPhoto(key);
    clearDraft();
  }

  return {
    form,
    sections,
    saveAction,
    hasDraft,
    isDraftRestored,
    submitChanges,
    discardChanges,
    nameChangeConfirmation: {
      isOpen: unconfirmedInput !== null,
      onConfirm: confirmNameChange,
      onClose: () => setUnconfirmedInput(null),
    },
  };
}
