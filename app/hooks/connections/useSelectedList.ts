import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';

import { CONNECTION_LISTS, type ConnectionList } from '../../../domain/contract/connections';
import type { TabScreenProps } from '../../navigation/types';
import { useConnectionCounts } from './useConnectionCounts';

const LISTS_BY_PRIORITY = ['incoming', 'connected', 'outgoing'] as const;

/**
 * Each visit to the tab opens on the first non-empty list by priority. That list is then stored in
 * the route, so answering the last request does not switch to another.
 */
export function useSelectedList({
  navigation,
  route,
}: TabScreenProps<'Connections'>): ConnectionList {
  const counts = useConnectionCounts();
  const isActiveTab = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const routeList = CONNECTION_LISTS.find((list) => list === route.params?.list);
  const defaultList = LISTS_BY_PRIORITY.find((list) => counts && counts[list] > 0);

  useEffect(() => {
    const list = isActiveTab ? (routeList ?? defaultList) : undefined;
    if (list !== routeList) navigation.setParams({ list });
  }, [navigation, isActiveTab, routeList, defaultList]);

  return routeList ?? defaultList ?? 'incoming';
}
