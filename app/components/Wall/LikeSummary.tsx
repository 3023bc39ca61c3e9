import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { Output } from '../../../domain/contract';
import { spacing } from '../../constants/layout';
import { useLikeState } from '../../hooks/wall/useLikeState';
import { AppText } from '../Common/AppText';

type LikeSummaryProps = { post: Output<'getPost'> };

/** "Liked by Hanna and 2 others". */
export function LikeSummary({ post }: LikeSummaryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLiked, likeCount } = useLikeState(post);
  const name = isLiked ? t('wall.likes.you') : post.latestLiker?.displayName;

  // The line is always present, so the first like does not move the button that was tapped.
  if (likeCount === 0) {
    return (
      <AppText variant="detail" color="hint">
        {t('wall.likes.empty.title')}
      </AppText>
    );
  }

  return (
    // The like count below is the accessible control for the same action.
    <Pressable
      tabIndex={-1}
      onPress={() => navigation.navigate('Likers', { postId: post.id })}
      style={styles.line}
    >
      <AppText variant="detail" color="hint" style={styles.fixedText}>
        {t('wall.likes.likedBy')}
      </AppText>
      <AppText variant="label" numberOfLines={1}>
        {name ?? t('wall.likes.people', { count: likeCount })}
      </AppText>
      {name !== undefined && likeCount > 1 && (
        <AppText variant="detail" color="hint" style={styles.fixedText}>
          {t('wall.likes.others', { count: likeCount - 1 })}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs, overflow: 'hidden' },
  fixedText: { flexShrink: 0 },
});
