import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { ChipRow } from '../Common/ChipRow';
import { PhotoViewer } from '../Common/PhotoViewer';
import { PressableScale } from '../Common/PressableScale';
import { SectionHeading } from '../Common/SectionHeading';
import { MediaImage } from '../Media/MediaImage';
import { sectionStyles } from './sectionStyles';

type PhotoStripSectionProps = { photoKeys: string[] };

const THUMBNAIL_SIZE = 114;

export function PhotoStripSection({ photoKeys }: PhotoStripSectionProps) {
  const { t } = useTranslation();
  const { hasMedia } = useCapabilities();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (!hasMedia || photoKeys.length === 0) return null;

  const getPhotoLabel = (index: number) =>
    t('profile.photo', { position: index + 1, total: photoKeys.length });

  function renderFullPhoto(index: number) {
    const photoKey = photoKeys[index];
    if (!photoKey) return null;
    return (
      <MediaImage
        mediaKey={photoKey}
        label={getPhotoLabel(index)}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <View style={sectionStyles.section}>
      <SectionHeading icon="images-outline" title={t('profile.photos')} />
      <ChipRow>
        {photoKeys.map((photoKey, index) => (
          <PressableScale
            key={photoKey}
            aria-label={getPhotoLabel(index)}
            onPress={() => setViewerIndex(index)}
          >
            <MediaImage mediaKey={photoKey} style={styles.thumbnail} />
          </PressableScale>
        ))}
      </ChipRow>
      <PhotoViewer
        isOpen={viewerIndex !== null}
        count={photoKeys.length}
        initialIndex={viewerIndex ?? 0}
        renderPhoto={renderFullPhoto}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
