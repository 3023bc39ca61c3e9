import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AccountMenu } from '../components/AccountStatus/AccountMenu';
import { Appear } from '../components/Common/Appear';
import { Button } from '../components/Common/Button';
import { Notice } from '../components/Common/Notice';
import { ProgressBar } from '../components/Common/ProgressBar';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { ConsentSection } from '../components/ProfileForm/ConsentSection';
import { ProfilePreviewCard } from '../components/ProfileForm/ProfilePreviewCard';
import { ProfileSectionPanel } from '../components/ProfileForm/ProfileSectionPanel';
import { useAccount } from '../hooks/account/useAccount';
import { useAnnouncement } from '../hooks/common/useAnnouncement';
import { useAndroidBack } from '../hooks/profileForm/useAndroidBack';
import { useProfileSetup } from '../hooks/profileForm/useProfileSetup';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { referredBy } = useAccount();
  const setup = useProfileSetup();
  const { section, stepNumber, stepCount, saveAction } = setup;
  const title = t(`profileForm.sections.${section}`);
  const stepLabel = t('profileForm.setup.step', { position: stepNumber, total: stepCount });
  useAndroidBack(setup.showPreviousStep);
  useAnnouncement(title);

  const footer =
    stepNumber < stepCount ? (
      <Button label={t('common.continue')} onPress={setup.showNextStep} />
    ) : (
      <>
        <ConsentSection />
        <Button
          label={t('profileForm.setup.submit')}
          isBusy={saveAction.isPending || saveAction.isSuccess}
          disabledReason={saveAction.disabledReason}
          onPress={setup.submitProfile}
        />
      </>
    );

  return (
    <Screen
      isForm
      title={title}
      subtitle={stepLabel}
      offlineDetail={t('profileForm.offline')}
      actions={<AccountMenu variant="light" />}
      footer={footer}
      onBack={setup.showPreviousStep}
    >
      <ProgressBar size="thin" progress={stepNumber / stepCount} label={stepLabel} />
      <FormProvider {...setup.form}>
        <ScrollBody key={section}>
          <ProfilePreviewCard />
          {section === 'basics' && referredBy !== null && (
            <Notice tone="success" icon="ticket" message={t('profileForm.setup.referred')} />
          )}
          <Appear>
            <ProfileSectionPanel section={section} />
          </Appear>
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
