import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { sizes, spacing } from '../../constants/layout';
import { expandPost, useFeedStore } from '../../stores/feedStore';
import { AppText } from '../Common/AppText';
import { LinkedText } from '../Common/LinkedText';
import { PressableScale } from '../Common/PressableScale';

type CollapsibleTextProps = { post: PostView; onPress: () => void };

const COLLAPSED_LINE_COUNT = 5;
/** In points. Narrower than the font's average, so "Show more" appears only if text is hidden. */
const CHARACTER_WIDTH = 6.2;
const HORIZONTAL_INSETS = 2 * (spacing.page + spacing.lg);

/** An estimate is known at the first render. A measurement would change the card's height later. */
function estimateLineCount(text: string, charactersPerLine: number): number {
  return text
    .split('\n')
    .reduce(
      (total, paragraph) => total + Math.max(1, Math.ceil(paragraph.length / charactersPerLine)),
      0,
    );
}

export function CollapsibleText({ post, onPress }: CollapsibleTextProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isExpanded = useFeedStore((state) => state.expandedPostIds.includes(post.id));

  const textWidth = Math.min(width, sizes.column) - HORIZONTAL_INSETS;
  const lineCount = estimateLineCount(post.text, textWidth / (CHARACTER_WIDTH * fontScale));
  const isCollapsed = !isExpanded && lineCount > COLLAPSED_LINE_COUNT;

  return (
    <View>
      {/* Screen readers open the post through the comment button, and can reach the links. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onPress}>
        <LinkedText
          text={post.text}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        />
      </Pressable>
      {isCollapsed && (
        <PressableScale onPress={() => expandPost(post.id)} style={styles.expandButton}>
          <AppText variant="label" color="brand">
            {t('wall.post.showMore')}
          </AppText>
        </PressableScale>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  expandButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
