import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TEXT_LIMITS } from '../../../domain/limits';
import { sizes, spacing } from '../../constants/layout';
import { useCommentComposer } from '../../hooks/wall/useCommentComposer';
import { updateCommentDraft } from '../../stores/commentDraftStore';
import { AppText } from '../Common/AppText';
import { Icon } from '../Common/Icon';
import { IconButton } from '../Common/IconButton';
import { MessageInput } from '../Common/MessageInput';
import { PinnedFooter } from '../Common/PinnedFooter';

type CommentComposerProps = {
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
};

export function CommentComposer({ postId, inputRef, onSent }: CommentComposerProps) {
  const { t } = useTranslation();
  const { draft, sendComment, isSending, disabledReason } = useCommentComposer(postId, onSent);

  return (
    <PinnedFooter>
      {draft?.replyTo && (
        <View style={styles.replyBar}>
          <Icon name="return-down-forward" size={sizes.icon.inline} color="brand" />
          <AppText variant="chip" color="hint" numberOfLines={1} style={styles.replyText}>
            {t('comments.replyingTo', { name: draft.replyTo.authorName })}
          </AppText>
          <IconButton
            icon="close"
            variant="plain"
            label={t('comments.cancelReply')}
            onPress={() => updateCommentDraft(postId, { replyTo: null })}
          />
        </View>
      )}
      <MessageInput
        ref={inputRef}
        value={draft?.text ?? ''}
        placeholder={t(draft?.replyTo ? 'comments.replyPlaceholder' : 'comments.placeholder')}
        limit={TEXT_LIMITS.comment}
        isBusy={isSending}
        disabledReason={disabledReason}
        onChangeText={(text) => updateCommentDraft(postId, { text })}
        onSend={sendComment}
      />
    </PinnedFooter>
  );
}

const styles = StyleSheet.create({
  replyBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
    paddingStart: spacing.sm,
  },
  replyText: { flex: 1 },
});
