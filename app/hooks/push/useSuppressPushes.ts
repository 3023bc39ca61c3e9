import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { suppressPushes } from '../../controllers/push/pushController';

/** Hides pushes that link to `path` while the calling screen is focused. */
export function useSuppressPushes(path: string): void {
  useFocusEffect(useCallback(() => suppressPushes(path), [path]));
}
