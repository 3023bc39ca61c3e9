import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Sheet } from '../Common/Sheet';

type CameraPermissionSheetProps = { isOpen: boolean; onClose: () => void };

/** A page cannot open the browser's site settings. */
const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

export function CameraPermissionSheet({ isOpen, onClose }: CameraPermissionSheetProps) {
  const { t } = useTranslation();

  async function openSystemSettings() {
    onClose();
    await openSettings();
  }

  return (
    <Sheet isOpen={isOpen} title={t('verification.permission.title')} onClose={onClose}>
      <AppText>{t('verification.permission.message')}</AppText>
      {CAN_OPEN_SETTINGS ? (
        <Button label={t('verification.permission.openSettings')} onPress={openSystemSettings} />
      ) : (
        <Button label={t('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
