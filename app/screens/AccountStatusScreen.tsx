import { Screen } from '../components/Common/Screen';

export function AccountStatusScreen() {
  return <Screen title="AccountStatus">{null}</Screen>;
}
