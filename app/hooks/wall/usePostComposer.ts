import { randomUUID } from 'expo-crypto';

import type { PostView } from '../../../domain/contract/wall';
import { hasErrorReason } from '../../../domain/errors';
import { editPost, publishPost } from '../../controllers/wall/postController';
import { showFailure } from '../../services/errorMessages';
import { useAction } from '../api/useAction';
import { usePostDraft } from './usePostDraft';

export function usePostComposer(editedPost: PostView | undefined, onSubmitted: () => void) {
  const { form, clearDraft, ...draft } = usePostDraft(editedPost);

  const { mutate, isPending } = useAction(editedPost ? editPost : publishPost, {
    // The default Retry would resend the failed input and ignore later changes to the draft.
    isErrorInline: true,
    onSuccess: clearDraft,
    onError: (error) => {
      // The id of a deleted post is refused permanently.
      if (!editedPost && hasErrorReason(error, 'notAvailable'))
        form.setValue('postId', randomUUID());
      showFailure(error, submitPost);
    },
  });

  function submitPost(): void {
    void form.handleSubmit((values) => mutate(values, { onSuccess: onSubmitted }))();
  }

  return { ...draft, form, submitPost, isSubmitting: isPending };
}
