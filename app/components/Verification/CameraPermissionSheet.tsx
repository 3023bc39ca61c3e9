import { useTranslation } from 'react-i18next';

import { openSystemSettings } from '../../services/systemSettingsService';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';

type CameraPermissionSheetProps = { isOpen: boolean; onClose: () => void };

export function CameraPermissionSheet({ isOpen, onClose }: CameraPermissionSheetProps) {
  const { t } = useTranslation();

  async function handleOpenSettings() {
    onClose();
    await openSystemSettings();
  }

  return (
    <Sheet isOpen={isOpen} title={t('verification.permission.title')} onClose={onClose}>
      <AppText>{t('verification.permission.message')}</AppText>
      <Button label={t('verification.permission.openSettings')} onPress={handleOpenSettings} />
    </Sheet>
  );
}
