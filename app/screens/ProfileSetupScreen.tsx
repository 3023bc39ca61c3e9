import { Screen } from '../components/Common/Screen';

export function ProfileSetupScreen() {
  return <Screen title="ProfileSetup">{null}</Screen>;
}
