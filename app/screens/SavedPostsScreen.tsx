import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/Common/EmptyState';
import { Screen } from '../components/Common/Screen';
import { PostList } from '../components/Wall/PostList';
import { usePagedQuery } from '../hooks/api/usePagedQuery';
import type { ScreenProps } from '../navigation/types';

export function SavedPostsScreen({ navigation }: ScreenProps<'SavedPosts'>) {
  const { t } = useTranslation();
  const savedPosts = usePagedQuery('listSavedPosts', {}, { refetchOnMount: 'always' });

  return (
    <Screen
      title={t('wall.saved.title')}
      subtitle={t('wall.saved.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <PostList
        {...savedPosts}
        empty={
          <EmptyState
            icon="bookmark-outline"
            title={t('wall.saved.empty.title')}
            message={t('wall.saved.empty.message')}
            action={{
              label: t('wall.browse'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Wall' }),
            }}
          />
        }
      />
    </Screen>
  );
}
