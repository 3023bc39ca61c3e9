import { Screen } from '../components/Common/Screen';

export function AdminMemberScreen() {
  return <Screen title="AdminMember">{null}</Screen>;
}
