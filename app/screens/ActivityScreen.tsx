import { Screen } from '../components/Common/Screen';

export function ActivityScreen() {
  return <Screen title="Activity">{null}</Screen>;
}
