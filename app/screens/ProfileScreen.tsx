import { Screen } from '../components/Common/Screen';

export function ProfileScreen() {
  return <Screen title="Profile">{null}</Screen>;
}
