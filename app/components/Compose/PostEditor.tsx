import { useTranslation } from 'react-i18next';

import { usePost } from '../../hooks/wall/usePost';
import { Screen } from '../Common/Screen';
import { PostFallback } from '../Wall/PostFallback';
import { PostComposer } from './PostComposer';

type PostEditorProps = { postId: string; onClose: () => void };

/** Loads an existing post into the composer. */
export function PostEditor({ postId, onClose }: PostEditorProps) {
  const { t } = useTranslation();
  const { query, post } = usePost(postId);
  if (post) return <PostComposer editedPost={post} onClose={onClose} />;

  return (
    <Screen title={t('compose.editTitle')} onClose={onClose}>
      <PostFallback query={query} />
    </Screen>
  );
}
