import { Screen } from '../components/Common/Screen';

export function ChatsScreen() {
  return <Screen title="Chats">{null}</Screen>;
}
