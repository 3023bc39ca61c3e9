import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import type { LedgerItem } from '../../hooks/points/usePoints';
import { formatDayLabel } from '../../utils/formatDates';
import { Row } from '../Common/Row';
import { SectionHeading } from '../Common/SectionHeading';
import { PointAmount } from './PointAmount';
import { REASON_ICONS } from './reasonIcons';

type LedgerRowProps = LedgerItem;

/** One ledger entry. The rows of a day join into one card under that day's heading. */
export function LedgerRow({ entry, isFirstOfDay, isLastOfDay }: LedgerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason, amount, post } = entry;

  function describeSource() {
    if (reason === 'referral') return t('points.sources.referral');
    if (!post) return t('points.sources.unavailable');
    return post.excerpt || t('wall.post.photosOnly');
  }

  return (
    <>
      {isFirstOfDay && (
        <SectionHeading
          icon="list-outline"
          title={formatDayLabel(entry.createdAt)}
          style={styles.heading}
        />
      )}
      <View style={[styles.segment, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
        <Row
          icon={REASON_ICONS[reason]}
          tone="points"
          title={t(`points.${amount > 0 ? 'awards' : 'reversals'}.${reason}`, {
            count: Math.abs(amount),
          })}
          subtitle={describeSource()}
          numberOfLines={1}
          trailing={<PointAmount amount={amount} />}
          hasChevron={false}
          onPress={post ? () => navigation.navigate('Post', { postId: post.id }) : undefined}
          style={styles.row}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  segment: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingVertical: spacing.sm },
});
