import { useState } from 'react';

import type { ConnectionList, ConnectionView } from '../../../domain/contract/connections';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRefetchOnFocus } from '../api/useRefetchOnFocus';
import { useConnectionMemberIds } from './useConnectionMemberIds';

/** The server's pages of `list`, filtered by the live connections so that a tap shows at once. */
export function useConnectionList(list: ConnectionList) {
  const { query, items: fetchedItems } = usePagedQuery('listConnections', { list });
  useRefetchOnFocus('listConnections');
  const listedIds = new Set(useConnectionMemberIds(list));
  const connectedIds = new Set(useConnectionMemberIds('connected'));
  const [acceptedById, setAcceptedById] = useState<Record<string, ConnectionView>>({});

  const items = [
    ...fetchedItems.filter(({ member }) => listedIds.has(member.id)),
    ...Object.values(acceptedById).filter(({ member }) => connectedIds.has(member.id)),
  ].sort(compareNewestFirst);

  return {
    query,
    items,
    /** Keeps an incoming request in its position after it is accepted. */
    keepAcceptedItem: (item: ConnectionView) =>
      setAcceptedById((accepted) => ({ ...accepted, [item.member.id]: item })),
  };
}

function compareNewestFirst(first: ConnectionView, second: ConnectionView): number {
  return second.updatedAt - first.updatedAt || (first.member.id < second.member.id ? 1 : -1);
}
