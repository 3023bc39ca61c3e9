import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberSummary } from '../../../domain/contract/views';
import type { CommentView } from '../../../domain/contract/wall';
import { colors, shadows } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { AppText } from '../Common/AppText';
import { Chip } from '../Common/Chip';
import { Group } from '../Common/Group';
import { IconButton } from '../Common/IconButton';
import { LinkedText } from '../Common/LinkedText';
import { PressableScale } from '../Common/PressableScale';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberName } from '../Members/MemberName';
import { ContentAge } from '../Wall/ContentAge';

type CommentRowProps = {
  comment: CommentView;
  author: MemberSummary;
  onReply: () => void;
  onOpenMenu: () => void;
};

const AVATAR_TARGET_PADDING = (sizes.touchTarget - sizes.avatar.comment) / 2;

export function CommentRow({ comment, author, onReply, onOpenMenu }: CommentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = author.displayName;
  const isReply = comment.parentId !== null;

  return (
    <Group
      role="article"
      aria-label={t(isReply ? 'comments.replyLabel' : 'comments.label', { name })}
      style={[styles.row, isReply && styles.reply]}
    >
      <PressableScale
        aria-label={t('wall.post.openProfile', { name })}
        onPress={() => navigation.navigate('Profile', { memberId: author.id })}
        style={styles.avatar}
      >
        <MemberAvatar member={author} size={sizes.avatar.comment} />
      </PressableScale>
      <View style={styles.content}>
        <View style={styles.bubble}>
          <View style={styles.author}>
            <MemberName member={author} variant="label" />
            {comment.authorLabel === 'postAuthor' && (
              <Chip size="compact" label={t('comments.postAuthor')} />
            )}
            {comment.authorLabel === 'local' && (
              <Chip size="compact" tone="success" icon="home" label={t('comments.local')} />
            )}
          </View>
          <LinkedText text={comment.text} selectable />
        </View>
        <View style={styles.actions}>
          <ContentAge content={comment} />
          <PressableScale
            aria-label={t('comments.replyTo', { name })}
            onPress={onReply}
            style={styles.replyButton}
          >
            <AppText variant="caption" color="hint" isBold>
              {t('comments.reply')}
            </AppText>
          </PressableScale>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('wall.menu.comment.title')}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        </View>
      </View>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  reply: { paddingStart: sizes.avatar.comment + spacing.sm },
  avatar: { padding: AVATAR_TARGET_PADDING, margin: -AVATAR_TARGET_PADDING },
  content: { flex: 1 },
  bubble: {
    ...shadows.card,
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingStart: spacing.md,
  },
  replyButton: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  menuButton: { marginStart: 'auto' },
});
