import { useMemo } from 'react';

import type { PointEntryView } from '../../../domain/contract/points';
import { toLocalDay } from '../../utils/formatDates';
import { useOperationQuery } from '../api/useOperationQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRefetchOnFocus } from '../api/useRefetchOnFocus';

export interface LedgerItem {
  entry: PointEntryView;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export function usePoints() {
  const totalsQuery = useOperationQuery('getPointTotals', {}, { staleTime: 0 });
  const { query, items: entries } = usePagedQuery('listPointEntries', {}, { staleTime: 0 });
  useRefetchOnFocus('getPointTotals');
  useRefetchOnFocus('listPointEntries');
  const rows = useMemo(() => markDayBoundaries(entries), [entries]);

  /** The totals and the ledger refresh together, so that they agree. */
  async function refetchPoints() {
    const results = await Promise.all([totalsQuery.refetch(), query.refetch()]);
    return { isError: results.some(({ isError }) => isError) };
  }

  return {
    totalsQuery: { ...totalsQuery, refetch: refetchPoints },
    ledgerQuery: { ...query, refetch: refetchPoints },
    rows,
  };
}

function markDayBoundaries(entries: PointEntryView[]): LedgerItem[] {
  const days = entries.map((entry) => toLocalDay(entry.createdAt));
  return entries.map((entry, index) => ({
    entry,
    isFirstOfDay: days[index] !== days[index - 1],
    isLastOfDay: days[index] !== days[index + 1],
  }));
}
