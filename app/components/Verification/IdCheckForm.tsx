import { useTranslation } from 'react-i18next';

import { useIdCheckForm } from '../../hooks/verification/useIdCheckForm';
import { Button } from '../Common/Button';
import { IdPhotosPanel } from './IdPhotosPanel';
import { VerificationLayout } from './VerificationLayout';

export function IdCheckForm() {
  const { t } = useTranslation();
  const { photoKeys, replacePhoto, submitPhotos, isSubmitting, disabledReason } = useIdCheckForm();

  const submitButton = (
    <Button
      label={t('verification.submit')}
      isBusy={isSubmitting}
      disabledReason={disabledReason}
      onPress={submitPhotos}
    />
  );
  return (
    <VerificationLayout footer={submitButton}>
      <IdPhotosPanel photoKeys={photoKeys} disabled={isSubmitting} onCaptured={replacePhoto} />
    </VerificationLayout>
  );
}
