import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createRequiredTextSchema, createTextSchema } from '../../../domain/schemas/fields';
import {
  DECISION_KINDS,
  NOTE_KINDS,
  VISIBILITY_DECISIONS,
} from '../../controllers/admin/decisionKinds';
import type { Decision } from '../../controllers/admin/decisions';
import { invalidateMemberQueries } from '../../controllers/connections/memberCache';
import { playHaptic } from '../../services/hapticsService';
import { showToast } from '../../services/toastService';
import { useDraftForm } from '../common/useDraftForm';
import { useAdminAction } from './useAdminAction';

export function useDecisionForm({ kind, caseId, submit }: Decision, onDone: () => void) {
  const { t } = useTranslation();
  const { tone, noteKind } = DECISION_KINDS[kind];
  const { isRequired, limit } = NOTE_KINDS[noteKind];
  const schema = z.object({
    note: isRequired ? createRequiredTextSchema(limit) : createTextSchema(limit),
  });
  const { form, clearDraft } = useDraftForm(`decision:${kind}:${caseId}`, schema, { note: '' });

  const { runAction, state } = useAdminAction(submit, () => {
    clearDraft();
    onDone();
    if (VISIBILITY_DECISIONS.includes(kind)) invalidateMemberQueries();
    playHaptic(tone === 'success' ? 'success' : 'medium');
    showToast(t(`admin.decisions.${kind}.done`));
  });

  return {
    note: useController({ control: form.control, name: 'note' }),
    submitDecision: form.handleSubmit((values) => runAction(values.note)),
    state,
  };
}
