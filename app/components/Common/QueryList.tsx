import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import type { ListQueryState } from '../../hooks/common/queryState';
import { useInfiniteScroll } from '../../hooks/common/useInfiniteScroll';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { Appear } from './Appear';
import { NextPageFooter } from './NextPageFooter';
import { QueryFallback, type ErrorRenderer } from './QueryFallback';

type QueryListProps<Item> = Pick<FlashListProps<Item>, 'getItemType' | 'onScroll' | 'testID'> & {
  query: ListQueryState;
  items: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: ListRenderItem<Item>;
  skeleton: ReactNode;
  empty: ReactNode;
  renderError?: ErrorRenderer;
  /** Scrolls with the list and is visible in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Vertical space between items. */
  gap?: number;
  ref?: Ref<FlashListRef<Item>>;
};

export function QueryList<Item>({
  query,
  items,
  renderItem,
  skeleton,
  empty,
  renderError,
  header,
  footer,
  gap = spacing.md,
  ...listProps
}: QueryListProps<Item>) {
  const insets = useSafeAreaInsets();
  const handleEndReached = useInfiniteScroll(query, items.length);
  const { isRefreshing, refreshList } = usePullToRefresh(query);

  return (
    <FlashList
      {...listProps}
      data={items}
      renderItem={(info) => (
        <Appear index={info.index} style={{ paddingBottom: gap }}>
          {renderItem(info)}
        </Appear>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={
        <QueryFallback query={query} skeleton={skeleton} empty={empty} renderError={renderError} />
      }
      ListFooterComponent={
        <>
          {items.length > 0 && query.hasNextPage && <NextPageFooter query={query} />}
          {footer}
        </>
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.brand}
          colors={[colors.brand]}
        />
      }
      onEndReached={handleEndReached}
      onEndReachedThreshold={1}
      // FlashList's default anchoring would leave a newly prepended item above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ padding: spacing.page, paddingBottom: insets.bottom + spacing.md }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.md },
});
