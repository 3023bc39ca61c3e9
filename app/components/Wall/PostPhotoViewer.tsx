import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoViewer } from '../Common/PhotoViewer';
import type { SheetProps } from '../Common/Sheet';
import { MediaImage } from '../Media/MediaImage';

type PostPhotoViewerProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  imageKeys: string[];
  initialIndex?: number;
};

export function PostPhotoViewer({ imageKeys, ...viewerProps }: PostPhotoViewerProps) {
  const { t } = useTranslation();
  const photos = imageKeys.map((mediaKey, index) => (
    <MediaImage
      key={mediaKey}
      mediaKey={mediaKey}
      label={t('wall.post.photo', { position: index + 1, total: imageKeys.length })}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  ));

  return (
    <PhotoViewer {...viewerProps} count={photos.length} renderPhoto={(index) => photos[index]} />
  );
}
