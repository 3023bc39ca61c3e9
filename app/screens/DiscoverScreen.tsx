import { Screen } from '../components/Common/Screen';

export function DiscoverScreen() {
  return <Screen title="Discover">{null}</Screen>;
}
