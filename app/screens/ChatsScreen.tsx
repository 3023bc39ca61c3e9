import { useTranslation } from 'react-i18next';

import { ChatCard } from '../components/Chat/ChatCard';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { SkeletonRows } from '../components/Common/SkeletonRows';
import { spacing } from '../constants/theme';
import { useRefetchOnFocus } from '../hooks/api/useRefetchOnFocus';
import { useChatList } from '../hooks/chat/useChatList';
import type { TabScreenProps } from '../navigation/types';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>) {
  const { t } = useTranslation();
  const { query, items } = useChatList();
  useRefetchOnFocus('listChatPartners');

  return (
    <Screen icon="chatbubbles" title={t('chat.title')} subtitle={t('chat.subtitle')}>
      <QueryList
        query={query}
        items={items}
        gap={spacing.sm}
        keyExtractor={({ conversation }) => conversation.partnerId}
        renderItem={({ item }) => (
          <ChatCard
            {...item}
            onPress={() =>
              navigation.navigate('Conversation', { memberId: item.conversation.partnerId })
            }
          />
        )}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={t('chat.empty.title')}
            message={t('chat.empty.message')}
            action={{
              label: t('chat.empty.action'),
              onPress: () => navigation.navigate('Discover'),
            }}
          />
        }
      />
    </Screen>
  );
}
