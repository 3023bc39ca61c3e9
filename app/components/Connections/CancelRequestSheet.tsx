import { useTranslation } from 'react-i18next';

import { useConnectionAction } from '../../hooks/connections/useConnectionAction';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import type { MemberSheetProps } from './memberSheetProps';

export function CancelRequestSheet({ member, ...sheetProps }: MemberSheetProps) {
  const { t } = useTranslation();
  const { mutate, disabledReason } = useConnectionAction();

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('connections.cancel.title')}
      message={t('connections.cancel.message', { name: member.displayName })}
      confirmLabel={t('connections.cancel.confirm')}
      cancelLabel={t('connections.cancel.keep')}
      disabledReason={disabledReason}
      onConfirm={() => {
        mutate({ memberId: member.id, action: 'cancel' });
        sheetProps.onClose();
      }}
    />
  );
}
