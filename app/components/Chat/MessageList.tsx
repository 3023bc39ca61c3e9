import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../constants/theme';
import { useScrollToNewest } from '../../hooks/chat/useScrollToNewest';
import type { ListQueryState } from '../../hooks/common/queryState';
import type { MessageItem, TimelineItem } from '../../utils/chat/timeline';
import { formatDayLabel } from '../../utils/formatDates';
import { Chip } from '../Common/Chip';
import { IconButton } from '../Common/IconButton';
import { NextPageFooter } from '../Common/NextPageFooter';

type MessageListProps = {
  query: ListQueryState;
  items: TimelineItem[];
  renderMessage: (item: MessageItem) => ReactElement;
};

/** Starts at the newest message, follows new ones and holds still while older pages are added. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ query, items, renderMessage }: MessageListProps) {
  const { t } = useTranslation();
  const { listRef, isScrolledUp, handleScroll, handleLayout, scrollToNewest } =
    useScrollToNewest(items);
  const hasUnloadedMessages = query.data === undefined || query.hasNextPage;

  function loadOlderPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage?.();
  }

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={({ item }) =>
          item.type === 'day' ? (
            <Chip label={formatDayLabel(item.time)} style={styles.dayLabel} />
          ) : (
            renderMessage(item)
          )
        }
        ListHeaderComponent={
          <View style={styles.header}>
            {hasUnloadedMessages && <NextPageFooter query={query} />}
          </View>
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          variant="plain"
          color="brand"
          label={t('chat.scrollToNewest')}
          onPress={scrollToNewest}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The height of the spinner, so that the messages do not shift when the last page removes it.
  header: { minHeight: 60 },
  dayLabel: { justifyContent: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
  scrollButton: {
    ...shadows.panel,
    position: 'absolute',
    end: spacing.page,
    bottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});
