import { Screen } from '../components/Common/Screen';

export function VerificationScreen() {
  return <Screen title="Verification">{null}</Screen>;
}
