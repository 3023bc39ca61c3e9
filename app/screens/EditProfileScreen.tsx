import { Screen } from '../components/Common/Screen';

export function EditProfileScreen() {
  return <Screen title="EditProfile">{null}</Screen>;
}
