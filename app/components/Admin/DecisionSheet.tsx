import { useTranslation } from 'react-i18next';

import { DECISION_KINDS } from '../../controllers/admin/decisionKinds';
import type { Decision } from '../../controllers/admin/decisions';
import { useDecisionForm } from '../../hooks/admin/useDecisionForm';
import { AdminActionSheet, type SheetControlProps } from './AdminActionSheet';
import { getMemberName } from './adminLabels';
import { NoteField } from './NoteField';
import { Quote } from './Quote';

type DecisionSheetProps = SheetControlProps & { decision: Decision };

export function DecisionSheet({ decision, ...sheetProps }: DecisionSheetProps) {
  const { t } = useTranslation();
  const { note, submitDecision, state } = useDecisionForm(decision, sheetProps.onClose);
  const { kind, member, quote } = decision;
  const { tone, noteKind } = DECISION_KINDS[kind];

  return (
    <AdminActionSheet
      {...sheetProps}
      title={t(`admin.decisions.${kind}.title`)}
      message={t(`admin.decisions.${kind}.message`, { name: getMemberName(member) })}
      confirmLabel={t(`admin.decisions.${kind}.confirm`)}
      tone={tone}
      state={state}
      onConfirm={submitDecision}
    >
      {!!quote && <Quote text={quote} />}
      <NoteField kind={noteKind} field={note.field} error={note.fieldState.error} />
    </AdminActionSheet>
  );
}
