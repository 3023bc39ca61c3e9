import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../domain/errors';
import { EmptyState } from '../components/Common/EmptyState';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { SkeletonRows } from '../components/Common/SkeletonRows';
import { LikerCard } from '../components/Wall/LikerCard';
import { PostFallback } from '../components/Wall/PostFallback';
import { spacing } from '../constants/layout';
import { usePagedQuery } from '../hooks/api/usePagedQuery';
import type { ScreenProps } from '../navigation/types';

export function LikersScreen({ navigation, route }: ScreenProps<'Likers'>) {
  const { t } = useTranslation();
  const { postId } = route.params;
  const { query, items } = usePagedQuery('listLikers', { postId }, { refetchOnMount: 'always' });

  return (
    <Screen title={t('wall.likes.title')} onBack={() => navigation.goBack()}>
      {hasErrorReason(query.error, 'notAvailable') ? (
        <PostFallback query={query} />
      ) : (
        <QueryList
          query={query}
          items={items}
          gap={spacing.sm}
          keyExtractor={(member) => member.id}
          renderItem={({ item }) => <LikerCard member={item} />}
          skeleton={<SkeletonRows />}
          empty={
            <EmptyState
              icon="thumbs-up-outline"
              title={t('wall.likes.empty.title')}
              message={t('wall.likes.empty.message')}
            />
          }
        />
      )}
    </Screen>
  );
}
