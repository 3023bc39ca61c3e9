import { Screen } from '../components/Common/Screen';

export function ConversationScreen() {
  return <Screen title="Conversation">{null}</Screen>;
}
