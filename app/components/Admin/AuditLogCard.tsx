import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AdminActionName, AdminActionView } from '../../../domain/contract/admin';
import { spacing, type Tone } from '../../constants/theme';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { IconDisc } from '../Common/IconDisc';
import { formatTimestamp } from './adminLabels';
import { Quote } from './Quote';

type AuditLogCardProps = { entry: AdminActionView };

const ACTION_STYLES: Record<AdminActionName, { icon: IconName; tone: Tone }> = {
  approveProfile: { icon: 'checkmark', tone: 'success' },
  rejectProfile: { icon: 'close', tone: 'danger' },
  verifyIdCheck: { icon: 'shield-checkmark', tone: 'info' },
  rejectIdCheck: { icon: 'shield-outline', tone: 'danger' },
  dismissReport: { icon: 'flag-outline', tone: 'neutral' },
  upholdReport: { icon: 'flag', tone: 'warning' },
  removeContent: { icon: 'trash', tone: 'warning' },
  suspendMember: { icon: 'ban', tone: 'danger' },
  restoreMember: { icon: 'refresh', tone: 'success' },
  correctProfile: { icon: 'create', tone: 'info' },
  answerFeedback: { icon: 'mail', tone: 'info' },
  closeFeedback: { icon: 'archive', tone: 'neutral' },
  grantAdmin: { icon: 'key', tone: 'points' },
  revokeAdmin: { icon: 'key-outline', tone: 'neutral' },
};

export function AuditLogCard({ entry }: AuditLogCardProps) {
  const { t } = useTranslation();
  const { action, admin, subject, targetType, note } = entry;
  const adminName = admin === 'operator' ? t('admin.log.operator') : admin?.displayName;
  const sentence = t(`admin.log.actions.${action}`, {
    admin: adminName ?? t('admin.log.formerAdmin'),
    subject: subject?.displayName ?? t('admin.log.deletedMember'),
    target: t(`admin.log.targets.${targetType}`),
  });

  return (
    <Card>
      <View accessible style={styles.summary}>
        <IconDisc {...ACTION_STYLES[action]} />
        <View style={styles.text}>
          <AppText variant="label" color="heading">
            {sentence}
          </AppText>
          <AppText variant="caption" color="hint">
            {formatTimestamp(entry.createdAt)}
          </AppText>
        </View>
      </View>
      {note !== '' && <Quote text={note} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
