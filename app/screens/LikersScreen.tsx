import { Screen } from '../components/Common/Screen';

export function LikersScreen() {
  return <Screen title="Likers">{null}</Screen>;
}
