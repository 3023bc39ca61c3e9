import { Screen } from '../components/Common/Screen';

export function MemberPostsScreen() {
  return <Screen title="MemberPosts">{null}</Screen>;
}
