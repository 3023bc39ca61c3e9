import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { getMessageKind } from '../../../domain/chat';
import { colors, motion, radii, shadows, spacing } from '../../constants/theme';
import { isOwnMessage, type MessageItem } from '../../utils/chat/timeline';
import { AppText } from '../Common/AppText';
import { Group } from '../Common/Group';
import { LinkedText } from '../Common/LinkedText';
import { PressableScale } from '../Common/PressableScale';
import { MediaImage } from '../Media/MediaImage';
import { SharedPostCard } from '../Wall/SharedPostCard';
import { MessageMetadata } from './MessageMetadata';

type MessageBubbleProps = {
  item: MessageItem;
  onOpenMenu: () => void;
  onOpenImage: (imageKey: string) => void;
};

const ATTACHMENT_BUBBLE_WIDTH = 248;

export function MessageBubble({ item, onOpenMenu, onOpenImage }: MessageBubbleProps) {
  const { t } = useTranslation();
  const { message, isContinued, isNewestSeen } = item;
  const { body, imageKey, postId } = message;
  const isOwn = isOwnMessage(message);
  const isRefused = message.status === 'refused';

  return (
    <Group
      role="article"
      aria-label={t(isOwn ? 'chat.ownMessage' : 'chat.receivedMessage')}
      style={[styles.row, isContinued && styles.continuedRow]}
    >
      {/* Not one accessible element, or a screen reader could not reach its links and photo. */}
      <Pressable
        accessible={false}
        onPress={isRefused ? onOpenMenu : () => Keyboard.dismiss()}
        onLongPress={onOpenMenu}
        style={({ pressed }) => [
          styles.bubble,
          isOwn ? styles.ownBubble : styles.partnerBubble,
          isRefused && styles.refusedBubble,
          (imageKey !== null || postId !== null) && styles.attachmentBubble,
          pressed && styles.pressedBubble,
        ]}
      >
        {imageKey !== null && (
          <PressableScale
            aria-label={t('chat.openPhoto')}
            onPress={() => onOpenImage(imageKey)}
            onLongPress={onOpenMenu}
          >
            <MediaImage mediaKey={imageKey} style={styles.image} />
          </PressableScale>
        )}
        {postId !== null && <SharedPostCard postId={postId} onLongPress={onOpenMenu} />}
        <View style={styles.text}>
          {body !== '' && <LinkedText text={body} />}
          {getMessageKind(message) === 'erased' && (
            <AppText style={styles.erasedText}>{t('chat.kinds.erased')}</AppText>
          )}
          <MessageMetadata message={message} isNewestSeen={isNewestSeen} onOpenMenu={onOpenMenu} />
        </View>
      </Pressable>
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  continuedRow: { paddingBottom: spacing.xs },
  bubble: { maxWidth: '78%', padding: spacing.xs, borderRadius: radii.card },
  ownBubble: {
    alignSelf: 'flex-end',
    borderBottomEndRadius: radii.small,
    backgroundColor: colors.ownBubble,
  },
  partnerBubble: {
    ...shadows.card,
    alignSelf: 'flex-start',
    borderBottomStartRadius: radii.small,
    backgroundColor: colors.surface,
  },
  refusedBubble: { backgroundColor: colors.dangerWash },
  attachmentBubble: { width: ATTACHMENT_BUBBLE_WIDTH },
  pressedBubble: { opacity: motion.press.opacity },
  image: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.control },
  text: { gap: spacing.xxs, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  erasedText: { fontStyle: 'italic' },
});
