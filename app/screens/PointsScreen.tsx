import { Screen } from '../components/Common/Screen';

export function PointsScreen() {
  return <Screen title="Points">{null}</Screen>;
}
