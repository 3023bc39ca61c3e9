import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { radii } from '../../constants/layout';
import { useOpenPostSheet } from '../../hooks/wall/useOpenPostSheet';
import { PressableScale } from '../Common/PressableScale';
import { MediaImage } from '../Media/MediaImage';

type PhotoMosaicProps = { post: PostView };

const TILE_GAP = 3;

/** By photo count, the columns of the mosaic: their relative widths and their photos' indexes. */
const LAYOUTS: Record<number, { flex: number; indexes: number[] }[]> = {
  1: [{ flex: 1, indexes: [0] }],
  2: [
    { flex: 1, indexes: [0] },
    { flex: 1, indexes: [1] },
  ],
  3: [
    { flex: 2, indexes: [0] },
    { flex: 1, indexes: [1, 2] },
  ],
  4: [
    { flex: 1, indexes: [0, 2] },
    { flex: 1, indexes: [1, 3] },
  ],
};

/** Has a fixed aspect ratio, so the card's height does not depend on the photos loading. */
export function PhotoMosaic({ post }: PhotoMosaicProps) {
  const { t } = useTranslation();
  const openPostSheet = useOpenPostSheet();
  const total = post.imageKeys.length;
  const columns = LAYOUTS[total];
  if (!columns) return null;

  function renderTile(photoIndex: number) {
    const mediaKey = post.imageKeys[photoIndex];
    return (
      <PressableScale
        key={photoIndex}
        aria-label={t('photos.photoOfTotal', { position: photoIndex + 1, total })}
        onPress={() => openPostSheet({ kind: 'photos', post, photoIndex })}
        style={styles.tile}
      >
        {!!mediaKey && <MediaImage mediaKey={mediaKey} style={StyleSheet.absoluteFill} />}
      </PressableScale>
    );
  }

  return (
    <View style={styles.mosaic}>
      {columns.map(({ flex, indexes }, columnIndex) => (
        <View key={columnIndex} style={{ flex, gap: TILE_GAP }}>
          {indexes.map(renderTile)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: {
    flexDirection: 'row',
    gap: TILE_GAP,
    aspectRatio: 3 / 2,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  tile: { flex: 1 },
});
