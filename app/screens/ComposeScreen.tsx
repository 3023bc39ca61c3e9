import { Screen } from '../components/Common/Screen';

export function ComposeScreen() {
  return <Screen title="Compose">{null}</Screen>;
}
