import { Screen } from '../components/Common/Screen';

export function SettingsScreen() {
  return <Screen title="Settings">{null}</Screen>;
}
