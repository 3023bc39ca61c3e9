import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COUNT_LIMITS, TEXT_LIMITS } from '../../../domain/limits';
import { spacing } from '../../constants/layout';
import type { PostContent } from '../../controllers/wall/postController';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { Button } from '../Common/Button';
import { CharacterCounter } from '../Common/CharacterCounter';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import { IconButton } from '../Common/IconButton';

type ComposeToolbarProps = {
  content: PostContent;
  isPicking: boolean;
  disabled: boolean;
  onPickPhotos: (maxCount: number) => void;
  /** Undefined while there is nothing to discard. */
  onDiscard?: () => void;
};

export function ComposeToolbar({
  content,
  isPicking,
  disabled,
  onPickPhotos,
  onDiscard,
}: ComposeToolbarProps) {
  const { t } = useTranslation();
  const { hasMedia } = useCapabilities();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const remainingPhotoCount = COUNT_LIMITS.postPhotos - content.imageKeys.length;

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
      <View style={styles.counter}>
        <CharacterCounter text={content.text} limit={TEXT_LIMITS.post} />
      </View>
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
