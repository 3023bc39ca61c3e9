import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reportFieldsSchema, type ReportTarget } from '../../../domain/contract/safety';
import type { MemberSummary } from '../../../domain/contract/views';
import { idSchema } from '../../../domain/schemas/fields';
import { callOperation } from '../../services/apiService';
import { showToast } from '../../services/toastService';
import { useAction } from '../api/useAction';
import { useDraftForm } from '../common/useDraftForm';
import { useSetBlocked } from '../connections/useSetBlocked';

export interface ReportSubject {
  target: ReportTarget;
  /** The author of `target`. */
  member: Pick<MemberSummary, 'id' | 'displayName'>;
}

const reportFormSchema = reportFieldsSchema.extend({
  reportId: idSchema,
  shouldBlock: z.boolean(),
});
type ReportFormValues = z.infer<typeof reportFormSchema>;

export function useReportForm(
  { target, member }: ReportSubject,
  onSent: (hasBlocked: boolean) => void,
) {
  const { t } = useTranslation();
  const [reportId] = useState(() => randomUUID());
  const draftKey = `report:${Object.values(target).join(':')}`;
  const { form, clearDraft } = useDraftForm(draftKey, reportFormSchema, {
    reportId,
    note: '',
    shouldBlock: false,
  });

  function finishReport(hasBlocked: boolean): void {
    clearDraft();
    onSent(hasBlocked);
    showToast(t(hasBlocked ? 'safety.report.sentAndBlocked' : 'safety.report.sent'));
  }

  const block = useSetBlocked(() => finishReport(true));
  const report = useAction(
    ({ shouldBlock, ...fields }: ReportFormValues) =>
      callOperation('createReport', { ...fields, target }),
    {
      onSuccess: (_, { shouldBlock }) => {
        if (shouldBlock) block.mutate({ memberId: member.id, blocked: true });
        else finishReport(false);
      },
    },
  );

  return {
    control: form.control,
    submitReport: form.handleSubmit((values) => report.mutate(values)),
    isSending: report.isPending || block.isPending,
    disabledReason: report.disabledReason,
  };
}
