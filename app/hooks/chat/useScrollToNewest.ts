import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineItem } from '../../utils/chat/timeline';

const SCROLLED_UP_THRESHOLD = 200;

/** Keeps the newest message visible when the member sends one or the keyboard shrinks the list. */
export function useScrollToNewest(items: TimelineItem[]) {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);

  const lastItem = items.at(-1);
  const queuedKey =
    lastItem?.type === 'message' && lastItem.message.status === 'queued' ? lastItem.key : null;
  useEffect(() => {
    if (queuedKey) listRef.current?.scrollToEnd({ animated: true });
  }, [queuedKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsScrolledUp(distanceFromEnd > SCROLLED_UP_THRESHOLD);
  }

  function handleLayout() {
    if (!isScrolledUp) listRef.current?.scrollToEnd({ animated: false });
  }

  return {
    listRef,
    isScrolledUp,
    handleScroll,
    handleLayout,
    scrollToNewest: () => listRef.current?.scrollToEnd({ animated: true }),
  };
}
