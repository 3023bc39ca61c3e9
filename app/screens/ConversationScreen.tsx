import { useTranslation } from 'react-i18next';

import { linkPaths } from '../../domain/links';
import { ConversationFallback } from '../components/Chat/ConversationFallback';
import { ConversationPage } from '../components/Chat/ConversationPage';
import { Screen } from '../components/Common/Screen';
import { ScrollBody } from '../components/Common/ScrollBody';
import { useConversationAccess } from '../hooks/chat/useConversationAccess';
import { useSuppressPushes } from '../hooks/push/useSuppressPushes';
import type { ScreenProps } from '../navigation/types';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const access = useConversationAccess(memberId);
  useSuppressPushes(linkPaths.conversation(memberId));
  const goBack = () => navigation.goBack();

  if (access === 'loading' || access === 'missing') {
    return (
      <Screen title={t('chat.conversationTitle')} onBack={goBack}>
        <ScrollBody>
          <ConversationFallback isLoading={access === 'loading'} />
        </ScrollBody>
      </Screen>
    );
  }
  return <ConversationPage partnerId={memberId} state={access} onBack={goBack} />;
}
