import { useTranslation } from 'react-i18next';

import { PostThreadSection } from '../components/Comments/PostThreadSection';
import { Screen } from '../components/Common/Screen';
import { PostFallback } from '../components/Wall/PostFallback';
import { PostSheetProvider } from '../components/Wall/PostSheetProvider';
import { usePost } from '../hooks/wall/usePost';
import type { ScreenProps } from '../navigation/types';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>) {
  const { t } = useTranslation();
  const { postId, focus } = route.params;
  const { query, post } = usePost(postId, { refetchOnMount: 'always' });
  const goBack = () => navigation.goBack();

  return (
    <Screen
      title={t('wall.post.title')}
      offlineDetail={t('wall.offline.postBanner')}
      onBack={goBack}
    >
      <PostSheetProvider onPostRemoved={goBack}>
        {post ? (
          <PostThreadSection post={post} shouldFocusInput={focus === 'comment'} />
        ) : (
          <PostFallback query={query} />
        )}
      </PostSheetProvider>
    </Screen>
  );
}
