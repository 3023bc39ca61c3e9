import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { linkPaths } from '../../../domain/links';
import { startPostSync } from '../../controllers/wall/postSync';
import { completeCommentDraft, getCommentDraft } from '../../stores/commentDraftStore';
import { usePagedQuery } from '../api/usePagedQuery';
import { useRefetchOnFocus } from '../api/useRefetchOnFocus';
import { useSuppressPushes } from '../push/useSuppressPushes';

/** A post's comments. While the screen is focused, they and the post follow the server. */
export function useComments(postId: string) {
  const { query, items: comments } = usePagedQuery(
    'listComments',
    { postId },
    { refetchOnMount: 'always' },
  );
  useRefetchOnFocus('listComments');
  useSuppressPushes(linkPaths.post(postId));
  useFocusEffect(useCallback(() => startPostSync(postId), [postId]));

  // After a lost response, the list is the first to report that the draft was published.
  useEffect(() => {
    const draftId = getCommentDraft(postId)?.commentId;
    const published = comments.find(({ id }) => id === draftId);
    if (published) completeCommentDraft(postId, { commentId: published.id, text: published.text });
  }, [comments, postId]);

  return { query, comments };
}
