import type { Output, ParsedInput } from '../../../../domain/contract';
import type { CommentView } from '../../../../domain/contract/wall';
import { OperationError } from '../../../../domain/errors';
import { PAGE_SIZE } from '../../../../domain/limits';
import type { MemberContext } from '../../core/context';
import { readQuery } from '../../core/firestore';
import { readVisibleMembers } from '../../members/visibility';
import { getComments } from '../collections';
import { requireVisiblePost } from '../posts/visiblePosts';
import { toCommentView, toPlaceholderView } from './commentViews';

interface CommentCursor {
  /** Of the last comment that was read, visible or not. */
  sortKey: string;
  /** The thread of the last comment that was returned. Its later replies need no placeholder. */
  threadId: string;
}

const INITIAL_CURSOR: CommentCursor = { sortKey: '', threadId: '' };
const CURSOR_PATTERN = /^([A-Za-z0-9:.,-]+)_([A-Za-z0-9-]*)$/;

export async function listComments(
  context: MemberContext,
  { postId, cursor }: ParsedInput<'listComments'>,
): Promise<Output<'listComments'>> {
  const start = cursor ? decodeCursor(cursor) : INITIAL_CURSOR;
  const query = getComments(context.db, postId).orderBy('sortKey').startAfter(start.sortKey);
  const [post, comments] = await Promise.all([
    requireVisiblePost(context, postId),
    readQuery(query.limit(PAGE_SIZE)),
  ]);
  const authorIds = comments.map((comment) => comment.authorId);
  const authors = await readVisibleMembers(context, authorIds);

  const items: CommentView[] = [];
  let { threadId } = start;
  for (const comment of comments) {
    const author = authors.get(comment.authorId);
    if (!author) continue;
    if (comment.parentId && comment.parentId !== threadId) {
      items.push(toPlaceholderView(comment.parentId, comment));
    }
    items.push(toCommentView(comment, author, post));
    threadId = comment.parentId ?? comment.id;
  }

  const sortKey = comments[PAGE_SIZE - 1]?.sortKey;
  return { items, nextCursor: sortKey ? encodeCursor({ sortKey, threadId }) : null };
}

function encodeCursor({ sortKey, threadId }: CommentCursor): string {
  return `${sortKey}_${threadId}`;
}

function decodeCursor(cursor: string): CommentCursor {
  const [, sortKey, threadId = ''] = CURSOR_PATTERN.exec(cursor) ?? [];
  if (!sortKey) throw new OperationError('invalidInput', { field: 'cursor' });
  return { sortKey, threadId };
}
