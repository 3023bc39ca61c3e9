import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminMemberView } from '../../../domain/contract/admin';
import type { EpochMs } from '../../../domain/contract/views';
import { spacing } from '../../constants/theme';
import { DECISION_KINDS } from '../../controllers/admin/decisionKinds';
import type { Decision } from '../../controllers/admin/decisions';
import { useAccount } from '../../hooks/account/useAccount';
import { AppText } from '../Common/AppText';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Chip } from '../Common/Chip';
import { Notice } from '../Common/Notice';
import { Row } from '../Common/Row';
import { MemberAvatar } from '../Members/MemberAvatar';
import { formatTimestamp, toMemberSummary } from './adminLabels';
import { MemberLinkRow } from './MemberLinkRow';
import { StatusChip } from './StatusChip';

export type DecisionProps = { onDecide: (decision: Decision) => void };

type CaseCardProps = DecisionProps & {
  /** The accessible name. */
  label: string;
  chip: Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'tone'>;
  time: EpochMs;
  member: AdminMemberView | null;
  decisions: Decision[];
  /** The evidence. */
  children: ReactNode;
};

/** The layout of every queue item: `chip` and `time`, `member`, `children` and `decisions`. */
export function CaseCard(props: CaseCardProps) {
  const { label, chip, time, member, decisions, onDecide, children } = props;
  const { t } = useTranslation();
  const isOwnCase = useAccount().id === member?.id;

  return (
    <Card role="group" aria-label={label}>
      <View style={styles.line}>
        <Chip {...chip} size="compact" />
        {member?.status === 'suspended' && <StatusChip member={member} />}
        <AppText variant="caption" color="hint" style={styles.time}>
          {formatTimestamp(time)}
        </AppText>
      </View>
      {member ? (
        <MemberLinkRow member={toMemberSummary(member)} subtitle={member.email} />
      ) : (
        <Row title={t('common.deletedUser')} leading={<MemberAvatar member={null} />} />
      )}
      {children}
      {isOwnCase ? (
        <Notice message={t('errors.reasons.ownCase')} />
      ) : (
        <View style={styles.line}>
          {decisions.map((decision) => (
            <Button
              key={decision.kind}
              label={t(`admin.decisions.${decision.kind}.button`)}
              tone={DECISION_KINDS[decision.kind].tone}
              variant="washed"
              size="compact"
              onPress={() => onDecide(decision)}
              style={styles.button}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  time: { marginStart: 'auto' },
  button: { flexGrow: 1 },
});
