import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { reportFieldsSchema, type ReportTarget } from '../../../domain/contract/safety';
import type { MemberSummary } from '../../../domain/contract/views';
import { blockMember } from '../../controllers/connections/blockController';
import { callOperation } from '../../services/apiService';
import { showToast } from '../../services/toastService';
import { useAction } from '../api/useAction';
import { useContentId } from '../common/useContentId';
import { useDraftForm } from '../common/useDraftForm';

export interface ReportSubject {
  target: ReportTarget;
  /** The author of `target`. */
  member: Pick<MemberSummary, 'id' | 'displayName'>;
}

const reportFormSchema = reportFieldsSchema.extend({
  shouldBlock: z.boolean(),
});
type ReportFormValues = z.infer<typeof reportFormSchema>;

export function useReportForm(
  { target, member }: ReportSubject,
  onSent: (hasBlocked: boolean) => void,
) {
  const { t } = useTranslation();
  const getContentId = useContentId();
  const draftKey = `report:${Object.values(target).join(':')}`;
  const { form, clearDraft } = useDraftForm(draftKey, reportFormSchema, {
    note: '',
    shouldBlock: false,
  });

  const action = useAction(
    async ({ shouldBlock, ...fields }: ReportFormValues) => {
      const report = { ...fields, target };
      await callOperation('createReport', { ...report, reportId: getContentId(report) });
      if (shouldBlock) await blockMember(member.id);
    },
    {
      onSuccess: (_, { shouldBlock }) => {
        clearDraft();
        onSent(shouldBlock);
        showToast(t(shouldBlock ? 'safety.report.sentAndBlocked' : 'safety.report.sent'));
      },
    },
  );

  return {
    control: form.control,
    submitReport: form.handleSubmit((values) => action.mutate(values)),
    isSending: action.isPending,
    disabledReason: action.disabledReason,
  };
}
