import { useShallow } from 'zustand/react/shallow';

import type { ConnectionList } from '../../../domain/contract/connections';
import { selectMemberIds, useConnectionStore } from '../../stores/connectionStore';
import { useAccount } from '../account/useAccount';

/** The ids of all members in `list`, live and in no particular order. */
export function useConnectionMemberIds(list: ConnectionList): string[] {
  const { id } = useAccount();
  return useConnectionStore(useShallow((state) => selectMemberIds(state, id, list)));
}
