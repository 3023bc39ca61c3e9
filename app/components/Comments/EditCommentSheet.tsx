import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { wallContract, type CommentView } from '../../../domain/contract/wall';
import { TEXT_LIMITS } from '../../../domain/limits';
import { editComment } from '../../controllers/wall/commentController';
import { useAction } from '../../hooks/api/useAction';
import { useDraftForm } from '../../hooks/common/useDraftForm';
import { describeFieldError } from '../../services/errorMessages';
import { Button } from '../Common/Button';
import { Sheet, type SheetProps } from '../Common/Sheet';
import { TextField } from '../Common/TextField';

type EditCommentSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  postId: string;
  comment: CommentView;
};

export function EditCommentSheet({ postId, comment, ...sheetProps }: EditCommentSheetProps) {
  const { t } = useTranslation();
  const { form, clearDraft } = useDraftForm(
    `comment:${comment.id}`,
    wallContract.editComment.input,
    {
      postId,
      commentId: comment.id,
      text: comment.text,
    },
  );
  const { field, fieldState } = useController({ control: form.control, name: 'text' });

  function finishEditing() {
    clearDraft();
    sheetProps.onClose();
  }

  const { mutate, isPending, disabledReason } = useAction(editComment, {
    onSuccess: finishEditing,
  });
  const saveComment = form.handleSubmit((input) =>
    input.text === comment.text ? finishEditing() : mutate(input),
  );

  return (
    <Sheet
      {...sheetProps}
      title={t('comments.editTitle')}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isPending}
          disabledReason={disabledReason}
          onPress={saveComment}
        />
      }
    >
      <TextField
        label={t('comments.editLabel')}
        isLabelHidden
        multiline
        autoFocus
        value={field.value}
        limit={TEXT_LIMITS.comment}
        error={describeFieldError(fieldState.error)}
        onChangeText={field.onChange}
      />
    </Sheet>
  );
}
