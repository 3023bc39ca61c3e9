import { Screen } from '../components/Common/Screen';

export function AdminScreen() {
  return <Screen title="Admin">{null}</Screen>;
}
