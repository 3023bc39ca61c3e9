import { Screen } from '../components/Common/Screen';

export function SavedPostsScreen() {
  return <Screen title="SavedPosts">{null}</Screen>;
}
