import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { spacing } from '../../constants/layout';
import { setPostSaved } from '../../controllers/wall/savedPostsController';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useOpenPostSheet } from '../../hooks/wall/useOpenPostSheet';
import { playHaptic } from '../../services/hapticsService';
import { useWallStore } from '../../stores/wallStore';
import { LikeButton } from './LikeButton';
import { PostActionButton } from './PostActionButton';

type PostActionBarProps = { post: PostView; onComment: () => void };

export function PostActionBar({ post, onComment }: PostActionBarProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openPostSheet = useOpenPostSheet();
  const isSaved = useWallStore((state) => state.savedPostIds.includes(post.id));
  const { commentCount } = post;

  function openShareSheet() {
    playHaptic('medium');
    openPostSheet({ kind: 'share', post });
  }

  function toggleSaved() {
    playHaptic('light');
    void setPostSaved(post.id, !isSaved);
  }

  return (
    <View style={styles.bar}>
      <LikeButton post={post} />
      <PostActionButton
        icon="chatbubble-outline"
        label={t('wall.post.comments', { count: commentCount })}
        text={commentCount > 0 ? t('wall.post.count', { value: commentCount }) : ''}
        onPress={onComment}
        style={styles.commentButton}
      />
      <PostActionButton
        icon="share-social-outline"
        label={t('common.share')}
        text={t('common.share')}
        onPress={openShareSheet}
        style={styles.shareButton}
      />
      <PostActionButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        color={isSaved ? 'brand' : 'hint'}
        label={t(isSaved ? 'wall.saved.remove' : 'wall.saved.add')}
        disabledReason={isOnline ? undefined : t('wall.offline.save')}
        onPress={toggleSaved}
        style={styles.saveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the card's padding, which aligns the icons with the text.
  bar: {
    flexDirection: 'row',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    marginHorizontal: -spacing.lg,
  },
  commentButton: { minWidth: 64, paddingEnd: spacing.sm },
  shareButton: { flexShrink: 1 },
  saveButton: { justifyContent: 'center', marginStart: 'auto', marginEnd: spacing.xs },
});
