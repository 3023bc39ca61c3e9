import { randomUUID } from 'expo-crypto';

import { hasErrorReason } from '../../../domain/errors';
import { publishComment } from '../../controllers/wall/commentController';
import { showFailure } from '../../services/errorMessages';
import {
  completeCommentDraft,
  getCommentDraft,
  updateCommentDraft,
  useCommentDraftStore,
} from '../../stores/commentDraftStore';
import { useAction } from '../api/useAction';

export function useCommentComposer(postId: string, onSent: (commentId: string) => void) {
  const draft = useCommentDraftStore((state) => state.drafts[postId]);

  const { mutate, isPending, disabledReason } = useAction(publishComment, {
    // The default Retry would resend the failed input and ignore later changes to the draft.
    isErrorInline: true,
    onSuccess: (_result, input) => {
      completeCommentDraft(postId, input);
      onSent(input.commentId);
    },
    onError: (error) => {
      // The id of a deleted comment is refused permanently.
      if (hasErrorReason(error, 'notAvailable'))
        updateCommentDraft(postId, { commentId: randomUUID() });
    },
  });

  function sendComment() {
    const latestDraft = getCommentDraft(postId);
    if (!latestDraft) return;
    const { commentId, text, replyTo } = latestDraft;
    mutate(
      { postId, commentId, text, replyToId: replyTo?.commentId },
      { onError: showSendFailure },
    );
  }

  function showSendFailure(error: Error) {
    // The draft is gone if only the response was lost and the list already shows the comment.
    if (getCommentDraft(postId)) showFailure(error, sendComment);
  }

  return { draft, sendComment, isSending: isPending, disabledReason };
}
