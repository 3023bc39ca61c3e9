import type { ParsedInput } from '../../../../domain/contract';
import type { MemberContext } from '../../core/context';
import { readDocument } from '../../core/firestore';
import { getCommentReference } from '../collections';
import { requireOwnContent } from '../findContent';
import { refuseIfPostRemoved, requireVisiblePost } from '../posts/visiblePosts';
import { updateCommentCounters } from './commentCounters';

export async function editComment(
  context: MemberContext,
  { text, ...target }: ParsedInput<'editComment'>,
): Promise<void> {
  const { db, now } = context;
  await requireVisiblePost(context, target.postId);
  const reference = getCommentReference(db, target);

  await refuseIfPostRemoved(
    db.runTransaction(async (transaction) => {
      const comment = requireOwnContent(context, await readDocument(reference, transaction));
      if (comment.text === text) return;
      transaction.update(reference, { text, editedAt: now });
      updateCommentCounters(context, transaction, target.postId, 0);
    }),
  );
}
