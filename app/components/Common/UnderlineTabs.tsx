import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../constants/theme';
import { Icon } from './Icon';
import { OptionTabs, type TabListProps } from './OptionTabs';

/** The blank space after the last label. */
const END_PADDING = spacing.sm + spacing.md;

export function UnderlineTabs<Value extends string>(props: TabListProps<Value>) {
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const maxOffset = Math.max(contentWidth - viewportWidth, 0);
  const hasHiddenTabs = maxOffset - scrollOffset > END_PADDING;

  // An offset proportional to the index reveals the selected tab without measuring each one.
  const selectedIndex = props.options.findIndex(({ value }) => value === props.value);
  const selectedOffset = (maxOffset * selectedIndex) / (props.options.length - 1);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: selectedOffset });
  }, [selectedOffset]);

  return (
    <View onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={16}
        style={styles.list}
        contentContainerStyle={styles.content}
      >
        <OptionTabs
          {...props}
          textVariant="label"
          tabStyle={styles.tab}
          selectedTabStyle={styles.selected}
        />
      </ScrollView>
      {hasHiddenTabs && (
        <View style={styles.overflowHint}>
          <Icon name="chevron-forward" size={sizes.icon.inline} color="hint" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  overflowHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: sizes.border,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  content: { paddingHorizontal: spacing.sm },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.brand },
});
