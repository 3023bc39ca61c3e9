import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { PostView } from '../../../domain/contract/wall';
import { sizes, spacing } from '../../constants/layout';
import { motion } from '../../constants/motion';
import { setPostLiked } from '../../controllers/wall/likeController';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useLikeState } from '../../hooks/wall/useLikeState';
import { playHaptic } from '../../services/hapticsService';
import { PostActionButton } from './PostActionButton';

type LikeButtonProps = { post: PostView };

const PEAK_SCALE = 1.3;

/** The thumb sets the like, and the count beside it opens the list of likers. */
export function LikeButton({ post }: LikeButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isLiked, likeCount } = useLikeState(post);
  const color = isLiked ? 'brand' : 'hint';

  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleLike() {
    playHaptic('light');
    if (!isLiked) {
      scale.set(
        withSequence(withTiming(PEAK_SCALE, { duration: motion.press.duration }), withSpring(1)),
      );
    }
    void setPostLiked(post.id, !isLiked);
  }

  return (
    <View style={styles.group}>
      <Animated.View style={[animatedStyle, !isOnline && styles.disabled]}>
        <PostActionButton
          icon={isLiked ? 'thumbs-up' : 'thumbs-up-outline'}
          color={color}
          label={t(isLiked ? 'wall.likes.unlike' : 'wall.likes.like')}
          disabledReason={isOnline ? undefined : t('wall.offline.like')}
          onPress={toggleLike}
          style={styles.thumb}
        />
      </Animated.View>
      {likeCount > 0 && (
        <PostActionButton
          color={color}
          label={t('wall.likes.count', { count: likeCount })}
          text={t('wall.post.count', { value: likeCount })}
          onPress={() => navigation.navigate('Likers', { postId: post.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves the count's width, so the first like does not shift the other buttons.
  group: { flexDirection: 'row', minWidth: 2 * sizes.touchTarget },
  thumb: { paddingStart: spacing.lg },
  disabled: { opacity: 0.5 },
});
