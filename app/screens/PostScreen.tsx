import { Screen } from '../components/Common/Screen';

export function PostScreen() {
  return <Screen title="Post">{null}</Screen>;
}
