import { doc, onSnapshot } from 'firebase/firestore';

import type { PostView } from '../../../domain/contract/wall';
import type { PostDocument } from '../../../domain/model/wall';
import { getServices } from '../../services/appServices';
import { keepListening } from '../../services/firebase/keepListening';
import { enqueueRefetch, waitForFetches } from '../../services/query/inFlightFetches';
import { queryClient } from '../../services/query/queryClient';
import { countCachedComments, getCommentsQueryKey } from './commentCache';
import { getPostQueryKey } from './postCache';
import { hasSameContent } from './postController';

/** Refetches a post and its comments when its document changes. Returns a function that stops. */
export function startPostSync(postId: string): () => void {
  const postKey = getPostQueryKey(postId);
  const commentsKey = getCommentsQueryKey(postId);
  let commentRevision: number | undefined;

  async function refetchOutdatedQueries(document: PostDocument): Promise<void> {
    const previousRevision = commentRevision;
    commentRevision = document.commentRevision;
    await waitForFetches(postKey, commentsKey);

    // Fetched comments carry no revision, so the first snapshot is compared by count.
    const areCommentsCurrent =
      previousRevision === undefined
        ? document.commentCount === countCachedComments(postId)
        : document.commentRevision === previousRevision;
    if (!areCommentsCurrent) void enqueueRefetch(commentsKey);
    if (!isPostCurrent(queryClient.getQueryData(postKey), document)) void enqueueRefetch(postKey);
  }

  return keepListening((resubscribe) =>
    onSnapshot(
      doc(getServices().firebase.firestore, 'posts', postId),
      (snapshot) => {
        if (snapshot.exists()) void refetchOutdatedQueries(snapshot.data() as PostDocument);
        else void enqueueRefetch(postKey);
      },
      () => {
        // The rules deny a deleted or hidden post. The refetch then fails with `notAvailable`.
        void enqueueRefetch(postKey);
        resubscribe();
      },
    ),
  );
}

function isPostCurrent(post: PostView | undefined, document: PostDocument): boolean {
  return (
    post?.likeCount === document.likeCount &&
    post.commentCount === document.commentCount &&
    hasSameContent(post, document)
  );
}
