import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ActivityView } from '../../../domain/contract/wall';
import { colors, type Tone } from '../../constants/colors';
import { radii, sizes, spacing } from '../../constants/layout';
import { formatElapsedTime } from '../../utils/formatDates';
import { AppText } from '../Common/AppText';
import { Card } from '../Common/Card';
import type { IconName } from '../Common/Icon';
import { IconDisc } from '../Common/IconDisc';
import { MemberAvatar } from '../Members/MemberAvatar';

type ActivityCardProps = { activity: ActivityView; onPress: () => void };

const KIND_BADGES: Record<ActivityView['kind'], { icon: IconName; tone: Tone }> = {
  like: { icon: 'thumbs-up', tone: 'brand' },
  comment: { icon: 'chatbubble', tone: 'info' },
  reply: { icon: 'arrow-undo', tone: 'success' },
};

export function ActivityCard({ activity, onPress }: ActivityCardProps) {
  const { t } = useTranslation();
  const { kind, actor, otherActorCount, excerpt, isUnread, createdAt } = activity;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <MemberAvatar member={actor} />
        <View style={styles.badge}>
          <IconDisc {...KIND_BADGES[kind]} variant="filled" size={sizes.icon.field} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText>
          <AppText color="heading" isBold>
            {t('activity.actor', { name: actor.displayName })}
          </AppText>{' '}
          {t(`activity.actions.${kind}`, { count: otherActorCount })}
        </AppText>
        <AppText variant="detail" color="hint" numberOfLines={2}>
          {excerpt || t('wall.post.photosOnly')}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="caption" color={isUnread ? 'brand' : 'hint'}>
          {formatElapsedTime(createdAt)}
        </AppText>
        {isUnread && (
          <View accessible role="img" aria-label={t('activity.unread')} style={styles.unreadDot} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', paddingVertical: spacing.md },
  badge: {
    position: 'absolute',
    end: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, gap: spacing.xxs },
  status: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: spacing.xs },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.brand },
});
