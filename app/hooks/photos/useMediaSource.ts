import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { parseMediaKey } from '../../../domain/media';
import { getServices } from '../../services/appServices';
import { getPhotoFileUri } from '../../services/photos/photoFiles';
import { useUploadStore } from '../../stores/uploadStore';

/** A store may return signed URLs, which must stay valid for at least this long. */
const URL_STALE_TIME_MS = 5 * 60_000;

/** Resolves a media key to its local file while it is staged, and to the store's URL after that. */
export function useMediaSource(key: string | null): ImageSource | null {
  const isStaged = useUploadStore((state) => key !== null && key in state.statuses);
  const { media } = getServices();
  const isIdPhoto = key !== null && parseMediaKey(key)?.kind === 'id';

  const { data: uri } = useQuery({
    queryKey: ['mediaUri', key, isStaged],
    queryFn: key && media ? () => (isStaged ? getPhotoFileUri(key) : media.get(key)) : skipToken,
    staleTime: isStaged ? Infinity : URL_STALE_TIME_MS,
    networkMode: 'offlineFirst',
    meta: { isMemoryOnly: isStaged || isIdPhoto },
  });

  return useMemo(() => (key && uri ? { uri, cacheKey: key } : null), [key, uri]);
}
