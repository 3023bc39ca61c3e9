import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/common/useIsOnline';
import { EmptyState } from '../Common/EmptyState';
import { OfflineState } from '../Common/OfflineState';
import { MessageSkeleton } from './MessageSkeleton';

type ConversationFallbackProps = { isLoading: boolean };

/** The same for a stranger and for a hidden member, so that it reveals no block. */
export function ConversationFallback({ isLoading }: ConversationFallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (isLoading) return isOnline ? <MessageSkeleton /> : <OfflineState />;
  return (
    <EmptyState
      icon="chatbubbles-outline"
      tone="neutral"
      title={t('chat.missing.title')}
      message={t('chat.missing.message')}
      action={{
        label: t('chat.missing.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
      }}
    />
  );
}
