import { useMutation } from '@tanstack/react-query';

import type { MediaKind } from '../../../domain/media';
import { addPhotos } from '../../controllers/photos/addPhotos';

/** `onAdded` receives the media keys of the picked photos, whose uploads have started. */
export function usePhotoPicker(kind: MediaKind, onAdded: (keys: string[]) => void) {
  const { mutate, isPending } = useMutation({
    mutationFn: (maxCount: number) => addPhotos(kind, maxCount),
    onSuccess: (keys) => {
      if (keys.length > 0) onAdded(keys);
    },
  });
  return { pickPhotos: (maxCount: number) => mutate(maxCount), isPicking: isPending };
}
