import { Screen } from '../components/Common/Screen';

export function DeleteAccountScreen() {
  return <Screen title="DeleteAccount">{null}</Screen>;
}
