import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PostView } from '../../../domain/contract/wall';
import { sizes, spacing } from '../../constants/layout';
import { useOpenPostSheet } from '../../hooks/wall/useOpenPostSheet';
import { Chip } from '../Common/Chip';
import { IconButton } from '../Common/IconButton';
import { PressableScale } from '../Common/PressableScale';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';
import { CATEGORY_STYLES } from './postCategories';
import { PostMetadata } from './PostMetadata';

type PostHeaderProps = { post: PostView };

// Window widths in points, at the default text size.
const MIN_REGULAR_CHIP_WIDTH = 370;
const MIN_INLINE_CHIP_WIDTH = 310;

export function PostHeader({ post }: PostHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPostSheet = useOpenPostSheet();
  const { width, fontScale } = useWindowDimensions();
  const { author, category } = post;

  const isChipInline = width / fontScale >= MIN_INLINE_CHIP_WIDTH;
  const { icon, tone } = CATEGORY_STYLES[category];
  const label = t(`wall.categories.${category}`);
  const categoryChip =
    width / fontScale >= MIN_REGULAR_CHIP_WIDTH ? (
      <Chip icon={icon} tone={tone} label={label} />
    ) : (
      <Chip size="compact" tone={tone} label={label} />
    );
  const openProfile = () => navigation.navigate('Profile', { memberId: author.id });

  return (
    <>
      <View style={styles.header}>
        <PressableScale
          aria-label={t('wall.post.openProfile', { name: author.displayName })}
          onPress={openProfile}
        >
          <MemberAvatar member={author} size={sizes.touchTarget} />
        </PressableScale>
        <View style={styles.text}>
          <Pressable accessible={false} tabIndex={-1} onPress={openProfile} style={styles.name}>
            <MemberName member={author} />
          </Pressable>
          <PostMetadata post={post} />
        </View>
        {isChipInline && categoryChip}
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={t('wall.menu.post.title')}
          onPress={() => openPostSheet({ kind: 'menu', post })}
          style={styles.menuButton}
        />
      </View>
      {!isChipInline && categoryChip}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, marginStart: spacing.md, marginEnd: spacing.sm },
  // The city's touch target extends under the name.
  name: { zIndex: 1 },
  menuButton: { marginEnd: -spacing.md },
});
