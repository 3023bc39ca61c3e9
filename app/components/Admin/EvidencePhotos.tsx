import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { PressableScale } from '../Common/PressableScale';
import { MediaImage } from '../Media/MediaImage';
import { MediaViewer } from '../Media/MediaViewer';

type EvidencePhotosProps = {
  mediaKeys: string[];
  /** One for each key. Captioned photos are larger and are not cropped. */
  captions?: string[];
};

/** Thumbnails that open in the zoomable viewer. */
export function EvidencePhotos({ mediaKeys, captions }: EvidencePhotosProps) {
  const { t } = useTranslation();
  // A key instead of an index, so the viewer closes if the list recycles this card for another case.
  const [openKey, setOpenKey] = useState<string | null>(null);
  const openIndex = mediaKeys.findIndex((mediaKey) => mediaKey === openKey);
  if (mediaKeys.length === 0) return null;

  return (
    <View style={styles.grid}>
      {mediaKeys.map((mediaKey, index) => (
        <PressableScale
          key={mediaKey}
          aria-label={captions?.[index] ?? t('admin.openPhoto', { position: index + 1 })}
          onPress={() => setOpenKey(mediaKey)}
          style={[styles.cell, captions && styles.captionedCell]}
        >
          <MediaImage
            mediaKey={mediaKey}
            contentFit={captions ? 'contain' : 'cover'}
            style={styles.thumbnail}
          />
          {captions && (
            <AppText variant="caption" color="hint" align="center">
              {captions[index]}
            </AppText>
          )}
        </PressableScale>
      ))}
      <MediaViewer
        isOpen={openIndex >= 0}
        initialIndex={Math.max(openIndex, 0)}
        mediaKeys={mediaKeys}
        onClose={() => setOpenKey(null)}
        getLabel={(index) => captions?.[index] ?? t('photos.photo', { position: index + 1 })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  captionedCell: { width: '33.33%', gap: spacing.xs },
  thumbnail: { aspectRatio: 1, borderRadius: radii.control, backgroundColor: colors.divider },
});
