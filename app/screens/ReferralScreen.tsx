import { Screen } from '../components/Common/Screen';

export function ReferralScreen() {
  return <Screen title="Referral">{null}</Screen>;
}
