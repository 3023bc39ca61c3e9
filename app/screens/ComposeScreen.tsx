import { PostComposer } from '../components/Compose/PostComposer';
import { PostEditor } from '../components/Compose/PostEditor';
import type { ScreenProps } from '../navigation/types';

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const postId = route.params?.postId;
  const goBack = () => navigation.goBack();

  return postId ? (
    <PostEditor postId={postId} onClose={goBack} />
  ) : (
    <PostComposer onClose={goBack} />
  );
}
