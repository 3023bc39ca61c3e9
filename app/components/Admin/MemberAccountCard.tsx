import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminMemberView } from '../../../domain/contract/admin';
import { sizes, spacing } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import { MemberAvatar } from '../Members/MemberAvatar';
import { formatTimestamp, toMemberSummary } from './adminLabels';
import { FactList } from './FactList';
import { MemberChips } from './MemberChips';
import { Quote } from './Quote';

type MemberAccountCardProps = { member: AdminMemberView };

export function MemberAccountCard({ member }: MemberAccountCardProps) {
  const { t } = useTranslation();
  const summary = toMemberSummary(member);

  return (
    <Card>
      <View style={styles.header}>
        <MemberAvatar member={summary} size={sizes.avatar.card} shape="rounded" />
        <View style={styles.identity}>
          <AppText role="heading" aria-level={2} variant="section" color="heading">
            {summary.displayName}
          </AppText>
          <MemberChips member={member} />
        </View>
      </View>
      <FactList
        facts={[
          { label: t('admin.facts.email'), value: member.email },
          { label: t('admin.facts.joined'), value: formatTimestamp(member.createdAt) },
        ]}
      />
      {!!member.rejectReason && (
        <Quote label={t('admin.facts.rejectReason')} text={member.rejectReason} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1, gap: spacing.sm },
});
