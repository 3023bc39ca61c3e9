import { useMutation } from '@tanstack/react-query';

import { requestPosition } from '../../services/locationService';

/** `data` is null if the permission is denied. The position never leaves the device. */
export function useNearestCity() {
  return useMutation({
    mutationFn: async () => {
      const position = await requestPosition();
      if (!position) return null;
      const { findNearestCity } = await import('../../../domain/cities');
      return findNearestCity(position);
    },
  });
}
