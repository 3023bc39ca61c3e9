import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { usePost } from '../../hooks/wall/usePost';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { IconDisc } from '../Common/IconDisc';
import { PressableScale } from '../Common/PressableScale';
import { MediaImage } from '../Media/MediaImage';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';
import { CATEGORY_STYLES } from './postCategories';

type SharedPostCardProps = { postId: string; onLongPress?: () => void };

const CARD_WIDTH = 240;
const THUMBNAIL_SIZE = 60;

/** A post inside a chat message. Its states have one size, so the conversation does not shift. */
export function SharedPostCard({ postId, onLongPress }: SharedPostCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { post, isUnavailable } = usePost(postId);
  const thumbnailKey = post?.imageKeys[0];

  return (
    <PressableScale
      onPress={() => navigation.navigate('Post', { postId })}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {post ? (
        <>
          <View style={styles.author}>
            <MemberAvatar member={post.author} size={sizes.avatar.comment} />
            <View style={styles.text}>
              <MemberName member={post.author} variant="label" />
              <AppText
                variant="caption"
                color={CATEGORY_STYLES[post.category].tone}
                numberOfLines={1}
              >
                {[t(`wall.categories.${post.category}`), post.city?.name]
                  .filter(Boolean)
                  .join(' · ')}
              </AppText>
            </View>
            <Icon name="chevron-forward" size={sizes.icon.inline} color="fieldBorder" />
          </View>
          <View style={styles.content}>
            <AppText variant="detail" numberOfLines={3} style={styles.text}>
              {post.text || t('wall.post.photosOnly')}
            </AppText>
            {!!thumbnailKey && <MediaImage mediaKey={thumbnailKey} style={styles.thumbnail} />}
          </View>
        </>
      ) : (
        <View style={styles.placeholder}>
          <IconDisc icon={isUnavailable ? 'eye-off-outline' : 'newspaper-outline'} tone="neutral" />
          <AppText variant="detail" color="hint" align="center">
            {t(isUnavailable ? 'wall.unavailable.title' : 'wall.share.sharedPost')}
          </AppText>
        </View>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    width: CARD_WIDTH,
    maxWidth: '100%',
    minHeight: 130,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
  placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
