import { Screen } from '../components/Common/Screen';

export function PrivacyScreen() {
  return <Screen title="Privacy">{null}</Screen>;
}
