import { getMessageKind } from '../../../domain/chat';
import { canDiscardMessage } from '../../controllers/chat/outboxController';
import { playHaptic } from '../../services/hapticsService';
import { isOwnMessage, type MessageView } from '../../utils/chat/timeline';
import { useSheetSubject } from '../common/useSheetSubject';

const MESSAGE_ACTIONS = ['resend', 'copy', 'report', 'discard'] as const;
export type MessageAction = (typeof MESSAGE_ACTIONS)[number];

export interface MessageMenu {
  message: MessageView;
  actionNames: MessageAction[];
}

/** `openMenu` does nothing for a message to which no action applies. */
export function useMessageMenu({ canSend, canReport }: { canSend: boolean; canReport: boolean }) {
  const { subject: menu, sheetProps, openSheet } = useSheetSubject<MessageMenu>();

  function openMenu(message: MessageView) {
    const isApplicable: Record<MessageAction, boolean> = {
      resend: canSend && message.status === 'refused',
      copy: message.body !== '',
      report: canReport && !isOwnMessage(message) && getMessageKind(message) !== 'erased',
      discard: canDiscardMessage(message.id),
    };
    const actionNames = MESSAGE_ACTIONS.filter((name) => isApplicable[name]);
    if (actionNames.length === 0) return;
    playHaptic('light');
    openSheet({ message, actionNames });
  }

  return { menu, sheetProps, openMenu };
}
