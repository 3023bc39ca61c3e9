import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { spacing } from '../../constants/layout';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useFeed } from '../../hooks/wall/useFeed';
import { useHasNewPosts } from '../../hooks/wall/useHasNewPosts';
import { toFeedFilter, type FeedSelection } from '../../stores/feedStore';
import { AppText } from '../Common/AppText';
import { FeedEmptyState } from './FeedEmptyState';
import { NewPostsPill } from './NewPostsPill';
import { PostList } from './PostList';

type FeedSectionProps = { selection: FeedSelection };

export function FeedSection({ selection }: FeedSectionProps) {
  const { t } = useTranslation();
  const filter = toFeedFilter(selection);
  const feed = useFeed(filter);
  const hasNewPosts = useHasNewPosts(filter, feed);
  const { isRefreshing, refreshList } = usePullToRefresh(feed.query);
  const listRef = useRef<FlashListRef<PostView>>(null);
  useScrollToTop(listRef);
  const isFullyLoaded = feed.posts.length > 0 && !feed.query.hasNextPage;

  function showNewPosts() {
    listRef.current?.scrollToOffset({ offset: 0, animated: true });
    refreshList();
  }

  return (
    <View style={styles.section}>
      <PostList
        ref={listRef}
        query={feed.query}
        items={feed.posts}
        onScroll={feed.trackScrollOffset}
        empty={<FeedEmptyState selection={selection} />}
        footer={
          isFullyLoaded && (
            <AppText variant="detail" color="hint" align="center" style={styles.footer}>
              {t('wall.feed.end')}
            </AppText>
          )
        }
      />
      {(hasNewPosts || isRefreshing) && (
        <NewPostsPill isBusy={isRefreshing} onPress={showNewPosts} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
  footer: { paddingVertical: spacing.md },
});
