import { useTranslation } from 'react-i18next';

import type { ConversationState } from '../../../domain/model/chat';
import { AppText } from '../Common/AppText';
import { MessageComposer } from './MessageComposer';

type ConversationFooterProps = { partnerId: string; state: ConversationState };

export function ConversationFooter({ partnerId, state }: ConversationFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      {state !== 'open' && (
        <AppText aria-live="polite" variant="detail" color="hint" align="center">
          {t(`chat.states.${state}`)}
        </AppText>
      )}
      {state !== 'ended' && (
        <MessageComposer partnerId={partnerId} disabled={state === 'unavailable'} />
      )}
    </>
  );
}
