import { useTranslation } from 'react-i18next';

import { blockMember } from '../../controllers/connections/blockController';
import { useAction } from '../../hooks/api/useAction';
import { showToast } from '../../services/toastService';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import { Notice } from '../Common/Notice';
import type { MemberSheetProps } from './memberSheetProps';

type BlockSheetProps = MemberSheetProps & {
  /** Called after `onClose`, once the server has stored the block. */
  onBlocked?: () => void;
};

export function BlockSheet({ member, onBlocked, ...sheetProps }: BlockSheetProps) {
  const { t } = useTranslation();
  const name = member.displayName;
  const { mutate, isPending, disabledReason } = useAction(blockMember, {
    onSuccess: () => {
      sheetProps.onClose();
      onBlocked?.();
      showToast(t('connections.block.done', { name }));
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('connections.block.title')}
      message={t('connections.block.message', { name })}
      confirmLabel={t('connections.actions.block')}
      isBusy={isPending}
      disabledReason={disabledReason}
      onConfirm={() => mutate(member.id)}
    >
      <Notice icon="eye-off-outline" message={t('connections.block.notice')} />
    </ConfirmSheet>
  );
}
