import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** Loads the city list on first use, so that start-up does not evaluate it. */
export function useCitySearch(searchText: string) {
  const query = useQuery({
    queryKey: ['cityList'],
    queryFn: () => import('../../../domain/cities'),
    staleTime: 'static',
    networkMode: 'offlineFirst',
    structuralSharing: false,
    meta: { isMemoryOnly: true },
  });
  const cityList = query.data;
  const cities = useMemo(() => cityList?.searchCities(searchText) ?? [], [cityList, searchText]);
  return { query, cities };
}
