import { Screen } from '../components/Common/Screen';

export function AboutScreen() {
  return <Screen title="About">{null}</Screen>;
}
