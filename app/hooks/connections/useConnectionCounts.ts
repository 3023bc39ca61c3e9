import type { ConnectionList } from '../../../domain/contract/connections';
import { useConnectionStore } from '../../stores/connectionStore';
import { useConnectionMemberIds } from './useConnectionMemberIds';

/** Null until the connections have been loaded once on this device. */
export function useConnectionCounts(): Record<ConnectionList, number> | null {
  const isLoaded = useConnectionStore((state) => state.confirmed !== null);
  const counts = {
    incoming: useConnectionMemberIds('incoming').length,
    outgoing: useConnectionMemberIds('outgoing').length,
    connected: useConnectionMemberIds('connected').length,
  };
  return isLoaded ? counts : null;
}
