import { useTranslation } from 'react-i18next';

import { signOut } from '../../controllers/session/sessionController';
import { useAction } from '../../hooks/api/useAction';
import { useUnsentMessageCount } from '../../hooks/chat/useUnsentMessageCount';
import { ConfirmSheet } from '../Common/ConfirmSheet';
import { Notice } from '../Common/Notice';

type SignOutSheetProps = { isOpen: boolean; onClose: () => void };

export function SignOutSheet(sheetProps: SignOutSheetProps) {
  const { t } = useTranslation();
  const unsentCount = useUnsentMessageCount();
  const { mutate, isPending } = useAction(signOut);

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('settings.signOut.confirmTitle')}
      message={t('settings.signOut.confirmMessage')}
      confirmLabel={t('settings.signOut.action')}
      isBusy={isPending}
      onConfirm={() => mutate()}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('settings.signOut.unsent', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}
