import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PointReason } from '../../../domain/model/points';
import { DAILY_AWARD_CAPS, POINT_AMOUNTS } from '../../../domain/points';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { AppText } from '../Common/AppText';
import { IconDisc } from '../Common/IconDisc';
import { Row } from '../Common/Row';
import { PointAmount } from './PointAmount';
import { REASON_ICONS } from './reasonIcons';

const REASONS: PointReason[] = ['post', 'comment', 'like_received', 'referral'];

export function EarningRulesSection() {
  const { t } = useTranslation();

  return (
    <View style={styles.well}>
      {REASONS.map((reason) => (
        <Row
          key={reason}
          leading={<IconDisc icon={REASON_ICONS[reason]} tone="points" variant="filled" />}
          title={t(`points.earning.${reason}.title`)}
          subtitle={t(`points.earning.${reason}.detail`, { caps: DAILY_AWARD_CAPS })}
          trailing={<PointAmount amount={POINT_AMOUNTS[reason]} />}
          style={styles.row}
        />
      ))}
      <AppText variant="detail" color="hint" style={styles.row}>
        {t('points.earning.reversalNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.well,
  },
  row: { paddingVertical: spacing.sm },
});
