import { useState } from 'react';

import type { CommentView } from '../../../domain/contract/wall';
import type { SheetProps } from '../Common/Sheet';
import { ContentMenuSheet } from '../Wall/ContentMenuSheet';
import { EditCommentSheet } from './EditCommentSheet';

type CommentMenuSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  postId: string;
  comment: CommentView;
};

export function CommentMenuSheet({ postId, comment, ...sheetProps }: CommentMenuSheetProps) {
  const [isEditing, setIsEditing] = useState(false);
  if (!comment.author) return null;

  return (
    <>
      <ContentMenuSheet
        {...sheetProps}
        target={{ type: 'comment', postId, commentId: comment.id }}
        author={comment.author}
        onEdit={() => setIsEditing(true)}
      />
      <EditCommentSheet
        key={comment.id}
        postId={postId}
        comment={comment}
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
