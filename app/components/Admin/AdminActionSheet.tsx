import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import type { AdminActionState } from '../../hooks/admin/useAdminAction';
import { describeError } from '../../services/errorMessages';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Notice } from '../Common/Notice';
import { Sheet, type SheetProps } from '../Common/Sheet';

export type SheetControlProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'onDismissed'>;

type AdminActionSheetProps = SheetControlProps & {
  title: string;
  message: string;
  confirmLabel: string;
  tone?: Tone;
  state: AdminActionState;
  onConfirm: () => void;
  children: ReactNode;
};

/** A form that confirms an admin action. A stale action is explained and cannot be sent again. */
export function AdminActionSheet(props: AdminActionSheetProps) {
  const { message, confirmLabel, tone, state, onConfirm, children, ...sheetProps } = props;
  const { t } = useTranslation();

  if (state.isStale) {
    const closeButton = <Button label={t('admin.stale.action')} onPress={sheetProps.onClose} />;
    return (
      <Sheet {...sheetProps} footer={closeButton}>
        <Notice tone="warning" title={t('admin.stale.title')} message={t('admin.stale.message')} />
      </Sheet>
    );
  }

  const footer = (
    <>
      {state.error && <Notice tone="danger" message={describeError(state.error)} />}
      <Button
        label={confirmLabel}
        tone={tone}
        isBusy={state.isPending}
        disabledReason={state.disabledReason}
        onPress={onConfirm}
      />
    </>
  );
  return (
    <Sheet {...sheetProps} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </Sheet>
  );
}
