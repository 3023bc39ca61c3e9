import { Screen } from '../components/Common/Screen';

export function BlockedMembersScreen() {
  return <Screen title="BlockedMembers">{null}</Screen>;
}
