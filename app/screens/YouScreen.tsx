import { Screen } from '../components/Common/Screen';

export function YouScreen() {
  return <Screen title="You">{null}</Screen>;
}
