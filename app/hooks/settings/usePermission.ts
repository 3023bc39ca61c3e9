import { useMutation, useQuery } from '@tanstack/react-query';

import { requestPushPermission } from '../../controllers/push/pushController';
import { getServices } from '../../services/appServices';
import { getLocationPermission, requestLocationPermission } from '../../services/locationService';
import { openSystemSettings } from '../../services/systemSettingsService';

const PERMISSIONS = {
  location: { read: getLocationPermission, request: requestLocationPermission },
  notifications: {
    read: () => getServices().notifier.getPermission(),
    request: requestPushPermission,
  },
};

/** The system's state of a permission, read again whenever the app returns to the foreground. */
export function usePermission(name: keyof typeof PERMISSIONS) {
  const { read, request } = PERMISSIONS[name];
  const { data: state, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: read,
    staleTime: 0,
    networkMode: 'always',
    meta: { isMemoryOnly: true },
  });

  const { mutate } = useMutation({
    // The system prompts only once. After that, only its settings change the permission.
    mutationFn: (): Promise<unknown> =>
      state === 'undetermined' ? request() : openSystemSettings(),
    onSettled: () => refetch(),
  });

  return { state, changePermission: () => mutate() };
}
