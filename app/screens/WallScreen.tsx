import { Screen } from '../components/Common/Screen';

export function WallScreen() {
  return <Screen title="Wall">{null}</Screen>;
}
