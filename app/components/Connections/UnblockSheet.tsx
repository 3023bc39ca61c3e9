import { useTranslation } from 'react-i18next';

import type { BlockedMemberView } from '../../../domain/contract/connections';
import { unblockMember } from '../../controllers/connections/blockController';
import { useAction } from '../../hooks/api/useAction';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import type { SheetProps } from '../Common/Sheet';

type UnblockSheetProps = Pick<SheetProps, 'isOpen' | 'onClose'> & { block: BlockedMemberView };

export function UnblockSheet({ block, ...sheetProps }: UnblockSheetProps) {
  const { t } = useTranslation();
  const { mutate, isPending, disabledReason } = useAction(unblockMember, {
    onSuccess: sheetProps.onClose,
  });
  const name = block.member?.displayName ?? t('connections.unblock.unnamedMember');

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('connections.unblock.title')}
      message={t('connections.unblock.message', { name })}
      confirmLabel={t('connections.actions.unblock')}
      tone="brand"
      isBusy={isPending}
      disabledReason={disabledReason}
      onConfirm={() => mutate(block.memberId)}
    />
  );
}
