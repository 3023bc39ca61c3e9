import { useTranslation } from 'react-i18next';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { createMemberDecision, type Decision } from '../../controllers/admin/decisions';
import { useAccount } from '../../hooks/account/useAccount';
import { useFormSheet } from '../../hooks/admin/useFormSheet';
import { Notice } from '../Common/Notice';
import { Panel } from '../Common/Panel';
import { Row } from '../Common/Row';
import { CorrectionSheet } from './CorrectionSheet';
import { DecisionSheet } from './DecisionSheet';

type MemberActionsSectionProps = { member: AdminMemberView };

export function MemberActionsSection({ member }: MemberActionsSectionProps) {
  const { t } = useTranslation();
  const decision = useFormSheet<Decision>();
  const correction = useFormSheet<AdminMemberView>();
  const isOwnAccount = useAccount().id === member.id;
  if (isOwnAccount) return <Notice message={t('admin.member.ownAccount')} />;

  return (
    <>
      <Panel>
        {member.profile && (
          <Row
            icon="create"
            tone="info"
            title={t('admin.correction.title')}
            subtitle={t('admin.correction.hint')}
            onPress={() => correction.openSheet(member)}
          />
        )}
        {member.status === 'suspended' ? (
          <Row
            icon="refresh"
            tone="success"
            title={t('admin.decisions.restoreMember.button')}
            subtitle={t('admin.member.restoreHint')}
            onPress={() => decision.openSheet(createMemberDecision('restoreMember', member))}
          />
        ) : (
          <Row
            icon="ban"
            tone="danger"
            title={t('admin.decisions.suspendMember.button')}
            subtitle={t('admin.member.suspendHint')}
            onPress={() => decision.openSheet(createMemberDecision('suspendMember', member))}
          />
        )}
      </Panel>
      {decision.subject && <DecisionSheet {...decision.sheetProps} decision={decision.subject} />}
      {correction.subject && (
        <CorrectionSheet {...correction.sheetProps} member={correction.subject} />
      )}
    </>
  );
}
