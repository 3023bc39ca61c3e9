import { useTranslation } from 'react-i18next';

import { useConnectionAction } from '../../hooks/connections/useConnectionAction';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import type { MemberSheetProps } from './memberSheetProps';

export function DisconnectSheet({ member, ...sheetProps }: MemberSheetProps) {
  const { t } = useTranslation();
  const { mutate, disabledReason } = useConnectionAction();

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('connections.disconnect.title')}
      message={t('connections.disconnect.message', { name: member.displayName })}
      confirmLabel={t('connections.actions.disconnect')}
      disabledReason={disabledReason}
      onConfirm={() => {
        mutate({ memberId: member.id, action: 'disconnect' });
        sheetProps.onClose();
      }}
    />
  );
}
