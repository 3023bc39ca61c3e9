import type { MemberContext } from '../../core/context';
import { canSeeMember, readViewer } from '../../members/visibility';
import type { CommentRecipient } from '../activity/writeActivity';
import type { CommentDocument } from '../documents';
import type { VisiblePost } from '../posts/visiblePosts';

/** Returns whom to notify of the caller's comment: each member once, and never the caller. */
export async function findCommentRecipients(
  context: MemberContext,
  post: VisiblePost,
  replyTo: CommentDocument | null,
): Promise<CommentRecipient[]> {
  const recipients: CommentRecipient[] = [];
  if (replyTo && (await canSeePost(context, replyTo.authorId, post))) {
    recipients.push({ kind: 'reply', recipientId: replyTo.authorId });
  }
  if (replyTo?.authorId !== post.authorId) {
    recipients.push({ kind: 'comment', recipientId: post.authorId });
  }
  return recipients.filter(({ recipientId }) => recipientId !== context.caller.id);
}

async function canSeePost(
  context: MemberContext,
  userId: string,
  post: VisiblePost,
): Promise<boolean> {
  const viewer = await readViewer(context, userId);
  return viewer !== undefined && canSeeMember(viewer, post.author);
}
