import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playHaptic } from '../../services/hapticsService';
import { showToast } from '../../services/toastService';
import { useDraft } from '../common/useDraft';
import { findInvalidSection, SECTION_FIELDS, type SectionName } from './profileSections';
import { useProfileForm } from './useProfileForm';

/** Presents the profile form one section at a time. The current step is part of the draft. */
export function useProfileSetup() {
  const { t } = useTranslation();
  const { form, sections, saveAction } = useProfileForm('profileSetup');
  const { draft: storedSection, setDraft: storeSection } = useDraft<SectionName>(
    'profileSetupStep',
    'basics',
  );
  // The photo step disappears when the server reports that it has no media store.
  const section = sections.includes(storedSection) ? storedSection : 'about';
  const stepIndex = sections.indexOf(section);
  const previousSection = sections[stepIndex - 1];
  const nextSection = sections[stepIndex + 1];

  function showSection(name: SectionName) {
    Keyboard.dismiss();
    playHaptic('light');
    storeSection(name);
  }

  const submitProfile = form.handleSubmit(
    (input) => saveAction.mutate(input),
    (errors) => showSection(findInvalidSection(errors)),
  );

  async function showNextStep() {
    Keyboard.dismiss();
    const isValid = await form.trigger(SECTION_FIELDS[section], { shouldFocus: true });
    if (isValid && nextSection) showSection(nextSection);

    // The gender chips cannot take the focus, and on a small screen their error is out of view.
    const invalidField = SECTION_FIELDS[section].find((name) => form.getFieldState(name).invalid);
    if (invalidField === 'gender') showToast(t('profileForm.gender.required'));
  }

  return {
    form,
    section,
    stepNumber: stepIndex + 1,
    stepCount: sections.length,
    saveAction,
    submitProfile,
    showNextStep,
    showPreviousStep: previousSection && (() => showSection(previousSection)),
  };
}
