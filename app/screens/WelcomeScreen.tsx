import { Screen } from '../components/Common/Screen';

export function WelcomeScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
