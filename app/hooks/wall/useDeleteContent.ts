import { useTranslation } from 'react-i18next';

import type { ReportTarget } from '../../../domain/contract/safety';
import { deleteComment } from '../../controllers/wall/commentController';
import { deletePost } from '../../controllers/wall/postController';
import { showToast } from '../../services/toastService';
import { useAction } from '../api/useAction';

/** Identifies a post or a comment. */
export type ContentTarget = Extract<ReportTarget, { type: 'post' | 'comment' }>;

export function useDeleteContent(onDeleted: () => void) {
  const { t } = useTranslation();

  return useAction(
    (target: ContentTarget) =>
      target.type === 'post' ? deletePost(target.postId) : deleteComment(target),
    {
      onSuccess: (_result, target) => {
        onDeleted();
        showToast(t(`wall.menu.${target.type}.deleted`));
      },
    },
  );
}
