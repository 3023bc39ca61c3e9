import { useRetainedValue } from '../../hooks/common/useRetainedValue';
import type { ReportSubject } from '../../hooks/safety/useReportForm';
import { ReportFormSheet } from './ReportFormSheet';

export type { ReportSubject };

type ReportSheetProps = {
  /** Null closes the sheet. */
  subject: ReportSubject | null;
  onClose: () => void;
  /** Called after `onClose` if the member also blocked the author. */
  onBlocked?: () => void;
};

export function ReportSheet({ subject, ...callbacks }: ReportSheetProps) {
  const { retainedValue, releaseValue } = useRetainedValue(subject);
  if (!retainedValue) return null;
  return (
    <ReportFormSheet
      {...callbacks}
      subject={retainedValue}
      isOpen={subject !== null}
      onDismissed={releaseValue}
    />
  );
}
