import { useTranslation } from 'react-i18next';

import { useUnsentContent } from '../../hooks/chat/useUnsentContent';
import { describeLastMessage, describeUnsentMessage } from '../../utils/chat/chatLabels';
import type { Conversation } from '../../utils/chat/types';
import { AppText } from '../Common/AppText';

type ChatPreviewProps = { conversation: Conversation; isUnread: boolean };

const PREFIX_COLORS = { refused: 'danger', queued: 'warning', draft: 'brand' } as const;

/** One line: an unread message, or else what the member has not sent yet, or the last message. */
export function ChatPreview({ conversation, isUnread }: ChatPreviewProps) {
  const { t } = useTranslation();
  const unsent = useUnsentContent(conversation);

  if (unsent && !isUnread) {
    return (
      <AppText variant="detail" color="hint" numberOfLines={1}>
        <AppText variant="label" color={PREFIX_COLORS[unsent.kind]}>
          {t(`chat.preview.${unsent.kind}`)}
        </AppText>{' '}
        {describeUnsentMessage(unsent.content)}
      </AppText>
    );
  }
  const readColor = conversation.lastMessage ? 'hint' : 'success';
  return (
    <AppText
      variant="detail"
      color={isUnread ? 'heading' : readColor}
      isBold={isUnread}
      numberOfLines={1}
    >
      {describeLastMessage(conversation)}
    </AppText>
  );
}
