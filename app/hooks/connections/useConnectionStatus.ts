import { useShallow } from 'zustand/react/shallow';

import type { ConnectionStatus } from '../../../domain/connections';
import { selectConnectionStatus, useConnectionStore } from '../../stores/connectionStore';
import { useAccount } from '../account/useAccount';

export function useConnectionStatus(memberId: string): ConnectionStatus {
  const { id } = useAccount();
  return useConnectionStore(useShallow((state) => selectConnectionStatus(state, id, memberId)));
}
