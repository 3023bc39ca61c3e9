import { Screen } from '../components/Common/Screen';

export function ConnectionsScreen() {
  return <Screen title="Connections">{null}</Screen>;
}
