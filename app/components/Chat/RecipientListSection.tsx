import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { foldForSearch } from '../../../domain/text';
import { queueMessage } from '../../controllers/chat/outboxController';
import { useChatList } from '../../hooks/chat/useChatList';
import { playHaptic } from '../../services/hapticsService';
import { AppText } from '../Common/AppText';
import { EmptyState } from '../Common/EmptyState';
import { QueryFallback } from '../Common/QueryFallback';
import { SkeletonRows } from '../Common/SkeletonRows';
import { SearchField } from '../Pickers/SearchField';
import { RecipientRow } from './RecipientRow';

type RecipientListSectionProps = { postId: string };

/** The member's connections, most recent conversation first, each with a button to send the post. */
export function RecipientListSection({ postId }: RecipientListSectionProps) {
  const { t } = useTranslation();
  const { query, items } = useChatList();
  const [searchText, setSearchText] = useState('');
  const [messageIdsByRecipient, setMessageIdsByRecipient] = useState<Record<string, string>>({});

  const recipients = items.flatMap(({ conversation, member }) =>
    member && conversation.state === 'open' ? [member] : [],
  );
  const matches = recipients.filter(({ displayName }) =>
    foldForSearch(displayName).includes(foldForSearch(searchText)),
  );

  function sendPost(recipientId: string) {
    playHaptic('medium');
    const messageId = queueMessage(recipientId, { postId });
    setMessageIdsByRecipient((messageIds) => ({ ...messageIds, [recipientId]: messageId }));
  }

  if (recipients.length === 0) {
    return (
      <QueryFallback
        query={query}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('chat.sendPost.empty.title')}
            message={t('chat.sendPost.empty.message')}
          />
        }
      />
    );
  }
  return (
    <>
      <SearchField
        label={t('chat.sendPost.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlashList
        data={matches}
        extraData={messageIdsByRecipient}
        keyExtractor={({ id }) => id}
        renderItem={({ item: member }) => (
          <RecipientRow
            member={member}
            messageId={messageIdsByRecipient[member.id]}
            onSend={() => sendPost(member.id)}
          />
        )}
        ListEmptyComponent={
          <AppText variant="detail" color="hint" align="center">
            {t('chat.sendPost.noMatch')}
          </AppText>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
