import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Icon } from '../Common/Icon';
import { PressableScale } from '../Common/PressableScale';
import { photoGridStyles } from './photoGrid';

type EmptyPhotoSlotProps = {
  /** All empty slots open the picker. Only the first is highlighted and announced. */
  isFirst: boolean;
  isBusy: boolean;
  onPress: () => void;
};

export function EmptyPhotoSlot({ isFirst, isBusy, onPress }: EmptyPhotoSlotProps) {
  const { t } = useTranslation();

  return (
    <View aria-hidden={!isFirst} style={photoGridStyles.cell}>
      <PressableScale
        aria-label={t('common.addPhoto')}
        aria-busy={isBusy}
        tabIndex={isFirst ? 0 : -1}
        disabled={isBusy}
        onPress={onPress}
        style={[styles.slot, isFirst && styles.firstSlot]}
      >
        {isFirst && isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon
            name={isFirst ? 'camera' : 'add'}
            size={sizes.icon.tab}
            color={isFirst ? 'brand' : 'fieldBorder'}
          />
        )}
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.well,
  },
  firstSlot: { borderColor: colors.brand, backgroundColor: colors.brandWash },
});
