import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../Common/ConfirmSheet';

type DiscardChangesSheetProps = { hasChanges: boolean; onDiscard: () => void };

/** Intercepts every way of leaving the screen while `hasChanges` is true. */
export function DiscardChangesSheet({ hasChanges, onDiscard }: DiscardChangesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function leaveIfConfirmed() {
    if (!isConfirmed || !blockedAction) return;
    onDiscard();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null && !isConfirmed}
      title={t('profileForm.edit.discard.title')}
      message={t('profileForm.edit.discard.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('profileForm.edit.discard.cancel')}
      onConfirm={() => setIsConfirmed(true)}
      onClose={() => setBlockedAction(null)}
      onDismissed={leaveIfConfirmed}
    />
  );
}
