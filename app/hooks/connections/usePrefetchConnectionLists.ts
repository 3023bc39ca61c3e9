import { usePagedQuery } from '../api/usePagedQuery';
import { useConnectionCounts } from './useConnectionCounts';

/** Keeps each non-empty list cached, so that one that was never selected is available offline. */
export function usePrefetchConnectionLists(): void {
  const counts = useConnectionCounts();
  usePagedQuery('listConnections', { list: 'incoming' }, { enabled: Boolean(counts?.incoming) });
  usePagedQuery('listConnections', { list: 'outgoing' }, { enabled: Boolean(counts?.outgoing) });
  usePagedQuery('listConnections', { list: 'connected' }, { enabled: Boolean(counts?.connected) });
}
