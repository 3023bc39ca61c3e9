import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { OperationName } from '../../../domain/contract';
import { queryClient } from '../../services/query/queryClient';

/** Refetches an operation's stale queries when a screen that stayed mounted is shown again. */
export function useRefetchOnFocus(name: OperationName): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const filters = { queryKey: [name], type: 'active', stale: true } as const;
        void queryClient.refetchQueries(filters, { cancelRefetch: false });
      }),
    [navigation, name],
  );
}
