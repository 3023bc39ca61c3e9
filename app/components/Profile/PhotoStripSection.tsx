import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/theme';
import { useCapabilities } from '../../hooks/account/useCapabilities';
import { ChipRow } from '../Common/ChipRow';
import { PressableScale } from '../Common/PressableScale';
import { SectionHeading } from '../Common/SectionHeading';
import { MediaImage } from '../Media/MediaImage';
import { MediaViewer } from '../Media/MediaViewer';
import { sectionStyles } from './sectionStyles';

type PhotoStripSectionProps = { photoKeys: string[] };

const THUMBNAIL_SIZE = 114;

export function PhotoStripSection({ photoKeys }: PhotoStripSectionProps) {
  const { t } = useTranslation();
  const { hasMedia } = useCapabilities();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  if (!hasMedia || photoKeys.length === 0) return null;

  const getPhotoLabel = (index: number) =>
    t('photos.photoOfTotal', { position: index + 1, total: photoKeys.length });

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
      <MediaViewer
        isOpen={viewerIndex !== null}
        mediaKeys={photoKeys}
        initialIndex={viewerIndex ?? 0}
        getLabel={getPhotoLabel}
        onClose={() => setViewerIndex(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
});
