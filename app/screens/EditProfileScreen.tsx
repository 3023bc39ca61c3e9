import { Fragment, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Common/Button';
import { ConfirmSheet } from '../components/Common/ConfirmSheet';
import { Notice } from '../components/Common/Notice';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { SectionHeading } from '../components/Common/SectionHeading';
import { DiscardChangesSheet } from '../components/ProfileForm/DiscardChangesSheet';
import { ProfileSectionPanel } from '../components/ProfileForm/ProfileSectionPanel';
import { useAccount } from '../hooks/account/useAccount';
import { useProfileEditor } from '../hooks/profileForm/useProfileEditor';
import type { ScreenProps } from '../navigation/types';
import { showToast } from '../services/toastService';

const SECTIONS = [
  { name: 'photos', icon: 'images-outline' },
  { name: 'basics', icon: 'person-outline' },
  { name: 'home', icon: 'home-outline' },
  { name: 'about', icon: 'sparkles-outline' },
] as const;

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>) {
  const { t } = useTranslation();
  const { status, rejectReason } = useAccount();
  const editor = useProfileEditor();
  const { isPending, isSuccess, disabledReason } = editor.saveAction;
  const sections = SECTIONS.filter(({ name }) => editor.sections.includes(name));
  const isSaved = isSuccess && !editor.hasDraft;

  // An effect, because leaving is intercepted until a render has seen the cleared draft.
  useEffect(() => {
    if (!isSaved) return;
    showToast(t('profileForm.edit.saved'));
    navigation.goBack();
  }, [isSaved, navigation, t]);

  return (
    <Screen
      isForm
      title={t('profileForm.edit.title')}
      offlineDetail={t('profileForm.offline')}
      onBack={() => navigation.goBack()}
      footer={
        <Button
          label={status === 'rejected' ? t('profileForm.edit.resubmit') : t('common.save')}
          isBusy={isPending}
          disabledReason={disabledReason}
          onPress={editor.submitChanges}
        />
      }
    >
      <FormProvider {...editor.form}>
        <ScrollBody>
          {status === 'rejected' && (
            <Notice tone="danger" title={t('accountStatus.reason')} message={rejectReason ?? ''} />
          )}
          {editor.isDraftRestored && <Notice message={t('profileForm.edit.restored')} />}
          {sections.map(({ name, icon }) => (
            <Fragment key={name}>
              <SectionHeading icon={icon} title={t(`profileForm.sections.${name}`)} />
              <ProfileSectionPanel section={name} />
            </Fragment>
          ))}
        </ScrollBody>
      </FormProvider>
      <ConfirmSheet
        {...editor.nameChangeConfirmation}
        title={t('profileForm.edit.badge.title')}
        message={t('profileForm.edit.badge.message')}
        confirmLabel={t('profileForm.edit.badge.confirm')}
      />
      <DiscardChangesSheet hasChanges={editor.hasDraft} onDiscard={editor.discardChanges} />
    </Screen>
  );
}
