import { StyleSheet } from 'react-native';

import { PhotoViewer } from '../Common/PhotoViewer';
import { MediaImage } from './MediaImage';

type MediaViewerProps = {
  isOpen: boolean;
  mediaKeys: string[];
  initialIndex?: number;
  /** Returns the accessible name of the photo at `index`. */
  getLabel: (index: number) => string;
  onClose: () => void;
};

export function MediaViewer({ mediaKeys, getLabel, ...viewerProps }: MediaViewerProps) {
  const photos = mediaKeys.map((mediaKey, index) => (
    <MediaImage
      key={mediaKey}
      mediaKey={mediaKey}
      label={getLabel(index)}
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  ));

  return (
    <PhotoViewer {...viewerProps} count={photos.length} renderPhoto={(index) => photos[index]} />
  );
}
