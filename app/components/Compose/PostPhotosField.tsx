import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/layout';
import { UploadThumbnail } from '../Media/UploadThumbnail';

type PostPhotosFieldProps = { imageKeys: string[]; onRemove: (key: string) => void };

export function PostPhotosField({ imageKeys, onRemove }: PostPhotosFieldProps) {
  return (
    <View style={styles.row}>
      {imageKeys.map((key, index) => (
        <UploadThumbnail
          key={key}
          mediaKey={key}
          position={index + 1}
          onRemove={() => onRemove(key)}
          style={styles.thumbnail}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The minimum keeps a thumbnail's Retry and Remove targets apart on narrow phones.
  thumbnail: { width: '23%', minWidth: 80 },
});
