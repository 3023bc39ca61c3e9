import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/Common/IconButton';
import { Screen } from '../components/Common/Screen';
import { FeedFilterBar } from '../components/Wall/FeedFilterBar';
import { FeedSection } from '../components/Wall/FeedSection';
import { useComposeAction } from '../hooks/wall/useComposeAction';
import type { TabScreenProps } from '../navigation/types';
import { useFeedStore } from '../stores/feedStore';
import { useWallStore } from '../stores/wallStore';

export function WallScreen({ navigation }: TabScreenProps<'Wall'>) {
  const { t } = useTranslation();
  const selection = useFeedStore((state) => state.selection);
  const lastPublishedPostId = useFeedStore((state) => state.lastPublishedPostId);
  const hasUnreadActivity = useWallStore((state) => state.unreadActivityAt !== null);
  const composeAction = useComposeAction();

  return (
    <Screen
      icon="newspaper"
      title={t('wall.title')}
      subtitle={t('wall.subtitle')}
      offlineDetail={t('wall.offline.banner')}
      actions={
        <>
          <IconButton
            icon="bookmark-outline"
            label={t('wall.saved.title')}
            onPress={() => navigation.navigate('SavedPosts')}
          />
          <IconButton
            icon="notifications-outline"
            label={t(hasUnreadActivity ? 'activity.openUnread' : 'activity.title')}
            hasDot={hasUnreadActivity}
            onPress={() => navigation.navigate('Activity')}
          />
          <IconButton {...composeAction} icon="create-outline" />
        </>
      }
    >
      <FeedFilterBar selection={selection} />
      {/* The key reopens the feed at its top after a filter change or a new post of one's own. */}
      <FeedSection key={JSON.stringify([selection, lastPublishedPostId])} selection={selection} />
    </Screen>
  );
}
