import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COUNT_LIMITS } from '../../../domain/limits';
import { spacing } from '../../constants/layout';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { Button } from '../Common/Button';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import { IconButton } from '../Common/IconButton';

type ComposeToolbarProps = {
  photoCount: number;
  counter: ReactNode;
  isPicking: boolean;
  disabled: boolean;
  onPickPhotos: (maxCount: number) => void;
  /** Undefined while there is nothing to discard. */
  onDiscard?: () => void;
};

export function ComposeToolbar({
  photoCount,
  counter,
  isPicking,
  disabled,
  onPickPhotos,
  onDiscard,
}: ComposeToolbarProps) {
  const { t } = useTranslation();
  const { hasMedia } = useCapabilities();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const remainingPhotoCount = COUNT_LIMITS.postPhotos - photoCount;

  function confirmDiscard() {
    onDiscard?.();
    setIsConfirmingDiscard(false);
  }

  return (
    <View style={styles.toolbar}>
      {hasMedia && (
        <Button
          label={t('compose.photos.label')}
          aria-label={t('compose.photos.add')}
          icon="image-outline"
          variant="washed"
          size="compact"
          isBusy={isPicking}
          disabled={disabled}
          disabledReason={
            remainingPhotoCount > 0
              ? undefined
              : t('compose.photos.limit', { max: COUNT_LIMITS.postPhotos })
          }
          onPress={() => onPickPhotos(remainingPhotoCount)}
        />
      )}
      <View style={styles.counter}>{counter}</View>
      <IconButton
        icon="trash-outline"
        color="hint"
        label={t('compose.discard.action')}
        disabled={disabled || !onDiscard}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('compose.discard.title')}
        message={t('compose.discard.message')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('compose.discard.cancel')}
        onConfirm={confirmDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  counter: { flex: 1 },
});
