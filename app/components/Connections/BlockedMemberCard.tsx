import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BlockedMemberView } from '../../../domain/contract/connections';
import { spacing } from '../../constants/theme';
import { formatDate } from '../../utils/formatDates';
import { Card } from '../Common/Card';
import { Row } from '../Common/Row';
import { MemberAvatar } from '../Members/MemberAvatar';
import { MemberActionButton } from './MemberActionButton';

type BlockedMemberCardProps = { block: BlockedMemberView; onUnblock: () => void };

export function BlockedMemberCard({ block, onUnblock }: BlockedMemberCardProps) {
  const { t } = useTranslation();
  const displayName = block.member?.displayName ?? t('connections.blocked.unavailable');

  return (
    <Card style={styles.card}>
      <Row
        leading={<MemberAvatar member={block.member} />}
        title={displayName}
        subtitle={t('connections.blocked.since', { date: formatDate(block.blockedAt) })}
        numberOfLines={2}
        trailing={
          <MemberActionButton
            member={{ displayName }}
            label={t('connections.actions.unblock')}
            onPress={onUnblock}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
});
