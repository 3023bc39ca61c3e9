import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

type ConfirmSheetProps = Pick<SheetProps, 'isOpen' | 'title' | 'onClose' | 'onDismissed'> & {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet, so the caller can keep it open until the action succeeds. */
  onConfirm: () => void;
  tone?: Tone;
  isBusy?: boolean;
  disabledReason?: string;
  children?: ReactNode;
};

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  tone = 'danger',
  isBusy,
  disabledReason,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet {...sheetProps}>
      <AppText>{message}</AppText>
      {children}
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          tone={tone}
          isBusy={isBusy}
          disabledReason={disabledReason}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="washed"
          tone="neutral"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
