import { getConnectionStatus, type ConnectionStatus } from '../../domain/connections';
import type { ConnectionList } from '../../domain/contract/connections';
import type { EpochMs } from '../../domain/contract/views';
import type { Connection } from '../../domain/model/connection';
import { createMemberStore } from './createMemberStore';

export type ConfirmedConnection = Connection & { updatedAt: EpochMs };

/** Both records are keyed by the other member's id. */
interface ConnectionState {
  /** As last read from the server. Null until the first snapshot on this device. */
  confirmed: Record<string, ConfirmedConnection> | null;
  /** The expected results of actions that the listener has not reported yet. */
  optimistic: Record<string, Connection>;
}

export const useConnectionStore = createMemberStore<ConnectionState>(
  'connections',
  { confirmed: null, optimistic: {} },
  { partialize: ({ confirmed }) => ({ confirmed }) },
);

export function selectConnectionStatus(
  { confirmed, optimistic }: ConnectionState,
  viewerId: string,
  memberId: string,
): ConnectionStatus {
  return getConnectionStatus(optimistic[memberId] ?? confirmed?.[memberId], viewerId, Date.now());
}

export function selectMemberIds(
  state: ConnectionState,
  viewerId: string,
  list: ConnectionList,
): string[] {
  return Object.keys({ ...state.confirmed, ...state.optimistic }).filter(
    (memberId) => selectConnectionStatus(state, viewerId, memberId).kind === list,
  );
}
