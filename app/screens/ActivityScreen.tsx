import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/Common/EmptyState';
import { QueryList } from '../components/Common/QueryList';
import { Screen } from '../components/Common/Screen';
import { SkeletonRows } from '../components/Common/SkeletonRows';
import { ActivityCard } from '../components/Wall/ActivityCard';
import { spacing } from '../constants/layout';
import { useActivity } from '../hooks/wall/useActivity';
import { useComposeAction } from '../hooks/wall/useComposeAction';
import type { ScreenProps } from '../navigation/types';

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>) {
  const { t } = useTranslation();
  const { query, items } = useActivity();
  const composeAction = useComposeAction();

  return (
    <Screen
      title={t('activity.title')}
      subtitle={t('activity.subtitle')}
      onBack={() => navigation.goBack()}
    >
      <QueryList
        query={query}
        items={items}
        gap={spacing.sm}
        keyExtractor={(activity) => activity.id}
        renderItem={({ item }) => (
          <ActivityCard
            activity={item}
            onPress={() => navigation.navigate('Post', { postId: item.postId })}
          />
        )}
        skeleton={<SkeletonRows />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('activity.empty.title')}
            message={t('activity.empty.message')}
            action={composeAction}
          />
        }
      />
    </Screen>
  );
}
