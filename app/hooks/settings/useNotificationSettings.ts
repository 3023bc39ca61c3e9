import { useQuery } from '@tanstack/react-query';

import type { NotificationSettings } from '../../../domain/push';
import {
  readNotificationSettings,
  updateNotificationSettings,
} from '../../services/notificationSettingsService';
import { queryClient } from '../../services/query/queryClient';
import { useAccount } from '../account/useAccount';
import { useAction } from '../api/useAction';

const queryKey = ['notificationSettings'];

export function useNotificationSettings() {
  const { id } = useAccount();
  const query = useQuery({ queryKey, queryFn: () => readNotificationSettings(id) });

  const { mutate, disabledReason } = useAction(
    (changes: Partial<NotificationSettings>) => updateNotificationSettings(id, changes),
    {
      onMutate: async (changes) => {
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData<NotificationSettings>(
          queryKey,
          (settings) => settings && { ...settings, ...changes },
        );
      },
      onError: () => queryClient.invalidateQueries({ queryKey }),
    },
  );

  return { query, updateSettings: mutate, disabledReason };
}
