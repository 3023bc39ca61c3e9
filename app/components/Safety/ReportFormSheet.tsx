import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '../../../domain/limits';
import { REPORT_REASONS } from '../../../domain/vocabulary';
import { useReportForm, type ReportSubject } from '../../hooks/safety/useReportForm';
import { describeFieldError } from '../../services/errorMessages';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { ChipGroup } from '../Common/ChipGroup';
import { Sheet, type SheetProps } from '../Common/Sheet';
import { SwitchRow } from '../Common/SwitchRow';
import { TextField } from '../Common/TextField';

type ReportFormSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'onDismissed'> & {
  subject: ReportSubject;
  onBlocked?: () => void;
};

export function ReportFormSheet({ subject, onBlocked, ...sheetProps }: ReportFormSheetProps) {
  const { t } = useTranslation();
  const { control, submitReport, isSending, disabledReason } = useReportForm(
    subject,
    (hasBlocked) => {
      sheetProps.onClose();
      if (hasBlocked) onBlocked?.();
    },
  );
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  const block = useController({ control, name: 'shouldBlock' });
  const targetType = subject.target.type;

  return (
    <Sheet
      {...sheetProps}
      title={t(`safety.report.titles.${targetType}`)}
      footer={
        <Button
          label={t(block.field.value ? 'safety.report.submitAndBlock' : 'safety.report.submit')}
          isBusy={isSending}
          disabledReason={disabledReason}
          onPress={submitReport}
        />
      }
    >
      <AppText color="hint">
        {t(targetType === 'message' ? 'safety.report.messagePrivacy' : 'safety.report.privacy')}
      </AppText>
      <ChipGroup
        label={t('safety.report.reasonLabel')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`safety.reasons.${value}`) }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
        error={reason.fieldState.error && t('safety.report.reasonRequired')}
      />
      <TextField
        multiline
        label={t('safety.report.noteLabel')}
        value={note.field.value}
        onChangeText={note.field.onChange}
        limit={TEXT_LIMITS.reportNote}
        error={describeFieldError(note.fieldState.error)}
      />
      <SwitchRow
        icon="ban"
        tone="neutral"
        title={t('safety.report.block')}
        subtitle={t('safety.report.blockHint', { name: subject.member.displayName })}
        value={block.field.value}
        onChange={block.field.onChange}
      />
    </Sheet>
  );
}
