import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { ChatListItem } from '../../hooks/chat/useChatList';
import { selectUnreadCount, useChatStore } from '../../stores/chatStore';
import { formatConversationTime } from '../../utils/chat/chatLabels';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { CountBadge } from '../Common/CountBadge';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';
import { ChatPreview } from './ChatPreview';

type ChatCardProps = ChatListItem & { onPress: () => void };

export function ChatCard({ conversation, member, onPress }: ChatCardProps) {
  const { t } = useTranslation();
  const unreadCount = useChatStore((state) => selectUnreadCount(state, conversation.partnerId));
  const isUnread = unreadCount > 0;

  return (
    <Card onPress={onPress} style={styles.card}>
      <MemberAvatar member={member} />
      <View style={styles.text}>
        <View style={styles.line}>
          <MemberName member={member} />
          <AppText
            variant="caption"
            color={isUnread ? 'brand' : 'hint'}
            isBold={isUnread}
            style={styles.time}
          >
            {formatConversationTime(conversation)}
          </AppText>
        </View>
        <View style={styles.line}>
          <ChatPreview conversation={conversation} isUnread={isUnread} />
          {isUnread && (
            <View role="img" aria-label={t('chat.unread', { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: { flexShrink: 0 },
});
