import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationState } from '../../../domain/model/chat';
import { useChatPartner } from '../../hooks/chat/useChatPartner';
import { IconButton } from '../Common/IconButton';
import { Screen } from '../Common/Screen';
import { ConnectionMenuSheet } from '../Connections/ConnectionMenuSheet';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHeader } from './ConversationHeader';
import { MessagesSection } from './MessagesSection';

type ConversationPageProps = { partnerId: string; state: ConversationState; onBack: () => void };

export function ConversationPage({ partnerId, state, onBack }: ConversationPageProps) {
  const { t } = useTranslation();
  const { member, overlap } = useChatPartner(partnerId, state !== 'unavailable');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen
      title={t('chat.conversationTitle')}
      center={
        member === undefined ? undefined : <ConversationHeader member={member} overlap={overlap} />
      }
      actions={
        member && (
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      offlineDetail={state === 'open' ? t('chat.offlineDetail') : undefined}
      footer={<ConversationFooter partnerId={partnerId} state={state} />}
      onBack={onBack}
    >
      <MessagesSection partnerId={partnerId} partner={member ?? null} canSend={state === 'open'} />
      {member && (
        <ConnectionMenuSheet
          member={member}
          hasMessageAction={false}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
