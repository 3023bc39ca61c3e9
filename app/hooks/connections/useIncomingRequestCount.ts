import { useConnectionMemberIds } from './useConnectionMemberIds';

export function useIncomingRequestCount(): number {
  return useConnectionMemberIds('incoming').length;
}
