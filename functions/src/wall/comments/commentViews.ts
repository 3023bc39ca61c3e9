import type { CommentView } from '../../../../domain/contract/wall';
import type { Member } from '../../../../domain/model/user';
import type { PostDocument } from '../../../../domain/model/wall';
import { toMemberSummary } from '../../members/memberViews';
import type { CommentDocument } from '../documents';

export function toCommentView(
  comment: CommentDocument,
  author: Member,
  post: PostDocument,
): CommentView {
  return {
    id: comment.id,
    parentId: comment.parentId,
    author: toMemberSummary(author),
    text: comment.text,
    authorLabel: getAuthorLabel(author, post),
    isEdited: comment.editedAt !== null,
    createdAt: comment.createdAt.toMillis(),
  };
}

/** Built from the reply alone, so a deleted parent and a hidden parent look the same. */
export function toPlaceholderView(parentId: string, reply: CommentDocument): CommentView {
  return {
    id: parentId,
    parentId: null,
    author: null,
    text: '',
    authorLabel: null,
    isEdited: false,
    createdAt: reply.createdAt.toMillis(),
  };
}

function getAuthorLabel(author: Member, post: PostDocument): CommentView['authorLabel'] {
  if (author.id === post.authorId) return 'postAuthor';
  return author.profile.homeCity.id === post.city?.id ? 'local' : null;
}
