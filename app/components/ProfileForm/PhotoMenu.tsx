import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { IconButton } from '../Common/IconButton';
import { MenuSheet, type MenuAction } from '../Common/MenuSheet';

export type PhotoMenuProps = {
  index: number;
  photoCount: number;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
};

/** Removes a photo, and reorders it without a drag. */
export function PhotoMenu({ index, photoCount, onMove, onRemove }: PhotoMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const position = index + 1;

  const actions: (MenuAction | false)[] = [
    index > 0 && {
      label: t('profileForm.photos.makeMain'),
      icon: 'star-outline',
      onPress: () => onMove(0),
    },
    index > 1 && {
      label: t('profileForm.photos.moveEarlier'),
      icon: 'arrow-back',
      onPress: () => onMove(index - 1),
    },
    position < photoCount && {
      label: t('profileForm.photos.moveLater'),
      icon: 'arrow-forward',
      onPress: () => onMove(index + 1),
    },
    { label: t('common.remove'), icon: 'trash-outline', tone: 'danger', onPress: onRemove },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="dark"
        label={t('profileForm.photos.options', { position })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      <MenuSheet
        isOpen={isOpen}
        title={t('photos.photo', { position })}
        actions={actions.filter((action) => action !== false)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
