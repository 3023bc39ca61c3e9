import { useTranslation } from 'react-i18next';

import { hasErrorReason } from '../../domain/errors';
import { EmptyState } from '../components/Common/EmptyState';
import { Screen } from '../components/Common/Screen';
import { PostList } from '../components/Wall/PostList';
import { usePagedQuery } from '../hooks/api/usePagedQuery';
import type { ScreenProps } from '../navigation/types';

export function MemberPostsScreen({ navigation, route }: ScreenProps<'MemberPosts'>) {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const { query, items } = usePagedQuery(
    'listMemberPosts',
    { memberId },
    { refetchOnMount: 'always' },
  );

  function renderEmptyState(reason: 'empty' | 'unavailable') {
    return (
      <EmptyState
        icon="newspaper-outline"
        title={t(`wall.memberPosts.${reason}`)}
        message={t('wall.unavailable.message')}
        action={{
          label: t('wall.browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Wall' }),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('wall.memberPosts.title')}
      subtitle={items[0]?.author.displayName}
      onBack={() => navigation.goBack()}
    >
      <PostList
        query={query}
        items={items}
        empty={renderEmptyState('empty')}
        renderError={(error) =>
          hasErrorReason(error, 'notAvailable') ? renderEmptyState('unavailable') : undefined
        }
      />
    </Screen>
  );
}
