import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '../components/Common/ErrorBoundary';
import { Icon } from '../components/Common/Icon';
import { TabBar } from '../components/Common/TabBar';
import { useMemberSync } from '../hooks/account/useMemberSync';
import { useUnreadChatCount } from '../hooks/chat/useUnreadChatCount';
import { useIncomingRequestCount } from '../hooks/connections/useIncomingRequestCount';
import { ChatsScreen } from '../screens/ChatsScreen';
import { ConnectionsScreen } from '../screens/ConnectionsScreen';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { WallScreen } from '../screens/WallScreen';
import { YouScreen } from '../screens/YouScreen';
import type { ScreenProps, TabParamList } from './types';
import { usePendingLink } from './usePendingLink';

type TabIconName = 'compass' | 'people' | 'chatbubbles' | 'newspaper' | 'person';

const Tab = createBottomTabNavigator<TabParamList>();

function buildTabOptions(
  title: string,
  icon: TabIconName,
  badgeCount = 0,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'brand' : 'body'}
      />
    ),
  };
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>) {
  const { t } = useTranslation();
  const requestCount = useIncomingRequestCount();
  const unreadChatCount = useUnreadChatCount();
  useMemberSync();
  usePendingLink(navigation);

  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      <Tab.Screen
        name="Discover"
        component={DiscoverScreen}
        options={buildTabOptions(t('navigation.tabs.discover'), 'compass')}
      />
      <Tab.Screen
        name="Connections"
        component={ConnectionsScreen}
        options={buildTabOptions(t('navigation.tabs.connections'), 'people', requestCount)}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={buildTabOptions(t('navigation.tabs.chats'), 'chatbubbles', unreadChatCount)}
      />
      <Tab.Screen
        name="Wall"
        component={WallScreen}
        options={buildTabOptions(t('navigation.tabs.wall'), 'newspaper')}
      />
      <Tab.Screen
        name="You"
        component={YouScreen}
        options={buildTabOptions(t('navigation.tabs.you'), 'person')}
      />
    </Tab.Navigator>
  );
}
