import { Screen } from '../components/Common/Screen';

export function GuidelinesScreen() {
  return <Screen title="Guidelines">{null}</Screen>;
}
