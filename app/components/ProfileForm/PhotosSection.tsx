import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COUNT_LIMITS } from '../../../domain/limits';
import { discardPhoto } from '../../controllers/photos/uploadController';
import { usePhotoPicker } from '../../hooks/photos/usePhotoPicker';
import { useProfileField } from '../../hooks/profileForm/useProfileField';
import { AppText } from '../Common/AppText';
import { Field } from '../Common/Field';
import { EmptyPhotoSlot } from './EmptyPhotoSlot';
import { photoGridStyles } from './photoGrid';
import { PhotoSlot } from './PhotoSlot';

export function PhotosSection() {
  const { t } = useTranslation();
  const { value: keys, error, onChange } = useProfileField('photoKeys');
  const { pickPhotos, isPicking } = usePhotoPicker('profile', (addedKeys) =>
    onChange([...keys, ...addedKeys]),
  );
  const emptySlotCount = COUNT_LIMITS.profilePhotos - keys.length;

  function movePhoto(movedKey: string, targetIndex: number) {
    const reorderedKeys = keys.filter((key) => key !== movedKey);
    reorderedKeys.splice(targetIndex, 0, movedKey);
    onChange(reorderedKeys);
  }

  function removePhoto(removedKey: string) {
    onChange(keys.filter((key) => key !== removedKey));
    void discardPhoto(removedKey);
  }

  return (
    <>
      <AppText>{t('profileForm.photos.intro', { max: COUNT_LIMITS.profilePhotos })}</AppText>
      <Field error={error} hint={keys.length > 1 ? t('profileForm.photos.reorderHint') : undefined}>
        <View style={photoGridStyles.grid}>
          {keys.map((key, index) => (
            <PhotoSlot
              key={key}
              mediaKey={key}
              index={index}
              photoCount={keys.length}
              onMove={(targetIndex) => movePhoto(key, targetIndex)}
              onRemove={() => removePhoto(key)}
            />
          ))}
          {Array.from({ length: emptySlotCount }, (_, index) => (
            <EmptyPhotoSlot
              key={index}
              isFirst={index === 0}
              isBusy={isPicking}
              onPress={() => pickPhotos(emptySlotCount)}
            />
          ))}
        </View>
      </Field>
    </>
  );
}
